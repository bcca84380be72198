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
