import type { ProjectDocument } from '@quoin/contract/documents';
import { runSql, type Connection } from '../db/sql';
import { filePath } from '../files/disk';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import { Document } from './models';
import { SUPERSEDED_BY, SUPERSEDES } from './revisions';

export const AS_SENT = 'document';

/** Newest first. */
export async function readDocuments(connection: Connection, ids: string[]) {
  const rows = await runSql<Omit<ProjectDocument, 'uploadedAt'> & { uploadedAt: Date }>(
    connection,
    `SELECT documents.id, project_id AS "projectId", title, number, revision,
       file_name AS "fileName", file_bytes AS "fileBytes", format, state, failure,
       ARRAY(
         SELECT jsonb_build_object('width', width, 'height', height, 'tiles', tiles)
           || jsonb_strip_nulls(jsonb_build_object('failure', failure))
         FROM document_pages WHERE document_id = documents.id ORDER BY page
       ) AS pages,
       ${SUPERSEDES} AS supersedes, ${SUPERSEDED_BY} AS "supersededBy", archived, links,
       uploaded_by AS "uploadedBy", display_name AS "uploaderName", uploaded_at AS "uploadedAt"
     FROM documents JOIN users ON users.id = uploaded_by
     WHERE documents.id = ANY($1) ORDER BY position DESC`,
    [ids],
  );
  return rows.map((row): ProjectDocument => ({ ...row, uploadedAt: row.uploadedAt.toISOString() }));
}

export async function readDocument(connection: Connection, id: string) {
  const [document] = await readDocuments(connection, [id]);
  if (!document) throw notFound();
  return document;
}

/** The file as it was sent. */
export async function findFile({ settings }: Services, id: string) {
  const row = await Document.findByPk(id, { raw: true, rejectOnEmpty: notFound() });
  return { path: filePath(settings, row.fileKey, AS_SENT), name: row.fileName, format: row.format };
}
