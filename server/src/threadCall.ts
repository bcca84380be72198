import type { Endpoint } from '@quoin/contract/endpoint';
import type { Identity } from './accessTokens';

/** A call to a route, as plain data that can cross to a worker thread. */
export interface MovedRequest {
  user?: Identity;
  params?: unknown;
  query?: unknown;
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

export type AnswerOnThread = (
  endpoint: Endpoint,
  request: MovedRequest,
  signal: AbortSignal | undefined,
) => Promise<MovedAnswer>;
