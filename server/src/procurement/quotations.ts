import { randomUUID } from 'node:crypto';
import type { NewQuotation } from '@quoin/contract/quotations';
import { packageKind } from '@quoin/contract/records';
import Big from 'big.js';
import { notFound, refused, refusedField, refusedFields } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import { toPlainDecimal } from '../money';
import { BoqRow, Package, Quotation, QuotationLine } from './models';
import { isSameName } from './names';
import { findQuotations, NOT_WITHDRAWN, readPackage } from './packages';
import type { Scope, WriteScope } from './scope';
import { keepStanding } from './standings';

interface Offer {
  supplierName: string;
  /** By row id. */
  rates: Map<string, string>;
}

/** Finds the package and the quotations that these offers would revise. It stores nothing. */
export async function planQuotations<Planned extends Offer>(
  scope: Scope,
  packageName: string,
  offers: Planned[],
) {
  const { projectId, transaction } = scope;
  const where = { projectId, ...NOT_WITHDRAWN };
  const packages = await Package.findAll({ where, raw: true, transaction });
  const held = packages.find(({ name }) => isSameName(name, packageName));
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
    return { ...offer, id: earlier?.id ?? randomUUID(), revises: Boolean(earlier) };
  });
  return { held, name: held?.name ?? packageName, quotations };
}

type QuotationPlan = Awaited<ReturnType<typeof planQuotations<Offer>>>;

function describeArrival([first, ...others]: QuotationPlan['quotations']) {
  if (!first || others.length > 0) return `New prices came from ${others.length + 1} suppliers.`;
  return `${first.supplierName} ${first.revises ? 'revised its' : 'sent a new'} quotation.`;
}

async function storeAndLevel(scope: WriteScope, { held, name, quotations }: QuotationPlan) {
  const { db, projectId, transaction } = scope;
  const { id: packageId, version } = held ?? { id: randomUUID(), version: 0 };
  const lastChange = describeArrival(quotations);
  await Package.upsert(
    { id: packageId, projectId, name, version: version + 1, lastChange, status: 'open' },
    { transaction },
  );
  await Quotation.bulkCreate(
    quotations.map(({ id, supplierName }) => ({
      id,
      projectId,
      packageId,
      supplierName,
      receivedAt: new Date(),
      status: 'received' as const,
      withdrawn: false,
    })),
    { updateOnDuplicate: ['receivedAt'], transaction },
  );
  const quotationId = quotations.map(({ id }) => id);
  await QuotationLine.destroy({ where: { quotationId }, transaction });
  await db.query(
    `INSERT INTO quotation_lines (quotation_id, row_id, rate)
     SELECT * FROM unnest($1::uuid[], $2::uuid[], $3::numeric[])`,
    {
      bind: [
        quotations.flatMap(({ id, rates }) => Array<string>(rates.size).fill(id)),
        quotations.flatMap(({ rates }) => [...rates.keys()]),
        quotations.flatMap(({ rates }) => [...rates.values()].map(toPlainDecimal)),
      ],
      transaction,
    },
  );
  const suppliers = quotations.map(({ supplierName }) => supplierName);
  logDeed(
    scope,
    `entered prices for ${name} from ${new Intl.ListFormat('en-GB').format(suppliers)}`,
  );
  logChange(scope, packageKind, [packageId]);

  const levelled = await readPackage(scope, packageId);
  await keepStanding(scope, levelled);
  return levelled;
}

/** Gives the package's id. */
export async function storeQuotations(scope: WriteScope, plan: QuotationPlan) {
  return (await storeAndLevel(scope, plan)).id;
}

/** A stray minus would make its supplier the cheapest. */
export function signProblem(row: Pick<BoqRow, 'ref' | 'rate'>, rate: string) {
  if (Big(rate).gte(0) || Big(row.rate ?? 0).lte(0)) return undefined;
  return `The rate for ${row.ref} is below 0, but the bill’s row is not a credit.`;
}

async function ratesByRow({ projectId, transaction }: Scope, lines: NewQuotation['lines']) {
  const rows = await BoqRow.findAll({
    attributes: ['id', 'ref', 'rate'],
    where: { projectId, removed: false, ref: lines.map(({ boqRef }) => boqRef) },
    raw: true,
    transaction,
  });
  const rowsByRef = new Map(rows.map((row) => [row.ref, row]));
  const seen = new Set<string>();
  const rates = new Map<string, string>();
  const faults: [field: string, message: string][] = [];

  lines.forEach(({ boqRef, rate }, index) => {
    const row = rowsByRef.get(boqRef);
    if (!row) {
      faults.push([`lines.${index}.boqRef`, `No bill in this project has the ref ${boqRef}.`]);
    } else if (seen.has(boqRef)) {
      faults.push([`lines.${index}.boqRef`, `The ref ${boqRef} is listed twice.`]);
    } else if (rate) {
      const problem = signProblem(row, rate);
      if (problem) faults.push([`lines.${index}.rate`, problem]);
      else rates.set(row.id, rate);
    }
    seen.add(boqRef);
  });

  if (faults.length > 0) throw refusedFields(faults);
  if (rates.size === 0) throw refusedField('lines', 'A quotation must price at least one line.');
  return rates;
}

export async function receiveQuotation(
  scope: WriteScope,
  { packageName, supplierName, lines }: NewQuotation,
) {
  const offer = { supplierName, rates: await ratesByRow(scope, lines) };
  const plan = await planQuotations(scope, packageName, [offer]);
  const { quotations } = await storeAndLevel(scope, plan);
  const stored = quotations.find((quotation) => isSameName(quotation.supplierName, supplierName));
  if (!stored) throw notFound();
  return stored;
}
