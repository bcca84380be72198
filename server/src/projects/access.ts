import { idParams } from '@quoin/contract/endpoint';
import { roleRefusal, type Role } from '@quoin/contract/projects';
import { requireUser, type Access, type Applicant, type Caller } from '../http/access';
import { forbidden, notFound } from '../http/errors';
import { Project } from './models';
import { findRole, type Scoped } from './roles';

type Locate = (applicant: Applicant) => { model: Scoped; id: string };

/**
 * Admits members of the project that holds the located record, with `needed` or a higher role.
 * Anyone else is told that there is no such record.
 */
export function memberBy(needed: Role, locate: Locate): Access<Required<Caller>> {
  return {
    needs: needed,
    async admit({ db }, applicant) {
      const user = requireUser(applicant);
      const project = await findRole(db, user.id, locate(applicant));
      if (!project) throw notFound();

      const refusal = roleRefusal(project.role, needed);
      if (refusal) throw forbidden(refusal);
      return { user, project };
    },
  };
}

/** The usual case: the path's `:id` names a record of `model`. */
export function member(needed: Role, model: Scoped = Project) {
  return memberBy(needed, ({ params }) => ({ model, id: idParams.parse(params).id }));
}

/** For the few writes that an archived project still takes. */
export function evenIfArchived({
  needs,
  admit,
}: Access<Required<Caller>>): Access<Required<Caller>> {
  return {
    needs,
    async admit(services, applicant) {
      const { user, project } = await admit(services, applicant);
      return { user, project: { ...project, isReadOnly: false } };
    },
  };
}
