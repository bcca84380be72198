import * as endpoints from '@quoin/contract/endpoints/projects';
import { administrator, signedIn } from '../http/access';
import { route } from '../http/route';
import { evenIfArchived, member } from './access';
import { listMembers, removeMember, setMember } from './members';
import { changeProject, createProject, listProjects, readProject, setArchived } from './projects';

export const getProjects = route(endpoints.getProjects, {
  access: signedIn,
  handle: ({ user, query }) => listProjects(user.id, query),
});

export const getProject = route(endpoints.getProject, {
  access: member('viewer'),
  handle: ({ project }) => readProject(project),
});

export const postProject = route(endpoints.postProject, {
  access: administrator,
  handle: ({ services: { db }, user, body, store }) =>
    store((transaction) => createProject({ db, transaction }, user.id, body)),
});

export const patchProject = route(endpoints.patchProject, {
  access: member('approver'),
  handle: ({ services: { db }, project, body, store }) =>
    store((transaction) => changeProject({ db, transaction, projectId: project.id }, body)),
});

export const postProjectArchive = route(endpoints.postProjectArchive, {
  access: evenIfArchived(member('approver')),
  handle: ({ services: { db }, project, store }) =>
    store((transaction) => setArchived({ db, transaction, projectId: project.id }, true)),
});

export const postProjectRestore = route(endpoints.postProjectRestore, {
  access: evenIfArchived(member('approver')),
  handle: ({ services: { db }, project, store }) =>
    store((transaction) => setArchived({ db, transaction, projectId: project.id }, false)),
});

export const getMembers = route(endpoints.getMembers, {
  access: member('viewer'),
  handle: ({ project, query }) => listMembers(project.id, query),
});

export const putMember = route(endpoints.putMember, {
  access: evenIfArchived(member('approver')),
  async handle({ services, user, project, body, store }) {
    const invitation = { services, inviter: user, projectId: project.id };
    return store((transaction) => setMember(invitation, body, transaction));
  },
});

export const deleteMember = route(endpoints.deleteMember, {
  access: evenIfArchived(member('approver')),
  handle: ({ project, params, store }) =>
    store((transaction) => removeMember(project.id, params.userId, transaction)),
});
