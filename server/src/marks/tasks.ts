import { task } from '../workers/task';

export const markedPage = task({
  name: 'Marking this page',
  seconds: 25,
  load: async () => (await import('./render/markedPage')).writeMarkedPage,
});

export const markedPhoto = task({
  name: 'Marking this photo',
  seconds: 10,
  load: async () => (await import('./render/markedPhoto')).writeMarkedPhoto,
});

export const photoReport = task({
  name: 'Making this photo report',
  seconds: 60,
  load: async () => (await import('./render/photoReport')).writePhotoReport,
});
