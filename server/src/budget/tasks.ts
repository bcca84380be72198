import { task } from '../workers/task';

export const costReport = task({
  name: 'Making this cost report',
  seconds: 60,
  load: async () => (await import('./costReport')).writeCostReport,
});

export const orderPdf = task({
  name: 'Making this order’s PDF',
  seconds: 60,
  load: async () => (await import('./orderPdf')).writeOrderPdf,
});
