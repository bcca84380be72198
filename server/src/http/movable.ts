import type { Services } from '../services';
import type { ThreadCall } from '../threadCall';
import { hereOrOnThread } from './moveToThread';

/** On a worker thread there is neither. */
export interface Circumstances {
  signal?: AbortSignal;
  moveToThread?(): void;
}

export interface Movable<Request, Result> extends Omit<ThreadCall, 'request'> {
  work(services: Services, request: Request, circumstances: Circumstances): Promise<Result>;
}

/**
 * Work other than a route's that starts in place, and again on a worker thread if it meets a long
 * record. It goes from plain data to plain data. List it among its feature's `movables`.
 */
export function movable<Request, Result>(declared: Movable<Request, Result>) {
  const { name, sort, work } = declared;
  return {
    ...declared,
    run: (services: Services, request: Request, signal?: AbortSignal) =>
      hereOrOnThread(
        (moveToThread) => work(services, request, { signal, moveToThread }),
        () => services.callThread({ name, request, sort }, signal) as Promise<Result>,
      ),
  };
}
