import { hasRole, roleRefusal, type Role } from '@quoin/contract/projects';
import { forbidden } from '../http/errors';
import { getProject } from '../projects/routes';
import { numberWriter } from './numbers';
import { OFFICE, type Visit } from './visit';

// These decide who is shown a page. What a form may store is decided again by the route it calls.

/** The path that every page of a project starts with. */
export const PROJECT = '/projects/:projectId';

export function projectAddress(id: string) {
  return `${OFFICE}/projects/${id}`;
}

export function everyone(visit: Visit) {
  return visit;
}

export function administrators(visit: Visit) {
  if (!visit.isAdmin) throw forbidden('Only administrators can open this page.');
  return visit;
}

export async function members(visit: Visit) {
  const project = await visit.call(getProject, visit.params.projectId);
  const mayChange = hasRole(project.myRole, 'approver') && !project.archivedAt;
  const mayEdit = hasRole(project.myRole, 'editor') && !project.archivedAt;
  const write = numberWriter(visit.locale, project.currency);
  return { ...visit, project, mayChange, mayEdit, write, home: projectAddress(project.id) };
}

export type ProjectVisit = Awaited<ReturnType<typeof members>>;

const membersFrom = (needed: Role) => async (visit: Visit) => {
  const admitted = await members(visit);
  const refusal = roleRefusal(admitted.project.myRole, needed);
  if (refusal) throw forbidden(refusal);
  return admitted;
};

export const editors = membersFrom('editor');
export const approvers = membersFrom('approver');
