import type { Transaction } from 'sequelize';
import type { User } from '../auth/models';
import { runSql } from '../db/sql';
import { logChange } from '../log/notes';
import { namesTopic } from './topics';

/** Tells each project that the user is in or has worked in. What they signed keeps the old name. */
export async function renameUser(user: User, displayName: string, transaction: Transaction) {
  if (displayName === user.displayName) return;
  await user.update({ displayName }, { transaction });
  const projects = await runSql<{ projectId: string }>(
    { db: user.sequelize, transaction },
    `SELECT project_id AS "projectId" FROM memberships WHERE user_id = $1
     UNION SELECT project_id FROM log_entries WHERE user_id = $1`,
    [user.id],
  );
  for (const { projectId } of projects)
    logChange({ projectId, transaction }, namesTopic, [user.id]);
}
