import { hash } from 'node:crypto';
import { z } from 'zod';
import { runSql, type Connection } from '../db/sql';
import { ApiError } from '../http/errors';
import { readCursor, writeCursor } from '../http/paging';
import type { LogEnd } from '../log/end';
import type { Source } from '../log/sources';

const positionSchema = z.int32().min(0);

/** The last record that a page held. */
const placeSchema = z.object({ type: z.string(), id: z.string(), order: z.number().optional() });
export type Place = z.infer<typeof placeSchema>;

const cursorSchema = z.object({
  /** The end of the log when the cursor was given out. */
  position: positionSchema,
  stamp: z.guid().nullable(),
  /** Set while a download or a catching up is under way. Without it, the reader is at `position`. */
  pass: z
    .object({
      /** The reader held every change up to here when it began. Null in a first download. */
      since: positionSchema.nullable(),
      /** The end of the log when it began. */
      until: positionSchema,
      after: placeSchema.optional(),
    })
    .optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;
export type Pass = NonNullable<Cursor['pass']>;

/** A later release may change the rest, but must still be able to tell that this one is too old. */
const sentSchema = z.tuple([z.string(), z.unknown()]);

/** A reader has missed the records of any kind or format that is newer than its cursor. */
function kindsOf(sources: Source[]) {
  const kinds = sources.map(({ kind }) => `${kind.type} ${kind.format}`);
  return hash('sha1', kinds.join(), 'base64url').slice(0, 8);
}

function gone(reason: string) {
  return new ApiError(410, 'cursor_gone', `${reason} Read the project again, with no cursor.`);
}

export function encodeCursor(sources: Source[], { position, stamp, pass }: Cursor) {
  return writeCursor([kindsOf(sources), { position, stamp, pass }]);
}

export function decodeCursor(sources: Source[], after: string | undefined) {
  const sent = readCursor(after, sentSchema, { parameter: 'after', field: 'cursor' });
  if (!sent) return undefined;
  const { data: cursor } = cursorSchema.safeParse(sent[1]);
  if (cursor && sent[0] === kindsOf(sources)) return cursor;
  throw gone('This cursor is from another release of the server.');
}

export function isAt(cursor: Cursor, { position, stamp }: LogEnd) {
  return cursor.position === position && cursor.stamp === stamp;
}

/** Refuses a reader that has seen an entry which this log does not hold. */
export async function requireInLog(connection: Connection, projectId: string, cursor: Cursor) {
  if (cursor.position === 0) return;
  const [entry] = await runSql(
    connection,
    'SELECT 1 FROM log_entries WHERE project_id = $1 AND position = $2 AND stamp = $3',
    [projectId, cursor.position, cursor.stamp],
  );
  if (!entry) throw gone('This cursor is from before a restore, or from another project.');
}
