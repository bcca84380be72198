import type { ApiClient } from '../../../dev/apiClient';
import type { Furnished } from './furnish';

/** A `stranger` approves another project. The `admin` administers the firm, and is no member. */
export const CALLERS = ['nobody', 'stranger', 'admin', 'viewer', 'editor', 'approver'] as const;

/** The status that each caller is turned away with. Anyone left out is let in. */
type Refusals = Partial<Record<(typeof CALLERS)[number], number>>;

export const ANYONE: Refusals = {};
export const SIGNED_IN: Refusals = { nobody: 401 };
export const MEMBERS: Refusals = { ...SIGNED_IN, stranger: 404, admin: 404 };
export const EDITORS: Refusals = { ...MEMBERS, viewer: 403 };
export const APPROVERS: Refusals = { ...EDITORS, editor: 403 };
export const ADMINS: Refusals = {
  ...SIGNED_IN,
  stranger: 403,
  viewer: 403,
  editor: 403,
  approver: 403,
};

/** A query, a body, and a value for each of the path's parameters. */
type Sample = { query?: Record<string, string>; body?: unknown; [parameter: string]: unknown };

/** Makes whatever a call needs, so that the sample that it gives succeeds once for `caller`. */
export type Prepare = (site: Furnished, caller: ApiClient) => Sample | Promise<Sample>;

export interface Call {
  refusals: Refusals;
  /** A `write` takes an Idempotency-Key; a `read` stores nothing; `session` calls are neither. */
  effect: 'read' | 'write' | 'session';
  prepare: Prepare;
  /** Where a record is one person's own, the status that their colleagues get. */
  forColleagues?: number;
}

const callWith =
  (effect: Call['effect']) =>
  (refusals: Refusals, prepare: Prepare = () => ({}), forColleagues?: number): Call => ({
    refusals,
    effect,
    prepare,
    forColleagues,
  });

export const read = callWith('read');
export const write = callWith('write');
export const session = callWith('session');

export const changesAProject = ({ effect, refusals }: Call) =>
  effect === 'write' && refusals.viewer === 403 && refusals.stranger === 404;

/** Gives the method, path and body with which `caller` can make the call named `name`. */
export async function sampleRequest(name: string, call: Call, site: Furnished, caller: ApiClient) {
  const [method, pattern] = name.split(' ');
  const { query, body, ...parameters } = await call.prepare(site, caller);
  const path = pattern.replace(/:(\w+)/g, (_, parameter) => String(parameters[parameter]));
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path, body] as const;
}
