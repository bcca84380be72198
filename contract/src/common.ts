import { z } from 'zod';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 1000;

/** An ISO 8601 time in UTC. */
export const timeSchema = z.iso.datetime();

/** A decimal as the server writes it. Use `decimalField` for one that a person supplies. */
export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

export function idField(label = 'The id') {
  return z.guid(`${label} must be a UUID of 36 characters.`).toLowerCase();
}

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text, measured in characters as a person counts them, with messages that name it. */
export function textField(label: string, { min = 1, max }: { min?: number; max: number }) {
  const limit =
    min === 0
      ? `${label} can have at most ${max} characters.`
      : `${label} must have ${min}–${max} characters.`;
  return z
    .string(limit)
    .trim()
    .refine((text) => {
      const length = text.length > 2 * max ? text.length : [...text].length;
      return length >= min && length <= max;
    }, limit)
    .refine((text) => !UNSTORABLE.test(text), `${label} holds a character that cannot be stored.`)
    .meta({ minLength: min, maxLength: max });
}

/** An optional field. A form sends one that was left alone as empty text, and a program as null. */
export function blankable<Schema extends z.ZodType>(schema: Schema) {
  const unlessBlank = (value: unknown) => (value === '' || value === null ? undefined : value);
  return z.preprocess(unlessBlank, schema.optional()).optional();
}

/** Refines a list, refusing each item whose `field` an earlier item has too. */
export function distinct<Field extends string>(
  field: Field,
  describe: (value: string, index: number) => string,
) {
  return (items: Record<Field, string>[], context: z.RefinementCtx) => {
    const seen = new Set<string>();
    items.forEach(({ [field]: value }, index) => {
      if (seen.has(value)) {
        context.addIssue({ code: 'custom', path: [index, field], message: describe(value, index) });
      }
      seen.add(value);
    });
  };
}

const PAGE_SIZE_LIMIT = `limit must be a whole number from 1 to ${MAX_PAGE_SIZE}.`;

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number(PAGE_SIZE_LIMIT)
    .int(PAGE_SIZE_LIMIT)
    .min(1, PAGE_SIZE_LIMIT)
    .max(MAX_PAGE_SIZE, PAGE_SIZE_LIMIT)
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.string('cursor must be given once.').optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const archiveQuerySchema = pageQuerySchema.extend({
  /** Lists those that are archived, in place of the others. */
  archived: z.stringbool('archived must be true or false.').optional(),
});
export type ArchiveQuery = z.infer<typeof archiveQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A message for each field, by its dotted path in the request: `note`, `lines.0.quantity`. */
export type FieldMessages = Record<string, string>;

/** The codes with which a repeat is refused. Either way, a write is stored under its key. */
export const KEY_REUSED = 'key_reused';
export const ALREADY_SAVED = 'already_saved';

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** On a 409, the record as it is now. */
  current: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** The first message of each field that a schema refused. */
export function fieldMessages(error: z.ZodError): FieldMessages {
  const messages = new Map<string, string>();
  for (const { path, message } of error.issues) {
    const field = path.join('.');
    if (!messages.has(field)) messages.set(field, message);
  }
  return Object.fromEntries(messages);
}
