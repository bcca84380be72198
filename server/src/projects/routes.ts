import * as accounts from '@quoin/contract/endpoints/accounts';
import * as endpoints from '@quoin/contract/endpoints/projects';
import { administrator, signedIn } from '../http/access';
import { route } from '../http/route';
import { evenIfArchived, member } from './access';
import { appointApprover, listApprovers } from './approvers';
import { correctName, listMembers, removeMember, setMember } from './members';
import { renameSelf } from './names';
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
  handle: ({ services, user: by, project, body, store }) =>
    store((transaction) => setMember({ services, by, projectId: project.id }, body, transaction)),
});

export const patchMember = route(endpoints.patchMember, {
  access: evenIfArchived(member('approver')),
  handle: ({ services, user: by, project, params, body, store }) =>
    store((transaction) =>
      correctName({ services, by, projectId: project.id }, { ...params, ...body }, transaction),
    ),
});

export const deleteMember = route(endpoints.deleteMember, {
  access: evenIfArchived(member('approver')),
  handle: ({ project, params, store }) =>
    store((transaction) => removeMember(project.id, params.userId, transaction)),
});

export const getAllApprovers = route(endpoints.getAllApprovers, {
  access: administrator,
  handle: ({ query }) => listApprovers(query),
});

export const postApprover = route(endpoints.postApprover, {
  access: administrator,
  handle: ({ services, user: by, params, body, store }) =>
    store((transaction) =>
      appointApprover({ services, by, projectId: params.id }, body, transaction),
    ),
});

export const patchMe = route(accounts.patchMe, {
  access: signedIn,
  handle: ({ user, body, store }) =>
    store((transaction) => renameSelf(user.id, body.displayName, transaction)),
});
