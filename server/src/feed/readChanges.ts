import type { Readable } from 'node:stream';
import { MAX_CHANGES_BYTES, type ChangesPage, type ChangesQuery } from '@quoin/contract/changes';
import { Transaction } from 'sequelize';
import type { AdmittedProject } from '../http/access';
import { earlyReply, type ReplyWriter } from '../http/earlyReply';
import { readLogEnd } from '../log/end';
import type { ReaderScope, Source } from '../log/sources';
import { untilNextWrite } from '../log/untilNextWrite';
import type { Services } from '../services';
import { decodeCursor, encodeCursor, isAt, requireInLog, type Cursor, type Pass } from './cursor';
import { fillPage } from './fillPage';
import { listPending, type Pending } from './pending';

/** The first page of a project is short, so that its lists show at once. */
const FIRST_PAGE_BYTES = 256 * 1024;

const PAGE_START = Buffer.from('{"changes":[');

function pageEnd(sources: Source[], left: Pending[], cursor: Cursor) {
  const rest: Omit<ChangesPage, 'changes'> = {
    cursor: encodeCursor(sources, cursor),
    more: left.length > 0,
    remaining: left.reduce((sum, { listed }) => sum + listed.length, 0),
    toCome: left.map(({ source }) => source.kind.type),
    position: cursor.position,
  };
  return Buffer.from(`],${JSON.stringify(rest).slice(1)}`);
}

/** Gives what is left, and the cursor that leads to it. */
async function writeChanges(
  scope: ReaderScope,
  sources: Source[],
  { cursor, maxBytes }: { cursor: Cursor | undefined; maxBytes: number },
  reply: ReplyWriter,
): Promise<[Pending[], Cursor]> {
  const end = await readLogEnd(scope);
  if (cursor && !isAt(cursor, end)) await requireInLog(scope, scope.projectId, cursor);

  const pass: Pass = cursor?.pass ?? { since: cursor?.position ?? null, until: end.position };
  const pending = await listPending(scope, sources, pass);
  const pageBytes = cursor ? maxBytes : Math.min(maxBytes, FIRST_PAGE_BYTES);
  const { last, left } = await fillPage(scope, pending, pageBytes, reply);
  if (left.length > 0) return [left, { ...end, pass: { ...pass, after: last } }];
  if (pass.until === end.position) return [[], end];

  const next = { since: pass.until, until: end.position };
  return [await listPending(scope, sources, next), { ...end, pass: next }];
}

/** A stream counts as too long to keep. */
const sharedNews = untilNextWrite<Buffer | Readable>((page) =>
  Buffer.isBuffer(page) ? page.length : MAX_CHANGES_BYTES,
);

/** Each page is one snapshot, so its records agree with each other and with its `position`. */
export async function readChanges(
  { db, sources, inTurn }: Services,
  project: AdmittedProject,
  { after, maxBytes }: ChangesQuery,
  { signal, moveToThread }: { signal: AbortSignal | undefined; moveToThread(): void },
) {
  const { id: projectId, role, logEnd } = project;
  const cursor = decodeCursor(sources, after);
  const isCatchingUp = cursor && !cursor.pass;
  if (isCatchingUp && isAt(cursor, logEnd)) {
    return Buffer.concat([PAGE_START, pageEnd(sources, [], cursor)]);
  }

  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  const write = (reply: ReplyWriter) =>
    db.transaction({ isolationLevel }, async (transaction) => {
      const scope = { db, transaction, projectId, role, moveToThread };
      reply.add(PAGE_START);
      const [left, next] = await writeChanges(scope, sources, { cursor, maxBytes }, reply);
      reply.add(pageEnd(sources, left, next));
    });
  const inLine = isCatchingUp ? inTurn.snapshot : inTurn.download;
  const read = () => earlyReply((reply) => inLine(signal, () => write(reply)));
  // After a write, every phone that follows the project asks for the same page.
  return isCatchingUp ? sharedNews(project, { after, maxBytes }, read) : read();
}
