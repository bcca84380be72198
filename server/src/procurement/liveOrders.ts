import { packageKind } from '@quoin/contract/records';
import { Op } from 'sequelize';
import { runSql } from '../db/sql';
import { refused, refusedField } from '../http/errors';
import { logChange } from '../log/notes';
import { Award, Quotation } from './models';
import { findAwards } from './packages';
import type { Scope, WriteScope } from './scope';

// An order is live until it is closed or voided. The budget tells an award of its live order.

export type Ordered = Pick<Award, 'liveOrder' | 'supplierName'>;

export const nameOrder = ({ liveOrder, supplierName }: Ordered) =>
  `purchase order ${liveOrder?.number}, to ${supplierName}`;

export async function setLiveOrder(
  scope: WriteScope,
  quotationId: string,
  liveOrder: Award['liveOrder'],
) {
  const { projectId, transaction } = scope;
  const [, awards] = await Award.update(
    { liveOrder },
    { where: { projectId, quotationId, reopenedAt: null }, returning: true, transaction },
  );
  for (const { packageId } of awards) logChange(scope, packageKind, [packageId]);
}

export async function refuseUnderLiveOrder(scope: Scope, subject: string, quotationId: string[]) {
  const { projectId } = scope;
  const [award] = await findAwards(scope, {
    projectId,
    quotationId,
    liveOrder: { [Op.not]: null },
  });
  if (award) throw refused(`${subject} is on ${nameOrder(award)}. Close or void that order first.`);
}

/** Those of these bill rows that a live order covers, by their ids. */
export async function findOrderedRows(scope: Scope, rowIds: string[]) {
  const rows = await runSql<Ordered & { id: string }>(
    scope,
    `SELECT row_id AS id, live_order AS "liveOrder", supplier_name AS "supplierName"
     FROM awards JOIN packages ON packages.id = package_id JOIN quotation_lines line USING (quotation_id)
     LEFT JOIN alternate_lines USING (package_id, row_id)
     WHERE awards.project_id = $1 AND live_order IS NOT NULL AND row_id = ANY($2)
       AND line.status IS DISTINCT FROM 'excluded'
       AND (alternate IS NULL OR taken_alternates::jsonb @> to_jsonb(alternate))`,
    [scope.projectId, rowIds],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** The award that an order for this quotation would be made under. */
export async function requireOrderableAward(scope: Scope, id: string) {
  const { projectId, transaction } = scope;
  const where = { id, projectId, withdrawn: false };
  const quotation = await Quotation.findOne({ where, raw: true, transaction });
  if (!quotation) throw refusedField('quotationId', `This project has no quotation ${id}.`);

  const subject = `The quotation from ${quotation.supplierName}`;
  const [award] = await findAwards(scope, { projectId, quotationId: id, reopenedAt: null });
  if (!award) {
    throw refusedField('quotationId', `${subject} has not been accepted, so it cannot be ordered.`);
  }
  await refuseUnderLiveOrder(scope, subject, [id]);
  return award;
}
