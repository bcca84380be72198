import { randomUUID } from 'node:crypto';
import { MAX_PACKAGE_QUOTATIONS } from '@quoin/contract/packages';
import { runSql } from '../db/sql';
import { refused, refusedField } from '../http/errors';
import { logDeed } from '../log/notes';
import { storeAlternateLines, type AlternateLine } from './alternates';
import { findBillNamed } from './billChanges';
import { Package, Quotation, QuotationLine } from './models';
import { isSameName } from './names';
import { findPackageNamed, findQuotations } from './packages';
import { revisePackage } from './packageVersions';
import type { Scope, WriteScope } from './scope';

export interface Offer extends Pick<Quotation, 'supplierName' | 'adjustments'> {
  /** Left out, a revised quotation keeps those that it had. */
  terms?: Pick<Quotation, 'validUntil' | 'leadTime' | 'qualifications'>;
  /** JSON: each line as it is stored, with its `rowId`. */
  lines: string;
}

/** Finds the package and the quotations that these offers would revise. It stores nothing. */
export async function planQuotations<Planned extends Offer>(
  scope: Scope,
  packageName: string,
  offers: Planned[],
) {
  const held = await findPackageNamed(scope, packageName);
  if (held?.status === 'awarded') {
    const message = `${held.name} is already awarded. Reopen it to add or revise a quotation.`;
    throw refusedField('packageName', message);
  }

  const received = await findQuotations(scope, held ? [held] : []);
  const quotations = offers.map((offer) => {
    const isOwn = ({ supplierName }: { supplierName: string }) =>
      isSameName(supplierName, offer.supplierName);
    if (offers.find(isOwn) !== offer) {
      throw refused(`Two suppliers are named ${offer.supplierName}. Give each a name of its own.`);
    }
    const earlier = received.find(isOwn);
    if (earlier?.status === 'rejected') {
      const message = `The quotation from ${earlier.supplierName} is rejected. Reopen the package to revise it.`;
      throw refusedField('supplierName', message);
    }
    return { ...offer, earlier };
  });
  const added = quotations.filter(({ earlier }) => !earlier);
  if (added.length > 0 && received.length + added.length > MAX_PACKAGE_QUOTATIONS) {
    throw refused(`A package can have at most ${MAX_PACKAGE_QUOTATIONS} quotations.`);
  }
  return { held, name: held?.name ?? packageName, quotations };
}

type QuotationPlan = Awaited<ReturnType<typeof planQuotations<Offer>>>;
type PlannedQuotation = QuotationPlan['quotations'][number];

const MOST_SUPPLIERS_NAMED = 3;

const listSuppliers = (quotations: PlannedQuotation[]) =>
  new Intl.ListFormat('en-GB').format(quotations.map(({ supplierName }) => supplierName));

function describeArrival(quotations: PlannedQuotation[]) {
  const suppliers = listSuppliers(quotations);
  if (quotations.length > 1) return `New prices came from ${suppliers}.`;
  return `${suppliers} ${quotations[0]?.earlier ? 'revised its' : 'sent a new'} quotation.`;
}

async function storeQuotation(scope: WriteScope, packageId: string, planned: PlannedQuotation) {
  const { projectId, transaction } = scope;
  const { earlier, adjustments, terms, lines } = planned;
  const { id, supplierName } = earlier ?? { ...planned, id: randomUUID() };
  await Quotation.upsert(
    {
      ...{ id, projectId, packageId, supplierName, adjustments, ...terms },
      receivedAt: new Date(),
      status: 'received',
      withdrawn: false,
    },
    { transaction },
  );
  await QuotationLine.destroy({ where: { quotationId: id }, transaction });
  await runSql(
    scope,
    `INSERT INTO quotation_lines (quotation_id, row_id, status, rate, amount, quantity, amount_differs)
     SELECT $1, * FROM json_to_recordset($2) AS ("rowId" uuid, status text, rate numeric,
       amount numeric, quantity numeric, "amountDiffers" boolean)`,
    [id, lines],
  );
}

/** One that is named after a bill made from an estimate is the tender of that whole bill. */
async function startPackage(scope: WriteScope, name: string) {
  const { projectId, transaction } = scope;
  const bill = await findBillNamed(scope, name);
  const billId = bill?.estimateId ? bill.id : null;
  return Package.create(
    { projectId, name, billId, version: 0, lastChange: '', status: 'open' },
    { transaction },
  );
}

/** Where all the bills that a package prices have one and the same cost code. */
async function takeBillsCostCode(scope: WriteScope, packageId: string) {
  await runSql(
    scope,
    `UPDATE packages SET cost_code = codes[1] FROM (
       SELECT array_agg(DISTINCT cost_code) AS codes
       FROM quotations JOIN quotation_lines ON quotation_id = quotations.id
       JOIN boq_rows ON boq_rows.id = row_id JOIN bills ON bills.id = bill_id WHERE package_id = $1
     ) priced WHERE id = $1 AND cardinality(codes) = 1`,
    [packageId],
  );
}

/** Gives the package. */
export async function storeQuotations(
  scope: WriteScope,
  { held, name, quotations }: QuotationPlan,
  alternateLines: AlternateLine[],
) {
  const { id } = held ?? (await startPackage(scope, name));
  for (const planned of quotations) await storeQuotation(scope, id, planned);
  await storeAlternateLines(scope, id, alternateLines);
  if (!held) await takeBillsCostCode(scope, id);
  const from =
    quotations.length > MOST_SUPPLIERS_NAMED
      ? `${quotations.length} suppliers`
      : listSuppliers(quotations);
  const isRevised = quotations.every(({ earlier }) => earlier);
  logDeed(scope, `entered ${isRevised ? 'revised ' : ''}prices for ${name} from ${from}`);
  return revisePackage(scope, id, { sentence: describeArrival(quotations) });
}
