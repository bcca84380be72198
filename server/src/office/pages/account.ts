import { patchMe } from '../../projects/routes';
import { everyone } from '../audiences';
import { OfficeSession } from '../models';
import { page } from '../page';
import { OFFICE } from '../visit';

export const account = page({
  path: '/account',
  audience: everyone,
  view: 'account',
  load: async ({ user }) => ({
    browsers: await OfficeSession.count({ where: { userId: user.id } }),
  }),
  async submit({ user: { id: userId }, sessionHash: hash }, { intent }) {
    await OfficeSession.destroy({ where: intent === 'everywhere' ? { userId } : { hash } });
    return { to: OFFICE, signsOut: true };
  },
});

export const ownName = page({
  path: '/account/name',
  audience: everyone,
  view: 'ownName',
  load: ({ user: { displayName } }, typed) => ({ values: typed ?? { displayName } }),
  async submit({ call }, body) {
    await call(patchMe, undefined, { body });
    return { to: `${OFFICE}/account`, notice: 'Your name is saved.' };
  },
});
