import { subDays } from 'date-fns';
import { Op } from 'sequelize';
import type { Feature } from '../feature';
import { forgetLapsedLimits } from '../http/rateLimit';
import { appSignIn } from './appSignIn';
import { Grant, initModels, RefreshToken, Session, SignInCode } from './models';
import * as routes from './routes';
import { SESSION_IDLE_DAYS } from './sessions';

export const auth: Feature = {
  initModels,
  routes: Object.values(routes),
  pages: appSignIn,
  async upkeep({ db }) {
    const now = new Date();
    const expired = { where: { expiresAt: { [Op.lt]: now } } };
    await SignInCode.destroy(expired);
    await Grant.destroy(expired);
    await Session.destroy(expired);
    // A token can wait one idle period to be used, and stay good for a second one.
    const oldestLive = subDays(now, 2 * SESSION_IDLE_DAYS);
    await RefreshToken.destroy({ where: { createdAt: { [Op.lt]: oldestLive } } });
    await forgetLapsedLimits(db);
  },
};
