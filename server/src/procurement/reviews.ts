import { DECIDED_STATUS, type Decision, type Review } from '@quoin/contract/decisions';
import { literal } from 'sequelize';
import { User } from '../auth/models';
import type { BoqRow } from './models';
import type { Scope, WriteScope } from './scope';

type Reviewed = Pick<BoqRow, 'reason' | 'reviewedBy' | 'reviewedAt'>;

export const NO_REVIEW: Reviewed = { reason: null, reviewedBy: null, reviewedAt: null };

export const NEXT_VERSION = literal('version + 1');

/** The columns that a decision sets on a row or a quotation. */
export function reviewOf(
  { userId }: WriteScope,
  { decision, reason }: Omit<Decision, 'baseVersion'>,
) {
  return {
    status: DECIDED_STATUS[decision],
    reason: reason || null,
    reviewedBy: userId,
    reviewedAt: new Date(),
  };
}

/** Looks up the reviewers of all these records at once, and gives a function that presents each. */
export async function reviewPresenter({ transaction }: Scope, records: Reviewed[]) {
  const id = [...new Set(records.flatMap(({ reviewedBy }) => reviewedBy ?? []))];
  const users = id.length > 0 ? await User.findAll({ where: { id }, raw: true, transaction }) : [];
  const names = new Map(users.map((user) => [user.id, user.displayName]));
  return ({ reason, reviewedBy, reviewedAt }: Reviewed): Review => ({
    reason,
    reviewedBy,
    reviewedByName: (reviewedBy && names.get(reviewedBy)) ?? null,
    reviewedAt: reviewedAt?.toISOString() ?? null,
  });
}
