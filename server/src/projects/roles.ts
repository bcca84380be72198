import type { Model, ModelStatic } from 'sequelize';
import { runSql, toColumns, type Connection } from '../db/sql';
import { together } from '../db/together';
import type { AdmittedProject } from '../http/access';
import { logEndSql } from '../log/end';
import { Project } from './models';

/** A project, or any record that belongs to one. */
export type Scoped = typeof Project | ModelStatic<Model & { projectId: string }>;

/** Both must be UUIDs already: one that is not would fail all who share its query. */
interface Enquiry {
  userId: string;
  recordId: string;
}

export async function readRoles(
  connection: Connection,
  model: Scoped,
  enquiries: readonly Enquiry[],
) {
  const projectId =
    model === Project
      ? 'asked.record_id'
      : `(SELECT project_id FROM ${model.tableName} WHERE id = asked.record_id)`;
  const rows = await runSql<{ project: AdmittedProject | null }>(
    connection,
    `SELECT (
       SELECT json_build_object(
         'id', project_id, 'role', role, 'logEnd', ${logEndSql('memberships.project_id')},
         'isReadOnly', (SELECT archived_at IS NOT NULL FROM projects WHERE id = project_id)
       ) FROM memberships WHERE user_id = asked.user_id AND project_id = ${projectId}
     ) AS project
     FROM unnest($userId::uuid[], $recordId::uuid[])
       WITH ORDINALITY AS asked (user_id, record_id, place)
     ORDER BY place`,
    toColumns([...enquiries]),
  );
  return rows.map(({ project }) => project ?? undefined);
}

const finders = new Map<Scoped, (enquiry: Enquiry) => Promise<AdmittedProject | undefined>>();

/** The project that holds a record, with a user's role in it, or nothing for one who is no member. */
export function findRole(model: Scoped, enquiry: Enquiry) {
  const find =
    finders.get(model) ??
    together((enquiries: readonly Enquiry[]) =>
      readRoles({ db: model.sequelize! }, model, enquiries),
    );
  finders.set(model, find);
  return find(enquiry);
}
