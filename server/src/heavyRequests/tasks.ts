import { task } from '../workers/task';

const load = async () => (await import('./answerHere')).answerHere;

export const largeRead = task({ name: 'Reading this', seconds: 60, isQuick: true, load });
export const largeRequest = task({ name: 'This request', seconds: 300, load });
