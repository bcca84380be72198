export * from '@quoin/contract/numberLocale';
