import type { PageQuery } from '@quoin/contract/common';
import type { Correction as CorrectionReply } from '@quoin/contract/decisions';
import type { RecordRef } from '@quoin/contract/recordRef';
import { withUserName } from '../auth/users';
import { runSql } from '../db/sql';
import { pageBy } from '../http/paging';
import { logDeed } from '../log/notes';
import { Correction } from './models';
import type { Scope, WriteScope } from './scope';

function present({ recordId, action, subject, user, at }: Correction): CorrectionReply {
  return { recordId, action, subject, byName: user.displayName, at: at.toISOString() };
}

type NewCorrection = Pick<Correction, 'recordId' | 'action' | 'subject'>;

export async function recordCorrections(scope: WriteScope, corrections: NewCorrection[]) {
  if (corrections.length === 0) return;
  await runSql(
    scope,
    `INSERT INTO corrections (project_id, user_id, at, record_id, action, subject)
     SELECT $1, $2, now(), * FROM json_to_recordset($3) AS ("recordId" uuid, action text, subject text)`,
    [scope.projectId, scope.userId, JSON.stringify(corrections)],
  );
}

/** For a correction that is the whole of a write. `record` is the deed's subject. */
export async function recordCorrection(
  scope: WriteScope,
  correction: NewCorrection,
  record?: RecordRef | null,
) {
  await recordCorrections(scope, [correction]);
  const verb = correction.action === 'withdrawn' ? 'withdrew' : correction.action;
  const subject = correction.subject.replace(/^./, (first) => first.toLowerCase());
  logDeed(scope, `${verb} ${subject}`, record);
}

/** The latest correction of each of these records that has one, by the record's id. */
export async function latestCorrections({ transaction }: Scope, records: { id: string }[]) {
  const rows = await Correction.findAll({
    ...withUserName('user'),
    where: { recordId: records.map(({ id }) => id) },
    order: ['id'],
    transaction,
  });
  return new Map(rows.map((row) => [row.recordId, present(row)]));
}

export async function listCorrections({ projectId }: Scope, query: PageQuery) {
  const page = pageBy('id', 'DESC', query);
  const rows = await Correction.findAll({ ...withUserName('user'), ...page.where({ projectId }) });
  return page.of(rows, present);
}
