import { task } from '../workers/task';

const load = async () => (await import('./answerHere')).answerHere;

export const read = task({ name: 'Reading this', seconds: 60, isQuick: true, load });

// Writes wait for each other's locks, and whoever holds one may need a thread to finish.
export const write = task({ name: 'Saving this', seconds: 60, isQuick: true, atOnce: 1, load });

export const long = task({ name: 'This request', seconds: 600, load });
