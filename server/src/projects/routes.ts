import { idField, pageQuerySchema, pageSchema } from '@quoin/contract/common';
import {
  memberRequestSchema,
  memberSchema,
  newProjectSchema,
  projectChangeSchema,
  projectSchema,
} from '@quoin/contract/projects';
import { administrator, signedIn } from '../http/access';
import { idParams, route } from '../http/route';
import { sendQueuedMail } from '../mail/outbox';
import { member } from './access';
import { listMembers, removeMember, setMember } from './members';
import { changeProject, createProject, listProjects, readProject } from './projects';

export const getProjects = route({
  method: 'get',
  path: '/projects',
  summary: 'List the user’s projects, by code',
  access: signedIn,
  query: pageQuerySchema,
  reply: pageSchema(projectSchema),
  handle: ({ user, query }) => listProjects(user.id, query),
});

export const getProject = route({
  method: 'get',
  path: '/projects/:id',
  summary: 'Read a project',
  access: member('viewer'),
  reply: projectSchema,
  handle: ({ project }) => readProject(project),
});

export const postProject = route({
  method: 'post',
  path: '/projects',
  summary: 'Create a project, with the caller as its approver',
  access: administrator,
  body: newProjectSchema,
  status: 201,
  reply: projectSchema,
  handle: ({ user, body, store }) =>
    store((transaction) => createProject(user.id, body, transaction)),
});

export const patchProject = route({
  method: 'patch',
  path: '/projects/:id',
  summary: 'Rename a project or choose its cost book',
  access: member('approver'),
  body: projectChangeSchema,
  reply: projectSchema,
  handle: ({ project, body, store }) =>
    store((transaction) => changeProject(project.id, body, transaction)),
});

export const getMembers = route({
  method: 'get',
  path: '/projects/:id/members',
  summary: 'List a project’s members, by address',
  access: member('viewer'),
  query: pageQuerySchema,
  reply: pageSchema(memberSchema),
  handle: ({ project, query }) => listMembers(project.id, query),
});

export const putMember = route({
  method: 'put',
  path: '/projects/:id/members',
  summary: 'Invite a member, or change a member’s role',
  access: member('approver'),
  body: memberRequestSchema,
  reply: memberSchema,
  async handle({ services, user, project, body, store }) {
    const invitation = { settings: services.settings, inviter: user, projectId: project.id };
    const reply = await store((transaction) => setMember(invitation, body, transaction));
    await sendQueuedMail(services);
    return reply;
  },
});

export const deleteMember = route({
  method: 'delete',
  path: '/projects/:id/members/:userId',
  summary: 'Remove a member',
  access: member('approver'),
  params: idParams.extend({ userId: idField('The user id') }),
  handle: ({ project, params, store }) =>
    store((transaction) => removeMember(project.id, params.userId, transaction)),
});
