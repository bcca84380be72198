import { task } from '../../workers/task';

export const estimatePdf = task({
  name: 'Making this estimate’s PDF',
  seconds: 60,
  load: async () => (await import('./pdf')).writePdf,
});

export const estimateWorkbook = task({
  name: 'Making this estimate’s workbook',
  seconds: 60,
  load: async () => (await import('./workbook')).writeWorkbook,
});

export const quotePdf = task({
  name: 'Making this quote’s PDF',
  seconds: 60,
  load: async () => (await import('./quotePdf')).writeQuotePdf,
});

export const quoteWorkbook = task({
  name: 'Making this quote’s workbook',
  seconds: 60,
  load: async () => (await import('./quoteWorkbook')).writeQuoteWorkbook,
});
