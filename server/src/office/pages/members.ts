import { idParams } from '@quoin/contract/endpoint';
import type { Member } from '@quoin/contract/projects';
import { readTeamDeeds } from '../../deeds/deeds';
import { ApiError, notFound, parse } from '../../http/errors';
import { readApprovers } from '../../projects/approvers';
import { NO_MEMBER } from '../../projects/members';
import {
  deleteMember,
  getAllApprovers,
  getMembers,
  patchMember,
  postApprover,
  putMember,
} from '../../projects/routes';
import { administrators, approvers, members, PROJECT, type ProjectVisit } from '../audiences';
import type { Texts } from '../forms';
import { page } from '../page';
import { OFFICE } from '../visit';

async function findMember({ listAll, project, params }: ProjectVisit) {
  const people = await listAll(getMembers, project.id);
  const member = people.find(({ userId }) => userId === params.userId);
  if (!member) throw notFound(NO_MEMBER);
  return member;
}

const aRole = (role = '') => `${role === 'viewer' ? 'a' : 'an'} ${role}`;

/**
 * Changes only a role that the form showed: `seenRole`, of `seenEmail`. Of any other it asks first,
 * and sending the form again is the answer.
 */
async function saveMember({ call, project, home }: ProjectVisit, typed: Texts) {
  const baseRole = (typed.seenEmail === typed.email && typed.seenRole) || null;
  try {
    const { displayName, role } = await call(putMember, project.id, {
      body: { ...typed, baseRole },
    });
    return {
      to: `${home}/members`,
      notice: `${displayName} is now ${aRole(role)} in this project.`,
    };
  } catch (error) {
    const held = error instanceof ApiError && (error.details.current as Member | null | undefined);
    if (!held) throw error;
    typed.seenEmail = typed.email;
    typed.seenRole = held.role;
    typed.question = `${held.displayName} is already ${aRole(held.role)} here. Make them ${aRole(typed.role)} instead?`;
    return undefined;
  }
}

export const memberList = page({
  path: `${PROJECT}/members`,
  audience: members,
  view: 'members',
  load: async ({ services, call, project, query }) => ({
    list: await call(getMembers, project.id, { query }),
    deeds: await readTeamDeeds({ db: services.db, projectId: project.id }),
  }),
  submit: saveMember,
});

export const changeRole = page({
  path: `${PROJECT}/members/:userId`,
  audience: approvers,
  view: 'member',
  async load(visit, typed) {
    const member = await findMember(visit);
    const { email, role } = member;
    return { member, values: typed ?? { email, role, seenEmail: email, seenRole: role } };
  },
  submit: saveMember,
});

export const correctName = page({
  path: `${PROJECT}/members/:userId/name`,
  audience: approvers,
  view: 'memberName',
  async load(visit, typed) {
    const member = await findMember(visit);
    return { member, values: typed ?? { displayName: member.displayName } };
  },
  async submit({ call, project: { id }, params: { userId }, home }, body) {
    const { displayName } = await call(patchMember, id, { params: { id, userId }, body });
    return { to: `${home}/members`, notice: `The name is now ${displayName}.` };
  },
});

export const removeMember = page({
  path: `${PROJECT}/members/:userId/remove`,
  audience: approvers,
  view: 'confirm',
  async load(visit) {
    const { displayName, email } = await findMember(visit);
    const confirm = {
      question: `Remove ${displayName}?`,
      consequence: `${email} loses this project at once, here and on the phone. Their work stays, but changes that their phone has not yet sent will be refused.`,
      button: 'Remove member',
      from: 'members',
    };
    return { confirm, back: `${visit.home}/members` };
  },
  async submit({ call, project, params: { userId }, user, home }) {
    await call(deleteMember, project.id, { params: { id: project.id, userId } });
    return userId === user.id
      ? { to: OFFICE, notice: `You have left ${project.name}.` }
      : { to: `${home}/members`, notice: 'The member is removed.' };
  },
});

export const everyProject = page({
  path: '/approvers',
  audience: administrators,
  view: 'approvers',
  load: async ({ call, query }) => ({ list: await call(getAllApprovers, undefined, { query }) }),
});

export const appointApprover = page({
  path: '/approvers/:id',
  audience: administrators,
  view: 'appointApprover',
  load: async ({ params }) => ({
    chosen: await readApprovers(parse(idParams, params, notFound).id),
  }),
  async submit({ call, params }, body) {
    const { displayName } = await call(postApprover, params.id, { body });
    return { to: `${OFFICE}/approvers`, notice: `${displayName} is now an approver.` };
  },
});
