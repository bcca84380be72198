import { setTimeout } from 'node:timers/promises';
import {
  conflict,
  forbidden,
  unauthorised,
  unavailable,
  type ApiError,
} from '@quoin/server/http/errors';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';

export const faultSchema = z.object({
  kind: z.enum([
    'delay',
    'offline',
    'lostReply',
    'wifiLogin',
    'unauthorised',
    'forbidden',
    'conflict',
    'serverError',
  ]),
  /** Patterns that a request's method and path must match. Every request does by default. */
  method: z.string().optional(),
  path: z.string().optional(),
  /** How many requests it strikes. Without this it lasts until it is cleared. */
  times: z.number().optional(),
  /** For `delay`. */
  ms: z.number().optional(),
});
export type Fault = z.infer<typeof faultSchema>;

const DEFAULT_DELAY_MS = 2000;

const REFUSALS: Partial<Record<Fault['kind'], ApiError>> = {
  unauthorised: unauthorised(),
  forbidden: forbidden('Your role in this project does not allow this.'),
  conflict: conflict('Someone else changed this first.', undefined),
  serverError: unavailable('The server is not available. Try again shortly.'),
};

/** A browser quietly repeats a request whose connection just closes, but not after a broken reply. */
function cutOff(response: Response) {
  response.socket?.end('no signal');
  return response;
}

function strikes({ method = '', path = '', times = 1 }: Fault, request: Request) {
  return (
    times > 0 && new RegExp(method).test(request.method) && new RegExp(path).test(request.path)
  );
}

/** Makes any server behind it fail in the ways that a site's network does. */
export function createFaults() {
  let active: Fault[] = [];

  const middleware: RequestHandler = async (request, response, next) => {
    for (const fault of active.filter((it) => strikes(it, request))) {
      if (fault.times) fault.times -= 1;
      const refusal = REFUSALS[fault.kind];
      if (refusal) return response.status(refusal.status).json(refusal.body);
      if (fault.kind === 'offline') return cutOff(response);
      if (fault.kind === 'wifiLogin') return response.send('<h1>Sign in to the site Wi-Fi</h1>');
      if (fault.kind === 'delay') await setTimeout(fault.ms ?? DEFAULT_DELAY_MS);
      if (request.socket.destroyed) return;
      if (fault.kind === 'lostReply') {
        response.write = () => true;
        response.end = () => cutOff(response);
      }
    }
    return next();
  };

  return {
    middleware,
    list: () => active,
    /** Replaces the faults in force. With none, the server is well again. */
    set(...faults: Fault[]) {
      active = faults.map((fault) => ({ ...fault }));
    },
  };
}

export type Faults = ReturnType<typeof createFaults>;
