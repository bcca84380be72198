import { boqRowKind, boqSummaryKind } from '@quoin/contract/records';
import { runSql } from '../db/sql';
import { refused, refusedField } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import { refIssuer } from './billRevision';
import { readBill } from './bills';
import { recordCorrection } from './corrections';
import { Bill, BoqRow } from './models';
import { isSameName } from './names';
import { findPackagesPricing } from './packageRows';
import { NEXT_VERSION } from './reviews';
import type { Scope, WriteScope } from './scope';

const findBill = ({ transaction }: Scope, id: string) =>
  Bill.findByPk(id, { raw: true, rejectOnEmpty: true, transaction });

export async function findBillNamed({ projectId, transaction }: Scope, name: string) {
  const where = { projectId, withdrawn: false };
  const bills = await Bill.findAll({ where, raw: true, transaction });
  return bills.find((bill) => isSameName(bill.name, name));
}

export async function renameBill(scope: WriteScope, id: string, name: string) {
  const bill = await findBill(scope, id);
  const namesake = await findBillNamed(scope, name);
  if (namesake && namesake.id !== id) {
    throw refusedField('name', `Another bill is already named ${namesake.name}.`);
  }
  if (name !== bill.name) {
    await Bill.update({ name }, { where: { id }, transaction: scope.transaction });
    logChange(scope, boqSummaryKind);
    logDeed(scope, `renamed the bill ${bill.name} to ${name}`);
  }
  return readBill(scope, id);
}

/** Gives the ids of its rows. */
async function requireUnused(scope: WriteScope, { id, name }: Bill) {
  const rows = await BoqRow.findAll({
    attributes: ['id', 'ref', 'status'],
    where: { billId: id, removed: false },
    order: ['position'],
    raw: true,
    transaction: scope.transaction,
  });
  const decided = rows.find(({ status }) => status !== 'imported');
  if (decided) {
    throw refused(
      `${name} cannot be withdrawn, because row ${decided.ref} is ${decided.status}. ` +
        'Reopen its decided rows first.',
    );
  }
  const rowIds = rows.map((row) => row.id);
  const [pricing] = await findPackagesPricing(scope, rowIds, id);
  if (pricing) {
    throw refused(
      `${name} cannot be withdrawn, because the package ${pricing.name} prices its rows. ` +
        'Withdraw that package first.',
    );
  }
  return rowIds;
}

async function setWithdrawn(
  scope: WriteScope,
  { id, name }: Bill,
  withdrawn: boolean,
  rowIds: string[],
) {
  await runSql(
    scope,
    'UPDATE bills SET withdrawn = $2, withdrawn_rows = $3, version = version + 1 WHERE id = $1',
    [id, withdrawn, withdrawn ? rowIds : null],
  );
  logChange(scope, boqSummaryKind);
  logChange(scope, boqRowKind, rowIds);
  const action = withdrawn ? 'withdrawn' : 'restored';
  await recordCorrection(scope, { recordId: id, action, subject: `The bill ${name}` });
}

export async function withdrawBill(scope: WriteScope, id: string) {
  const bill = await findBill(scope, id);
  if (!bill.withdrawn) {
    const rowIds = await requireUnused(scope, bill);
    await BoqRow.update(
      { removed: true, version: NEXT_VERSION },
      { where: { billId: id }, transaction: scope.transaction },
    );
    await setWithdrawn(scope, bill, true, rowIds);
  }
  return readBill(scope, id);
}

/** A row whose ref another bill has taken meanwhile gets the next free one. Gives their ids. */
async function restoreRows(scope: WriteScope, billId: string) {
  const { projectId, transaction } = scope;
  const rows = await runSql<Pick<BoqRow, 'id' | 'ref'>>(
    scope,
    `SELECT id, ref FROM boq_rows
     WHERE id IN (SELECT unnest(withdrawn_rows) FROM bills WHERE id = $1) ORDER BY position`,
    [billId],
  );
  const where = { projectId, removed: false };
  const others = await BoqRow.findAll({ attributes: ['ref'], where, raw: true, transaction });
  const issueRef = refIssuer(new Set(others.map(({ ref }) => ref)));
  const rowIds = rows.map(({ id }) => id);
  await runSql(
    scope,
    `UPDATE boq_rows SET removed = false, version = version + 1, ref = issued
     FROM unnest($1::uuid[], $2::text[]) AS restored (key, issued) WHERE id = key`,
    [rowIds, rows.map(({ ref }) => issueRef(ref))],
  );
  return rowIds;
}

export async function restoreBill(scope: WriteScope, id: string) {
  const bill = await findBill(scope, id);
  if (bill.withdrawn) {
    if (await findBillNamed(scope, bill.name)) {
      throw refused(`Another bill is now named ${bill.name}. Rename or withdraw that one first.`);
    }
    const rowIds = await restoreRows(scope, id);
    if (rowIds.length === 0) {
      throw refused(
        `${bill.name} was withdrawn before bills could be restored. Import its file again.`,
      );
    }
    await setWithdrawn(scope, bill, false, rowIds);
  }
  return readBill(scope, id);
}
