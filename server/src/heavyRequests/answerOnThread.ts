import type { AnswerOnThread } from '../http/movedRequest';
import { largeRead, largeRequest } from './tasks';

export const answerOnThread: AnswerOnThread = ({ settings, workers }, route, request, signal) => {
  const { method, path, reply } = route;
  const task = method === 'get' && typeof reply !== 'string' ? largeRead : largeRequest;
  return workers.run(task, { settings, method, path, request }, signal);
};
