import { task } from '../workers/task';

const load = async () => (await import('./answerHere')).answerHere;
const quick = { seconds: 60, isQuick: true, isLeftToFinish: true, load };

export const read = task({ name: 'Reading this', ...quick });

// Writes wait for each other's locks, and whoever holds one may need a thread to finish.
export const write = task({ name: 'Saving this', ...quick, atOnce: 1 });

export const long = task({ name: 'This request', seconds: 600, load });
