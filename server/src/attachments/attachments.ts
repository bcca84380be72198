import { randomUUID } from 'node:crypto';
import {
  newAttachmentSchema,
  type Attachment as AttachmentReply,
  type AttachmentChange,
  type NewAttachment,
} from '@quoin/contract/attachments';
import { idField, type PageQuery } from '@quoin/contract/common';
import { attachmentKind, markKind } from '@quoin/contract/records';
import { Op, type Sequelize, type Transaction, type WhereOptions } from 'sequelize';
import { z } from 'zod';
import { withUserName } from '../auth/users';
import { runSql } from '../db/sql';
import { requireOnPage } from '../documents/pages';
import { linksAfter } from '../documents/subjects';
import { keepFiles, releaseFiles } from '../files/store';
import { conflict, forbidden, notFound, refusedField } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { logChange, logDeed } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import type { Services } from '../services';
import { Attachment, WithdrawnUpload } from './models';

type Upload = NewAttachment &
  Pick<Attachment, 'projectId' | 'uploadedBy' | 'blobKey' | 'digest' | 'width' | 'height'>;

const DELETED_MESSAGE = 'This photo has been deleted.';

const DEFECT_DEEDS = { open: 'flagged a defect in', closed: 'closed the defect in' };

const positionSchema = z.tuple([newAttachmentSchema.shape.takenAt, idField()]);

function present(row: Attachment): AttachmentReply {
  const { id, projectId, category, caption, blobKey, width, height, uploadedBy } = row;
  return {
    id,
    projectId,
    category,
    caption,
    blobKey,
    width,
    height,
    takenAt: row.takenAt.toISOString(),
    uploadedBy,
    uploaderName: row.uploader.displayName,
    uploadedAt: row.uploadedAt.toISOString(),
    uploadState: 'done',
    defect: row.defect,
    pin: row.pin,
    links: row.links,
  };
}

function olderThan([takenAt, id]: z.infer<typeof positionSchema>) {
  return {
    takenAt: { [Op.lte]: takenAt },
    [Op.or]: [{ takenAt: { [Op.lt]: takenAt } }, { id: { [Op.lt]: id } }],
  };
}

