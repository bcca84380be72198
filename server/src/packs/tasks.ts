import { task } from '../workers/task';

export const packPdf = task({
  name: 'Making this pack',
  seconds: 180,
  load: async () => (await import('./pdf/writePack')).writePack,
});
