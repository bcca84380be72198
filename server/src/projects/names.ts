import type { Transaction } from 'sequelize';
import type { Identity } from '../accessTokens';
import { User } from '../auth/models';
import { nameFromEmail } from '../auth/users';
import { runSql } from '../db/sql';
import { isAdministrator } from '../http/access';
import { refusedField } from '../http/errors';
import { logChange } from '../log/notes';
import type { Settings } from '../settings';
import { Membership } from './models';
import { logTeamDeed } from './teamLog';
import { namesTopic } from './topics';

/** The projects that a user is in or has worked in. */
async function projectsOf(user: User, transaction: Transaction) {
  const projects = await runSql<{ id: string }>(
    { db: user.sequelize, transaction },
    `SELECT project_id AS id FROM memberships WHERE user_id = $1
     UNION SELECT project_id FROM log_entries WHERE user_id = $1`,
    [user.id],
  );
  return projects.map(({ id }) => id);
}

/** What the user has signed, such as a revision, keeps the old name. */
export async function renameUser(user: User, displayName: string, transaction: Transaction) {
  if (displayName === user.displayName) return;
  const deed = `changed the name of ${user.displayName} to ${displayName}`;
  await user.update({ displayName }, { transaction });
  for (const projectId of await projectsOf(user, transaction)) {
    logTeamDeed({ projectId, transaction }, user.id, deed);
    logChange({ projectId, transaction }, namesTopic, [user.id]);
  }
}

export async function renameSelf(id: string, displayName: string, transaction: Transaction) {
  const user = await User.findByPk(id, { rejectOnEmpty: true, transaction });
  await renameUser(user, displayName, transaction);
  return { id, email: user.email, displayName };
}

/** Whether a name that comes with an invitation replaces the one that the user has. */
export function mayGiveName(settings: Settings, by: Identity, user: User) {
  const isUnnamed = user.displayName === nameFromEmail(user.email);
  return isUnnamed || user.id === by.id || isAdministrator(settings, by);
}

/** A name shows in every project of its owner, so an approver must run all of those to change it. */
export async function requireMayCorrectName(
  settings: Settings,
  by: Identity,
  user: User,
  transaction: Transaction,
) {
  if (mayGiveName(settings, by, user)) return;
  const projectId = await projectsOf(user, transaction);
  const where = { projectId, userId: by.id, role: 'approver' };
  if ((await Membership.count({ where, transaction })) === projectId.length) return;
  throw refusedField(
    'displayName',
    `${user.displayName} is also in a project that you do not approve. They can change their own name, by choosing it in the office’s menu.`,
  );
}
