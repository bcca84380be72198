import type { Calculation } from './calculations';
import { matchesSearch } from './matchesSearch';
import { hasRole, type Role } from './projects';
import { isToCheck } from './signOffs';

/** The ways to narrow a list of calculations for one reader, leaving out any that finds nothing. */
export function filtersOf<One extends Calculation>(
  all: readonly One[],
  reader: { id: string; role: Role },
) {
  const inUse = all.filter(({ archived }) => !archived);
  const saved = inUse.filter(({ status }) => status !== 'pending');
  const found = {
    Failing: inUse.filter(({ status }) => status === 'failing'),
    'Out of date': inUse.filter(({ outOfDate }) => outOfDate),
    'To check': saved.filter((one) => hasRole(reader.role, 'editor') && isToCheck(one, reader.id)),
    Returned: saved.filter(({ signOff }) => signOff?.state === 'returned'),
    Archived: all.filter(({ archived }) => archived),
  };
  return Object.entries(found).flatMap(([label, each]) =>
    each.length > 0 ? { label, found: each } : [],
  );
}

export const isFoundBy = (search: string) => (one: Calculation) =>
  matchesSearch(`${one.title} ${one.typeName} ${one.member}`, search);
