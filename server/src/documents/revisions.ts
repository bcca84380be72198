import { randomUUID } from 'node:crypto';
import { documentName } from '@quoin/contract/documents';
import { documentKind } from '@quoin/contract/records';
import { lockName, runSql } from '../db/sql';
import { refusedField } from '../http/errors';
import { logChange } from '../log/notes';
import type { ProjectScope, Topic } from '../log/sources';
import { Document } from './models';

const nearestRevision = (side: '<' | '>') => `(
  SELECT other.id FROM documents other
  WHERE other.series = documents.series AND other.place ${side} documents.place
    AND NOT other.archived AND other.state <> 'failed'
  ORDER BY abs(other.place - documents.place) LIMIT 1
)`;

/** Both are SQL, for a query that reads `documents`. */
export const SUPERSEDES = nearestRevision('<');
export const SUPERSEDED_BY = nearestRevision('>');

/** These documents may have been superseded, or become current again. */
export const revisionsTopic: Topic = { type: 'document revisions' };

/** One lock serves a project, since a change to one document can reach its other revisions. */
export const lockDocuments = (scope: ProjectScope) =>
  lockName(scope, `documents ${scope.projectId}`);

export async function logRevisions(scope: ProjectScope, series: string) {
  const { transaction } = scope;
  const rows = await Document.findAll({ attributes: ['id'], where: { series }, transaction });
  const ids = rows.map(({ id }) => id);
  logChange(scope, documentKind, ids);
  logChange(scope, revisionsTopic, ids);
}

/** The document that a new revision is to follow, which must still be the current one. */
export async function findToSupersede(scope: ProjectScope, id: string) {
  const { projectId, transaction } = scope;
  const document = await Document.findOne({
    where: { id, projectId },
    rejectOnEmpty: refusedField('supersedes', 'This project has no such document to supersede.'),
    transaction,
  });
  const [newer] = await runSql<Document>(
    scope,
    `SELECT title, number, revision FROM documents newer
     WHERE id = (SELECT ${SUPERSEDED_BY} FROM documents WHERE id = $1)`,
    [id],
  );
  if (!newer) return document;
  throw refusedField(
    'supersedes',
    `That revision has already been superseded, by ${documentName(newer)}. Look at that one first.`,
  );
}

/** At the end of the series of `before`, or at the start of a new one. */
export async function placeAfter({ transaction }: ProjectScope, before: Document | undefined) {
  if (!before) return { series: randomUUID(), place: 1 };
  const { series } = before;
  const last: number = await Document.max('place', { where: { series }, transaction });
  return { series, place: last + 1 };
}
