export * from '@quoin/contract/decimalText';
