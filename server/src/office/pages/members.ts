import { notFound } from '../../http/errors';
import { deleteMember, getMembers, putMember } from '../../projects/routes';
import { approvers, members, PROJECT, type ProjectVisit } from '../audiences';
import { page } from '../page';
import { OFFICE } from '../visit';

async function findMember({ listAll, project, params }: ProjectVisit) {
  const people = await listAll(getMembers, project.id);
  const member = people.find(({ userId }) => userId === params.userId);
  if (!member) throw notFound('That person is not a member of this project.');
  return member;
}

async function saveMember({ call, project, home }: ProjectVisit, body: object) {
  const { displayName, role } = await call(putMember, project.id, { body });
  const notice = `${displayName} is now ${role === 'viewer' ? 'a' : 'an'} ${role} in this project.`;
  return { to: `${home}/members`, notice };
}

export const memberList = page({
  path: `${PROJECT}/members`,
  audience: members,
  view: 'members',
  load: async ({ call, project, query }) => ({
    list: await call(getMembers, project.id, { query }),
  }),
  submit: saveMember,
});

export const changeRole = page({
  path: `${PROJECT}/members/:userId`,
  audience: approvers,
  view: 'member',
  async load(visit, typed) {
    const member = await findMember(visit);
    return { member, values: typed ?? { role: member.role } };
  },
  submit: async (visit, { role }) =>
    saveMember(visit, { email: (await findMember(visit)).email, role }),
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
