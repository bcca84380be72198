import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isContention, isOutage } from '../db/errors';
import { ApiError, busy, malformed, tooLarge, unavailable } from './errors';
import { LongReply, sendJson } from './longReply';

/** How Express and its body parsers mark a fault of the caller's. */
const callerFaultSchema = z.object({
  status: z.number().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

/** What to tell the caller of any error. One that was not foreseen is logged and not revealed. */
export function explain(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;

  const { data: fault } = callerFaultSchema.safeParse(error);
  if (fault?.limit) return tooLarge(`The request is over the limit of ${fault.limit / 1024} KB.`);
  if (fault?.type === 'entity.parse.failed') return malformed('The body is not valid JSON.');
  if (fault) return malformed('The request could not be read.');

  logger.error({ err: error }, 'request failed');
  if (isContention(error)) return busy();
  if (isOutage(error)) {
    return unavailable('The server cannot reach its database. Try again shortly.');
  }
  if (error instanceof Error && 'code' in error && /^(ENOSPC|EDQUOT)$/.test(String(error.code))) {
    return new ApiError(507, 'disk_full', 'The server’s disk is full. Tell your administrator.');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on the server. Try again.');
}

export function replyOf({ body, details: { current } }: ApiError) {
  return current instanceof LongReply ? current.within(body, 'current') : body;
}

export function errorHandler(logger: Logger): ErrorRequestHandler {
  return async (error, _request, response, _next) => {
    const refusal = explain(error, logger);
    const { status, details } = refusal;
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (details.retryAfter) response.set('Retry-After', String(details.retryAfter));
    await sendJson(response.status(status), replyOf(refusal));
  };
}
