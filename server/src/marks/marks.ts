import { isDeepStrictEqual } from 'node:util';
import type { PageRef } from '@quoin/contract/documents';
import type { Mark as MarkReply, NewMark, Surface } from '@quoin/contract/marks';
import type { Role } from '@quoin/contract/projects';
import { attachmentKind, markKind } from '@quoin/contract/records';
import type { Transaction } from 'sequelize';
import { lockKeptPhoto } from '../attachments/attachments';
import { withUserName } from '../auth/users';
import { lockName } from '../db/sql';
import { logDeedOnPage } from '../documents/pageDeeds';
import { requireOnPage } from '../documents/pages';
import { forbidden, refusedField } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import type { Found, ProjectScope } from '../log/sources';
import { Mark } from './models';

const surfaceOf = ({ attachmentId, documentId, page }: Mark): Surface =>
  attachmentId ? { attachmentId } : { documentId: documentId!, page: page! };

/** In the order in which they were made. */
export async function readMarks(
  which: { id: string[] } | { attachmentId: string[] } | PageRef,
  transaction?: Transaction,
) {
  const rows = await Mark.findAll({
    ...withUserName('author'),
    where: { ...which, deleted: false },
    order: ['position'],
    transaction,
  });
  return rows.map((row): Found<MarkReply> => {
    const { id, projectId, shape, authorId, author, createdAt } = row;
    const made = { authorId, authorName: author.displayName, createdAt: createdAt.toISOString() };
    return {
      id,
      order: row.position,
      record: { id, projectId, on: surfaceOf(row), ...shape, ...made },
    };
  });
}

async function logMark(scope: ProjectScope, mark: Mark, verb: string) {
  const { id, attachmentId, documentId, page } = mark;
  logChange(scope, markKind, [id]);
  if (attachmentId)
    logDeed(scope, `${verb} a photo`, { type: attachmentKind.type, id: attachmentId });
  else await logDeedOnPage(scope, { documentId: documentId!, page: page! }, verb);
}

/** A mark never changes. Sent again, it is brought back if it was deleted. */
export async function addMark(
  scope: ProjectScope,
  { id, on, ...shape }: NewMark,
  authorId: string,
) {
  const { projectId, transaction } = scope;
  // A stroke may run over the edge, so its points are not checked.
  await ('attachmentId' in on
    ? lockKeptPhoto(scope, on.attachmentId)
    : requireOnPage(scope, on, []));
  await lockName(scope, `mark ${id}`);

  const held = await Mark.findByPk(id, { transaction });
  if (
    held &&
    !isDeepStrictEqual([surfaceOf(held), held.shape], [on, JSON.parse(JSON.stringify(shape))])
  ) {
    throw refusedField('id', 'This id cannot be used. Give the mark a new one.');
  }
  if (!held || held.deleted) {
    const mark = held ?? Mark.build({ id, projectId, ...on, shape, authorId });
    await logMark(scope, await mark.set({ deleted: false }).save({ transaction }), 'marked up');
  }
  return (await readMarks({ id: [id] }, transaction))[0]!.record;
}

export async function removeMark(scope: ProjectScope, id: string, by: { id: string; role: Role }) {
  const { transaction } = scope;
  const mark = await Mark.findByPk(id, { lock: true, transaction });
  if (!mark || mark.deleted) return;
  if (mark.authorId !== by.id && by.role !== 'approver') {
    throw forbidden('Only the person who made a mark, or an approver, can delete it.');
  }
  await logMark(scope, await mark.update({ deleted: true }, { transaction }), 'took a mark off');
}
