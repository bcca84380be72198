import { task } from '../workers/task';

export const measurePages = task({
  name: 'Opening this document',
  seconds: 60,
  load: async () => (await import('./render/pages')).measurePages,
});

export const drawPage = task({
  name: 'Drawing this page',
  seconds: 60,
  load: async () => (await import('./render/pages')).drawPage,
});