export async function listAttachments(projectId: string, { limit, cursor }: PageQuery) {
  const after = readCursor(cursor, positionSchema);
  const rows = await Attachment.findAll({
    ...withUserName('uploader'),
    where: { projectId, deletedAt: null, ...(after && olderThan(after)) },
    order: [
      ['takenAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: limit + 1,
  });
  return toPage(rows, limit, ({ takenAt, id }) => [takenAt, id], present);
}

/** In the order in which they were taken. */
export async function findAttachments(where: WhereOptions, transaction?: Transaction) {
  const rows = await Attachment.findAll({
    ...withUserName('uploader'),
    where: { ...where, deletedAt: null },
    order: ['takenAt', 'id'],
    transaction,
  });
  return rows.map(present);
}

/** The deed leaves out the caption, which goes when its photo is deleted. */
function logPhoto(photo: Attachment, verb: string, transaction: Transaction) {
  const { id, projectId, category, deletedAt } = photo;
  logDeed({ projectId, transaction }, `${verb} a ${category} photo`, deletedAt ? null : undefined);
  logChange({ projectId, transaction }, attachmentKind, [id]);
}

export async function readBlobKey(id: string) {
  const { blobKey } = await Attachment.findOne({
    attributes: ['blobKey'],
    where: { id, deletedAt: null },
    raw: true,
    rejectOnEmpty: notFound(DELETED_MESSAGE),
  });
  return blobKey;
}

/** An upload and its deletion can arrive together, before there is a row to lock. */
async function lockPhoto(db: Sequelize, id: string, transaction: Transaction) {
  await runSql({ db, transaction }, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [id]);
}

/** The same user sending the same file under the same id gets the photo that they first made. */
export async function addAttachment(
  { db }: Services,
  { id = randomUUID(), takenAt, ...upload }: Upload,
  transaction: Transaction,
) {
  await lockPhoto(db, id, transaction);
  const withdrawal = { where: { id, userId: upload.uploadedBy }, transaction };
  if (await WithdrawnUpload.findOne(withdrawal)) throw refusedField('id', DELETED_MESSAGE);

  await Attachment.bulkCreate([{ ...upload, id, takenAt: new Date(takenAt), links: [] }], {
    ignoreDuplicates: true,
    transaction,
  });
  const row = await Attachment.findByPk(id, {
    ...withUserName('uploader'),
    rejectOnEmpty: true,
    transaction,
  });

  const isSamePhoto =
    row.uploadedBy === upload.uploadedBy &&
    row.projectId === upload.projectId &&
    row.digest === upload.digest;
  if (!isSamePhoto) throw refusedField('id', 'This id cannot be used. Give the photo a new one.');
  if (row.deletedAt) throw refusedField('id', DELETED_MESSAGE);

  if (row.blobKey === upload.blobKey) {
    await keepFiles(row.blobKey, transaction);
    logPhoto(row, 'added', transaction);
  }
  return present(row);
}

export function lockKeptPhoto({ projectId, transaction }: ProjectScope, id: string) {
  return Attachment.findOne({
    where: { id, projectId, deletedAt: null },
    lock: true,
    rejectOnEmpty: notFound(DELETED_MESSAGE),
    transaction,
  });
}

function verbFor({ defect, pin, link, unlink, caption }: AttachmentChange) {
  if (defect !== undefined) return defect ? DEFECT_DEEDS[defect] : 'took the defect off';
  if (pin !== undefined) return pin ? 'pinned' : 'unpinned';
  if (link || unlink) return 'changed what is linked to';
  return `changed the ${caption === undefined ? 'category' : 'caption'} of`;
}

export async function changePhoto(scope: ProjectScope, id: string, change: AttachmentChange) {
  const { link, unlink, captionWas, ...fields } = change;
  const { transaction } = scope;
  const read = async () => (await findAttachments({ id }, transaction))[0]!;
  const row = await lockKeptPhoto(scope, id);
  if (captionWas !== undefined && row.caption !== captionWas && row.caption !== fields.caption) {
    throw conflict('Someone else has changed this photo’s caption.', await read());
  }
  if (fields.pin) await requireOnPage(scope, fields.pin, [fields.pin.point]);

  const links = await linksAfter(scope, row.links, { link, unlink });
  await row.update({ ...fields, links }, { transaction });
  logPhoto(row, verbFor(change), transaction);
  return read();
}

export async function deletePhoto(
  services: Services,
  id: string,
  userId: string,
  transaction: Transaction,
) {
  const row = await Attachment.findOne({
    where: { id, deletedAt: null },
    lock: true,
    rejectOnEmpty: notFound(DELETED_MESSAGE),
    transaction,
  });
  if (row.uploadedBy !== userId)
    throw forbidden('Only the person who added a photo can delete it.');

  await row.update({ deletedAt: new Date(), caption: '', pin: null, links: [] }, { transaction });
  const marks = await runSql<{ id: string }>(
    { db: services.db, transaction },
    'DELETE FROM marks WHERE attachment_id = $1 RETURNING id',
    [id],
  );
  await releaseFiles(services, row.blobKey, transaction);
  logPhoto(row, 'deleted', transaction);
  logChange(
    { projectId: row.projectId, transaction },
    markKind,
    marks.map((mark) => mark.id),
  );
}

/** Deletes a photo if it is there, and otherwise refuses the user's upload of it from now on. */
export async function withdrawPhoto(
  services: Services,
  { id, projectId, userId }: { id: string; projectId: string; userId: string },
  transaction: Transaction,
) {
  await lockPhoto(services.db, id, transaction);
  const row = await Attachment.findOne({ where: { id, projectId }, transaction });
  if (!row)
    await WithdrawnUpload.bulkCreate([{ id, userId }], { ignoreDuplicates: true, transaction });
  else if (!row.deletedAt) await deletePhoto(services, id, userId, transaction);
}
