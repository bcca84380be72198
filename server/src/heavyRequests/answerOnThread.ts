import type { Settings } from '../settings';
import type { AnswerOnThread } from '../threadCall';
import type { Workers } from '../workers/pool';
import { largeRead, largeRequest } from './tasks';

export function threadAnswerer(settings: Settings, workers: Workers): AnswerOnThread {
  return ({ method, path, reply }, request, signal) => {
    const task = method === 'get' && typeof reply !== 'string' ? largeRead : largeRequest;
    return workers.run(task, { settings, method, path, request }, signal);
  };
}
