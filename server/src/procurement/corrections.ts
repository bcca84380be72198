import type { PageQuery } from '@quoin/contract/common';
import type { Correction as CorrectionReply } from '@quoin/contract/decisions';
import { withUserName } from '../auth/users';
import { pageBy } from '../http/paging';
import { logDeed } from '../log/notes';
import { Correction } from './models';
import type { Scope, WriteScope } from './scope';

function present({ recordId, action, subject, user, at }: Correction): CorrectionReply {
  return { recordId, action, subject, byName: user.displayName, at: at.toISOString() };
}

export async function recordCorrection(
  { projectId, userId, transaction }: WriteScope,
  correction: Pick<Correction, 'recordId' | 'action' | 'subject'>,
) {
  await Correction.create({ ...correction, projectId, userId }, { transaction });
  const verb = correction.action === 'withdrawn' ? 'withdrew' : correction.action;
  const subject = correction.subject.replace(/^./, (first) => first.toLowerCase());
  logDeed({ projectId, transaction }, `${verb} ${subject}`);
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
