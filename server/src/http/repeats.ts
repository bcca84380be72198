import type { Services } from '../services';
import type { Access, Applicant } from './access';
import { ApiError } from './errors';
import { isStored } from './idempotency';

/**
 * Admits a caller, or one who has been demoted since a write whose reply was lost. That one must
 * then pass `requireRepeat`, once the request has been read.
 */
export async function admitOrRepeat(
  services: Services,
  access: Access,
  applicant: Applicant,
  key: string | undefined,
) {
  try {
    return { caller: await access.admit(services, applicant) };
  } catch (refusal) {
    const userId = applicant.user?.id;
    const isRoleTooLow = refusal instanceof ApiError && refusal.status === 403;
    if (!isRoleTooLow || !userId || !key) throw refusal;

    const requireRepeat = async (content?: object) => {
      if (!(await isStored(services.db, { userId, key, content }))) throw refusal;
    };
    await requireRepeat();
    const caller = await access.admit(services, { ...applicant, isRepeat: true });
    return { caller, requireRepeat };
  }
}
