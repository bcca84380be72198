import { pathOf, type Endpoint, type Parsed, type Sent } from '@quoin/contract/endpoint';
import type { z } from 'zod';

/** What a caller says in a call to an endpoint: only the parts that the endpoint has. */
export type Call<Declared> = (Declared extends { params: z.ZodType }
  ? { params: Parsed<Declared, 'params'> }
  : unknown) &
  (Declared extends { query: z.ZodType } ? { query?: Partial<Sent<Declared, 'query'>> } : unknown) &
  (Declared extends { body: z.ZodType } ? { body: Sent<Declared, 'body'> } : unknown) & {
    signal?: AbortSignal;
    idempotencyKey?: string;
  };

export type ListEndpoint = Endpoint & { reply: z.ZodType & { shape: { items: z.ZodType } } };

export type ItemOf<Declared> = Declared extends { reply: z.ZodType<{ items: (infer Item)[] }> }
  ? Item
  : never;

/** Any endpoint's `Call`. */
export interface AnyCall {
  params?: unknown;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  idempotencyKey?: string;
}

/** The path and query string of a call. */
export function addressOf(endpoint: Endpoint, { params, query = {} }: AnyCall) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = given.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&');
  return pathOf(endpoint, params as undefined) + (search && `?${search}`);
}
