import { roleRefusal, type Role } from '@quoin/contract/projects';
import { QueryTypes, type Model, type ModelStatic } from 'sequelize';
import { requireUser, type Access, type Applicant, type Caller } from '../http/access';
import { forbidden, notFound } from '../http/errors';
import { idParams } from '../http/route';
import { Project } from './models';

/** A project, or any record that belongs to one. */
type Scoped = typeof Project | ModelStatic<Model & { projectId: string }>;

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
      const { model, id } = locate(applicant);
      const projectId =
        model === Project ? '$2' : `(SELECT project_id FROM ${model.tableName} WHERE id = $2)`;
      const [project] = await db.query<{ id: string; role: Role }>(
        `SELECT project_id AS id, role FROM memberships
         WHERE user_id = $1 AND project_id = ${projectId}`,
        { bind: [user.id, id], type: QueryTypes.SELECT },
      );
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
