import { task } from '../../workers/task';

export const reportPdf = task({
  name: 'Making this report',
  seconds: 10,
  load: async () => (await import('./writeReport')).writeReport,
});
