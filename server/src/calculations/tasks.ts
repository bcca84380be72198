import { task } from '../workers/task';

export const valueSearch = task({
  name: 'Finding a value that passes',
  seconds: 10,
  load: async () => (await import('./searches')).findValue,
});

export const sectionSearch = task({
  name: 'Trying every section',
  seconds: 10,
  load: async () => (await import('./searches')).findSections,
});

export const remedySearch = task({
  name: 'Making this calculation pass',
  seconds: 10,
  load: async () => (await import('./searches')).findRemedies,
});
