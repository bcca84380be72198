import { groupBySection, type BillFromEstimate, type Estimate } from '@quoin/contract/estimates';
import { spellCostCode } from '../budget/costCodes';
import { requireAsPreviewed, toPreview } from '../http/confirmation';
import { refusedField } from '../http/errors';
import { logDeed } from '../log/notes';
import { sumAmounts } from '../money';
import { storeBill } from '../procurement/billImport';
import { effectOfBill, planBill, reportBill } from '../procurement/billPlan';
import { Bill } from '../procurement/models';
import { isSameName } from '../procurement/names';
import type { Scope, WriteScope } from '../procurement/scope';
import { toBillRow } from './billRows';
import { findVersionToBuild, withLines } from './estimates';
import { sumLines } from './totals';

/** Each keeps its number in the whole estimate, so that two bills of one estimate share no ref. */
function chooseGroups(estimate: Estimate, sectionIds: BillFromEstimate['sectionIds']) {
  const groups = groupBySection(estimate).map(({ section, lines }) => ({
    ...{ section, lines, id: section?.id ?? null },
    number: section ? estimate.sections.indexOf(section) + 1 : 0,
  }));
  const stray = sectionIds?.find((id) => id && !groups.some((group) => group.id === id));
  if (stray) throw refusedField('sectionIds', `This version has no section ${stray}.`);
  return groups.filter(({ id, lines }) => lines.length > 0 && (sectionIds?.includes(id) ?? true));
}

export async function planBillFromEstimate(scope: Scope, request: BillFromEstimate) {
  const version = await findVersionToBuild(scope, request.estimateId, request.version);
  const groups = chooseGroups(await withLines(scope, version), request.sectionIds);
  const rows = groups.flatMap(({ section, lines, number }) =>
    lines
      .filter(({ kind }) => kind !== 'provisional')
      .map((line, index) =>
        toBillRow(line, `${number}.${String(index + 1).padStart(2, '0')}`, section?.name ?? null),
      ),
  );
  if (rows.length === 0) {
    throw refusedField(
      'sectionIds',
      'That leaves no line to price. Provisional sums are not tendered.',
    );
  }

  const first = groups[0]?.section;
  const name = request.name ?? (groups.length === 1 && first ? first.name : version.name);
  const plan = await planBill(scope, name, rows, request.keepRates);
  const costCode = first?.costCode ?? '';
  const isOneCode = groups.every(({ section }) => isSameName(section?.costCode ?? '', costCode));
  const provisional = groups.flatMap(({ lines }) =>
    lines.filter(({ kind }) => kind === 'provisional'),
  );
  const report = {
    ...reportBill(plan),
    rowCount: rows.length,
    total: sumAmounts(rows.map(({ amount }) => amount ?? 0)),
    provisionalTotal: sumLines(provisional),
  };
  return {
    ...{ version, plan, costCode: isOneCode ? costCode : '' },
    preview: toPreview(report, effectOfBill(plan)),
  };
}

export async function makeBill(scope: WriteScope, request: BillFromEstimate) {
  const { version, plan, preview, costCode: code } = await planBillFromEstimate(scope, request);
  requireAsPreviewed(
    request.confirm,
    () => preview,
    'The bills or the estimate have changed since the preview. Check it again.',
  );
  const { billId } = await storeBill(scope, plan);
  const costCode = code ? await spellCostCode(scope, code) : null;
  await Bill.update(
    { costCode, estimateId: request.estimateId },
    { where: { id: billId }, transaction: scope.transaction },
  );
  const made = `${plan.replaces ? 'a new issue of ' : ''}the bill ${plan.bill.name}`;
  logDeed(scope, `made ${made} from version ${version.number} of ${version.name}`);
  return { ...preview, billId };
}
