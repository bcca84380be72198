import { patchMe } from '../../projects/routes';
import { everyone } from '../audiences';
import { OfficeSession } from '../models';
import { page } from '../page';
import { clearCookie } from '../sessions';
import { OFFICE } from '../visit';

export const account = page({
  path: '/account',
  audience: everyone,
  view: 'account',
  load: async ({ user }) => ({
    browsers: await OfficeSession.count({ where: { userId: user.id } }),
  }),
  async submit({ services, session: { hash, userId }, response }, { intent }) {
    await OfficeSession.destroy({ where: intent === 'everywhere' ? { userId } : { hash } });
    clearCookie(services.settings, response);
    return { to: OFFICE };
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
