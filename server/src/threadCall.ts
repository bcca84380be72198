import type { Endpoint } from '@quoin/contract/endpoint';
import type { Identity } from './accessTokens';

/** Asks a worker thread, which has the whole server's code and services of its own, for an answer. */
export interface ThreadCall {
  /** Of a route, or of one of a feature's `movables`. */
  name: string;
  /** Plain data, as the answer must be. */
  request: unknown;
  /** A read or a write takes seconds at most, and does not wait behind imports and exports. */
  sort: 'read' | 'write' | 'long';
}

export type CallThread = (call: ThreadCall, signal: AbortSignal | undefined) => Promise<unknown>;

/** A call to a route, as plain data that can cross to a worker thread. */
export interface MovedRequest {
  user?: Identity;
  params?: unknown;
  query?: unknown;
  /** A long one is still bytes. */
  body?: unknown;
  idempotencyKey?: string;
  /** Already received. */
  upload?: { file: { path: string; name: string; size: number; digest: string }; fields: unknown };
  prefersBrief?: boolean;
}

export interface MovedAnswer {
  status: number;
  position?: number;
  json?: Uint8Array;
  file?: { name?: string } & ({ bytes: Uint8Array } | { path: string });
}

export const routeName = ({ method, path }: Endpoint) => `${method} ${path}`;

export function answerOnThread(
  { callThread }: { callThread: CallThread },
  endpoint: Endpoint & { access?: { needs: string } },
  request: MovedRequest,
  signal: AbortSignal | undefined,
) {
  const isLong =
    typeof endpoint.reply === 'string' || request.upload || request.body instanceof Uint8Array;
  const isRead = endpoint.method === 'get' || endpoint.access?.needs === 'viewer';
  const sort = isLong ? 'long' : isRead ? 'read' : 'write';
  return callThread({ name: routeName(endpoint), request, sort }, signal) as Promise<MovedAnswer>;
}
