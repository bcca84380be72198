import { task } from '../workers/task';

export const costReport = task({
  name: 'Making this cost report',
  seconds: 60,
  load: async () => (await import('./costReport')).writeCostReport,
});
