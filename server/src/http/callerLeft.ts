import type { Response } from 'express';
import { ApiError } from './errors';

/** Aborts if the caller hangs up before the reply has been sent. */
export function whenCallerLeaves(response: Response) {
  const controller = new AbortController();
  const leave = () => {
    if (response.writableFinished) return;
    controller.abort(new ApiError(499, 'caller_left', 'The caller did not wait for the reply.'));
  };
  if (response.destroyed) leave();
  else response.once('close', leave);
  return controller.signal;
}
