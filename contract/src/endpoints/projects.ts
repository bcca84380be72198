import { nameChangeSchema } from '../accounts';
import { idField, pageQuerySchema, pageSchema } from '../common';
import { endpoint, idParams } from '../endpoint';
import {
  appointmentSchema,
  memberRequestSchema,
  memberSchema,
  newProjectSchema,
  projectApproversSchema,
  projectChangeSchema,
  projectSchema,
  projectsQuerySchema,
} from '../projects';

const memberParams = idParams.extend({ userId: idField('The user id') });

export const getProjects = endpoint({
  method: 'get',
  path: '/projects',
  summary: 'List the user’s projects, by code',
  query: projectsQuerySchema,
  reply: pageSchema(projectSchema),
});

export const getProject = endpoint({
  method: 'get',
  path: '/projects/:id',
  summary: 'Read a project',
  reply: projectSchema,
});

export const postProject = endpoint({
  method: 'post',
  path: '/projects',
  summary: 'Create a project, with the caller as its approver',
  body: newProjectSchema,
  status: 201,
  reply: projectSchema,
});

export const patchProject = endpoint({
  method: 'patch',
  path: '/projects/:id',
  summary: 'Rename a project or choose its cost book',
  body: projectChangeSchema,
  reply: projectSchema,
});

export const postProjectArchive = endpoint({
  method: 'post',
  path: '/projects/:id/archive',
  summary: 'Archive a project, which makes its records read-only',
  reply: projectSchema,
});

export const postProjectRestore = endpoint({
  method: 'post',
  path: '/projects/:id/restore',
  summary: 'Bring an archived project back into use',
  reply: projectSchema,
});

export const getMembers = endpoint({
  method: 'get',
  path: '/projects/:id/members',
  summary: 'List a project’s members, by address',
  query: pageQuerySchema,
  reply: pageSchema(memberSchema),
});

export const putMember = endpoint({
  method: 'put',
  path: '/projects/:id/members',
  summary: 'Invite a member, or change a member’s role',
  body: memberRequestSchema,
  reply: memberSchema,
});

export const patchMember = endpoint({
  method: 'patch',
  path: '/projects/:id/members/:userId',
  summary: 'Correct a member’s name, in all their projects',
  params: memberParams,
  body: nameChangeSchema,
  reply: memberSchema,
});

export const deleteMember = endpoint({
  method: 'delete',
  path: '/projects/:id/members/:userId',
  summary: 'Remove a member',
  params: memberParams,
});

export const getAllApprovers = endpoint({
  method: 'get',
  path: '/project-approvers',
  summary: 'List every project of the firm, by code, with its approvers',
  query: pageQuerySchema,
  reply: pageSchema(projectApproversSchema),
});

export const postApprover = endpoint({
  method: 'post',
  path: '/projects/:id/approvers',
  summary: 'Give any project an approver, perhaps in place of one who has left',
  body: appointmentSchema,
  reply: memberSchema,
});
