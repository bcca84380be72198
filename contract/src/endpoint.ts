import { z } from 'zod';
import { idField } from './common';

export const idParams = z.object({ id: idField() });

interface Declaration {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** Needed only for parameters other than `:id`. */
  params?: z.ZodType;
  query?: z.ZodType;
  /** The JSON body, or the text fields of a multipart one. */
  body?: z.ZodType;
  /** Makes the body multipart, with one file in the field `file`. */
  upload?: { maxBytes: number };
  /** 200 by default, or 204 where there is no reply. */
  status?: number;
  /** A JSON reply's schema, a file's content type, or nothing. */
  reply?: z.ZodType | string;
  /** The reply without its long parts, for a caller who sends `Prefer: return=minimal`. */
  brief?: z.ZodType;
}

export interface Endpoint extends Declaration {
  status: number;
}

type ImpliedParams<Declared> = Declared extends { params: z.ZodType }
  ? unknown
  : Declared extends { path: `${string}:id${string}` }
    ? { params: typeof idParams }
    : unknown;

/** Declares a call once, for the server that answers it and the phone that makes it. */
export function endpoint<const Declared extends Declaration>(declared: Declared) {
  const { path, reply, status = reply ? 200 : 204 } = declared;
  const params = declared.params ?? (path.includes(':id') ? idParams : undefined);
  const whole: Endpoint = { ...declared, params, status };
  return whole as Declared & ImpliedParams<Declared> & { status: number };
}

type Part = 'params' | 'query' | 'body';

/** A part of a request as its caller writes it. */
export type Sent<Declared, Name extends Part> =
  Declared extends Record<Name, infer Schema> ? z.input<Schema> : undefined;

/** A part of a request once it has been checked. */
export type Parsed<Declared, Name extends Part> =
  Declared extends Record<Name, infer Schema> ? z.output<Schema> : undefined;

/** The phone always asks for the brief reply, where there is one. */
export type JsonReply<Declared> = Declared extends { brief: z.ZodType<infer Brief> }
  ? Brief
  : Declared extends { reply: z.ZodType<infer Json> }
    ? Json
    : void;

/** An endpoint's path with its parameters filled in. */
export function pathOf<Declared extends Endpoint>(
  { path }: Declared,
  params: Sent<Declared, 'params'> | Parsed<Declared, 'params'>,
) {
  const values: Record<string, string | number> = params ?? {};
  return path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(values[name]!));
}
