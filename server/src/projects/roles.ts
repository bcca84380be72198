import type { Model, ModelStatic } from 'sequelize';
import { runSql, type Connection } from '../db/sql';
import type { AdmittedProject } from '../http/access';
import { logEndSql } from '../log/end';
import { Project } from './models';

/** A project, or any record that belongs to one. */
export type Scoped = typeof Project | ModelStatic<Model & { projectId: string }>;

/**
 * The project that holds a record, with a user's role in it, or undefined for anyone who is no
 * member. Nothing is cached, so a removed member is out at once.
 */
export async function findRole(
  connection: Connection,
  userId: string,
  { model, id }: { model: Scoped; id: string },
) {
  const projectId =
    model === Project ? '$id' : `(SELECT project_id FROM ${model.tableName} WHERE id = $id)`;
  const [project] = await runSql<AdmittedProject>(
    connection,
    `SELECT project_id AS id, role, ${logEndSql('memberships.project_id')} AS "logEnd",
       (SELECT archived_at IS NOT NULL FROM projects WHERE id = project_id) AS "isReadOnly"
     FROM memberships WHERE user_id = $userId AND project_id = ${projectId}`,
    { userId, id },
  );
  return project;
}
