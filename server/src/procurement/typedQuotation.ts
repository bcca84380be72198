import type { NewQuotation } from '@quoin/contract/quotations';
import Big from 'big.js';
import { refusedField, refusedFields } from '../http/errors';
import type { AlternateLine } from './alternates';
import { signProblem, toAdjustment, toQuoted, type Quoted } from './levelling/prices';
import { BoqRow } from './models';
import { isSameName } from './names';
import { readPackageRows } from './packageRows';
import { findPackageNamed } from './packages';
import { planQuotations, storeQuotations } from './quotations';
import type { Scope, WriteScope } from './scope';

type Line = NewQuotation['lines'][number];

function statusProblem({ boqRef, status = 'priced', rate = '0', amount = '0' }: Line) {
  if (status === 'priced' || (Big(rate).eq(0) && Big(amount).eq(0))) return undefined;
  return `The line ${boqRef} is ${status}, so it can have no price.`;
}

/** A ref names a bill's row, or one of the package's own alternates. */
async function findRowsByRef(scope: Scope, { packageName, lines }: NewQuotation) {
  const { projectId, transaction } = scope;
  const rows = await BoqRow.findAll({
    attributes: ['id', 'ref', 'quantity', 'rate'],
    where: { projectId, removed: false, ref: lines.map(({ boqRef }) => boqRef) },
    raw: true,
    transaction,
  });
  const held = rows.length < lines.length && (await findPackageNamed(scope, packageName));
  const own = held ? await readPackageRows(scope, held.id) : [];
  return new Map([...own, ...rows].map((row) => [row.ref, row]));
}

async function readLines(scope: Scope, quotation: NewQuotation) {
  const rowsByRef = await findRowsByRef(scope, quotation);
  const seen = new Set<string>();
  const lines: (Quoted & { rowId: string })[] = [];
  const alternateLines: AlternateLine[] = [];
  const faults: [field: string, message: string][] = [];

  quotation.lines.forEach((line, index) => {
    const { boqRef, alternate } = line;
    const row = rowsByRef.get(boqRef);
    if (!row) {
      faults.push([`lines.${index}.boqRef`, `No bill in this project has the ref ${boqRef}.`]);
    } else if (seen.has(boqRef)) {
      faults.push([`lines.${index}.boqRef`, `The ref ${boqRef} is listed twice.`]);
    } else {
      const quoted = toQuoted(line, row.quantity ?? '1');
      const problem = statusProblem(line) ?? (quoted && signProblem(row, quoted));
      if (problem) faults.push([`lines.${index}.rate`, problem]);
      if (quoted) lines.push({ ...quoted, rowId: row.id });
      if (alternate) alternateLines.push({ rowId: row.id, alternate });
    }
    seen.add(boqRef);
  });

  if (faults.length > 0) throw refusedFields(faults);
  if (lines.every(({ status }) => status === 'excluded')) {
    throw refusedField('lines', 'A quotation must price at least one line.');
  }
  return { lines: JSON.stringify(lines), alternateLines };
}

export async function receiveQuotation(scope: WriteScope, quotation: NewQuotation) {
  const { packageName, supplierName, adjustments = [] } = quotation;
  const { lines, alternateLines } = await readLines(scope, quotation);
  const terms = {
    validUntil: quotation.validUntil ?? null,
    leadTime: quotation.leadTime || null,
    qualifications: quotation.qualifications || null,
  };
  const offer = { supplierName, adjustments: adjustments.map(toAdjustment), terms, lines };
  const plan = await planQuotations(scope, packageName, [offer]);
  const { quotations } = await storeQuotations(scope, plan, alternateLines);
  return quotations.find((stored) => isSameName(stored.supplierName, supplierName))!;
}
