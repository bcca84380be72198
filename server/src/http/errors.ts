import { fieldMessages, type FieldMessages } from '@quoin/contract/common';
import type { z } from 'zod';
import { ApiError, busy, refused } from '../apiError';

export { ApiError, busy, refused };

export function malformed(message: string, fields?: FieldMessages) {
  return new ApiError(400, 'malformed', message, { fields });
}

export function unauthorised(message = 'Sign in to continue.') {
  return new ApiError(401, 'unauthorised', message);
}

export function forbidden(message: string) {
  return new ApiError(403, 'forbidden', message);
}

export function notFound(
  message = 'That record does not exist, or you are not a member of its project.',
  fields?: FieldMessages,
) {
  return new ApiError(404, 'not_found', message, { fields });
}

export function conflict(message: string, current: unknown) {
  return new ApiError(409, 'conflict', message, { current });
}

export function tooLarge(message: string) {
  return new ApiError(413, 'too_large', message);
}

export function refusedField(field: string, message: string) {
  return refused(message, { [field]: message });
}

export function unavailable(message: string) {
  return new ApiError(503, 'unavailable', message);
}

const MOST_FIELDS_REPORTED = 100;

/** One error for many faults. Its message is the first few of theirs. */
export function refusedFields(faults: [field: string, message: string][], fail = refused) {
  const reported = faults.slice(0, MOST_FIELDS_REPORTED);
  const messages = [...new Set(reported.map(([, message]) => message))];
  return fail(messages.slice(0, 3).join(' '), Object.fromEntries(reported));
}

/** The parsed value, or the error that `fail` makes of the schema's messages. */
export function parse<Schema extends z.ZodType>(schema: Schema, value: unknown, fail = refused) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw refusedFields(Object.entries(fieldMessages(result.error)), fail);
}
