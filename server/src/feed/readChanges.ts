import type { ChangesPage, ChangesQuery } from '@quoin/contract/changes';
import { Transaction } from 'sequelize';
import type { AdmittedProject } from '../http/access';
import { readLogEnd } from '../log/end';
import type { ReaderScope, Source } from '../log/sources';
import type { Services } from '../services';
import { decodeCursor, encodeCursor, isAt, requireInLog, type Cursor, type Pass } from './cursor';
import { fillPage } from './fillPage';
import { listPending, type Pending } from './pending';

/** The first page of a project is short, so that its lists show at once. */
const FIRST_PAGE_BYTES = 256 * 1024;

const countOf = (pending: Pending[]) => pending.reduce((sum, { listed }) => sum + listed.length, 0);

async function readPage(
  scope: ReaderScope,
  sources: Source[],
  cursor: Cursor | undefined,
  maxBytes: number,
): Promise<ChangesPage> {
  const end = await readLogEnd(scope);
  if (cursor && !isAt(cursor, end)) await requireInLog(scope, scope.projectId, cursor);

  let pass: Pass = cursor?.pass ?? { since: cursor?.position ?? null, until: end.position };
  const pending = await listPending(scope, sources, pass);
  const { changes, last } = await fillPage(scope, pending, maxBytes);

  let remaining = countOf(pending) - changes.length;
  pass = { ...pass, after: last };
  if (remaining === 0 && pass.until < end.position) {
    pass = { since: pass.until, until: end.position };
    remaining = countOf(await listPending(scope, sources, pass));
  }

  const more = remaining > 0;
  const next = encodeCursor(sources, more ? { ...end, pass } : end);
  return { changes, cursor: next, more, remaining, position: end.position };
}

/** Each page is one snapshot, so its records agree with each other and with its `position`. */
export async function readChanges(
  { db, sources }: Services,
  { id: projectId, role, logEnd }: AdmittedProject,
  { after, maxBytes }: ChangesQuery,
): Promise<ChangesPage> {
  const cursor = decodeCursor(sources, after);
  if (cursor && !cursor.pass && isAt(cursor, logEnd)) {
    const same = encodeCursor(sources, cursor);
    return { changes: [], cursor: same, more: false, remaining: 0, position: cursor.position };
  }

  const pageBytes = cursor ? maxBytes : Math.min(maxBytes, FIRST_PAGE_BYTES);
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return db.transaction({ isolationLevel }, (transaction) =>
    readPage({ db, transaction, projectId, role }, sources, cursor, pageBytes),
  );
}
