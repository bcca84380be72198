import { packageKind } from '@quoin/contract/records';
import { runSql } from '../db/sql';
import { logChange } from '../log/notes';
import { Package } from './models';
import { NEXT_VERSION } from './reviews';
import type { Scope, WriteScope } from './scope';

export function findPackagesPricing(scope: Scope, rowIds: string[]) {
  return runSql<Pick<Package, 'id' | 'name' | 'status'>>(
    scope,
    `SELECT id, name, status FROM packages WHERE id IN (
       SELECT package_id FROM quotations JOIN quotation_lines ON quotation_id = id
       WHERE NOT withdrawn AND row_id = ANY($1)
     ) ORDER BY name`,
    [rowIds],
  );
}

/** `lastChange` is what an approver is told whose decision was made on the version before. */
export async function raiseVersions(
  scope: WriteScope,
  packages: { id: string }[],
  lastChange: string,
  status?: Package['status'],
) {
  const ids = packages.map(({ id }) => id);
  await Package.update(
    { version: NEXT_VERSION, lastChange, ...(status && { status }) },
    { where: { id: ids }, transaction: scope.transaction },
  );
  logChange(scope, packageKind, ids);
}
