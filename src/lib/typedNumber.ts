export * from '@quoin/contract/typedNumber';
