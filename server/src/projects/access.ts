import { idParams } from '@quoin/contract/endpoint';
import { PROJECT_ARCHIVED, roleRefusal, type Role } from '@quoin/contract/projects';
import type { Connection } from '../db/sql';
import { requireUser, type Access, type Applicant, type Caller } from '../http/access';
import { ApiError, forbidden, notFound } from '../http/errors';
import { Project } from './models';
import { lockProject } from './projects';
import { findRole, readRoles, type Scoped } from './roles';

type Locate = (applicant: Applicant) => { model: Scoped; id: string };

type Member = Required<Caller>;

function requireRole(project: Caller['project'], needed: Role) {
  if (!project) throw notFound();
  const refusal = roleRefusal(project.role, needed);
  if (refusal) throw forbidden(refusal);
  return project;
}

function requireOpen({ isReadOnly }: Member['project'], needed: Role) {
  if (!isReadOnly || needed === 'viewer') return;
  throw new ApiError(422, PROJECT_ARCHIVED.code, PROJECT_ARCHIVED.message);
}

async function findRoleAgain(connection: Connection, { user, project }: Member) {
  const [now] = await readRoles(connection, Project, [{ userId: user.id, recordId: project.id }]);
  return now;
}

/**
 * Admits members of the project that holds the located record, with `needed` or a higher role.
 * Anyone else is told that there is no such record.
 */
export function memberBy(needed: Role, locate: Locate): Access<Member> & { needs: Role } {
  return {
    needs: needed,
    async admit(_services, applicant) {
      const user = requireUser(applicant);
      const { model, id } = locate(applicant);
      const project = await findRole(model, { userId: user.id, recordId: id });
      return { user, project: requireRole(project, applicant.isRepeat ? 'viewer' : needed) };
    },
    async guard(connection, caller, write) {
      requireOpen(caller.project, needed);
      const result = await write();
      // The write now holds the end of the project's log, so no change of role can come between.
      requireOpen(requireRole(await findRoleAgain(connection, caller), needed), needed);
      return result;
    },
  };
}

/** The usual case: the path's `:id` names a record of `model`. */
export function member(needed: Role, model: Scoped = Project) {
  return memberBy(needed, ({ params }) => ({ model, id: idParams.parse(params).id }));
}

/**
 * For the few writes that an archived project still takes. They may change the caller's own role,
 * so that is checked before them, under the lock that every change of role takes.
 */
export function evenIfArchived(access: ReturnType<typeof member>): Access<Member> {
  return {
    ...access,
    async guard(connection, caller, write) {
      await lockProject(caller.project.id, connection.transaction);
      requireRole(await findRoleAgain(connection, caller), access.needs);
      return write();
    },
  };
}
