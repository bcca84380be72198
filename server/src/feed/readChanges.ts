import type { ChangesPage, ChangesQuery } from '@quoin/contract/changes';
import { Transaction } from 'sequelize';
import type { AdmittedProject } from '../http/access';
import { openObject } from '../http/longReply';
import { readLogEnd } from '../log/end';
import type { ReaderScope, Source } from '../log/sources';
import { untilNextWrite } from '../log/untilNextWrite';
import type { Services } from '../services';
import { decodeCursor, encodeCursor, isAt, requireInLog, type Cursor, type Pass } from './cursor';
import { fillPage } from './fillPage';
import { listPending, type Pending } from './pending';

/** The first page of a project is short, so that its lists show at once. */
const FIRST_PAGE_BYTES = 256 * 1024;

/** The JSON of a `ChangesPage`. Writing a long one in one go would hold up other requests. */
function toPage(sources: Source[], changes: Buffer[], left: Pending[], cursor: Cursor) {
  const rest: Omit<ChangesPage, 'changes'> = {
    cursor: encodeCursor(sources, cursor),
    more: left.length > 0,
    remaining: left.reduce((sum, { listed }) => sum + listed.length, 0),
    toCome: left.map(({ source }) => source.kind.type),
    position: cursor.position,
  };
  return Buffer.concat([
    Buffer.from(`${openObject(rest)}"changes":[`),
    ...changes,
    Buffer.from(']}'),
  ]);
}

async function readPage(
  scope: ReaderScope,
  sources: Source[],
  cursor: Cursor | undefined,
  maxBytes: number,
) {
  const end = await readLogEnd(scope);
  if (cursor && !isAt(cursor, end)) await requireInLog(scope, scope.projectId, cursor);

  const pass: Pass = cursor?.pass ?? { since: cursor?.position ?? null, until: end.position };
  const pending = await listPending(scope, sources, pass);
  const { changes, last, left } = await fillPage(scope, pending, maxBytes);
  if (left.length > 0)
    return toPage(sources, changes, left, { ...end, pass: { ...pass, after: last } });
  if (pass.until === end.position) return toPage(sources, changes, [], end);

  const next = { since: pass.until, until: end.position };
  return toPage(sources, changes, await listPending(scope, sources, next), { ...end, pass: next });
}

const sharedNews = untilNextWrite<Buffer>(({ length }) => length);

/** Each page is one snapshot, so its records agree with each other and with its `position`. */
export async function readChanges(
  { db, sources, inTurn }: Services,
  project: AdmittedProject,
  { after, maxBytes }: ChangesQuery,
  { signal, moveToThread }: { signal: AbortSignal | undefined; moveToThread(): void },
) {
  const { id: projectId, role, logEnd } = project;
  const cursor = decodeCursor(sources, after);
  if (cursor && !cursor.pass && isAt(cursor, logEnd)) return toPage(sources, [], [], cursor);

  const pageBytes = cursor ? maxBytes : Math.min(maxBytes, FIRST_PAGE_BYTES);
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  const isCatchingUp = cursor && !cursor.pass;
  const read = () =>
    inTurn[isCatchingUp ? 'snapshot' : 'download'](signal, () =>
      db.transaction({ isolationLevel }, (transaction) =>
        readPage({ db, transaction, projectId, role, moveToThread }, sources, cursor, pageBytes),
      ),
    );
  // After a write, every phone that follows the project asks for the same page.
  return isCatchingUp ? sharedNews(project, { after, maxBytes }, read) : read();
}
