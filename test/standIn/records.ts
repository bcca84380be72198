import { randomUUID } from 'node:crypto';
import type { User } from '@quoin/contract/accounts';
import type { Attachment } from '@quoin/contract/attachments';
import type { BoqRow } from '@quoin/contract/boq';
import { governingCheck } from '@quoin/contract/calcChecks';
import { inputValues } from '@quoin/contract/calcInputs';
import { summariseCheck, type CalcRevision } from '@quoin/contract/calculations';
import type { Change } from '@quoin/contract/changes';
import type { CostItem } from '@quoin/contract/costs';
import type { Estimate } from '@quoin/contract/estimates';
import type { Role } from '@quoin/contract/projects';
import type { Package } from '@quoin/contract/packages';
import { forecastOf } from '@quoin/server/budget/forecast';
import { presentRevision } from '@quoin/server/calculations/revisions';
import { calculate, type Calculated } from '@quoin/engine/calculate';
import { resolveInputs } from '@quoin/engine/evaluate';
import { calcType } from '@quoin/engine/library';
import { lineTotal } from '@quoin/server/money';
import { compareTender } from '@quoin/server/procurement/levelling/comparison';
import { presentItem } from '@quoin/server/procurement/rows';

/** What the office has put into a project. The stand-in has no calls for the office. */
export interface Seed {
  calculations: { title: string; type: string; inputs: Record<string, unknown> }[];
  costItems: Omit<CostItem, 'id'>[];
  rows: { ref: string; description: string; quantity: string; unit: string; rate: string }[];
  /** By package and then by supplier, a rate for each row in turn. */
  bids: Record<string, Record<string, string[]>>;
  budget: { costCode: string; name: string; budget: string }[];
}

const NO_REVIEW = { reason: null, reviewedBy: null, reviewedByName: null, reviewedAt: null };

export const UNLINKED = { links: [], outOfDate: false, archived: false };

export const now = () => new Date().toISOString();

/** Adds a calculation's next revision, and gives it. */
export function revise(calculation, author: User, calculated: Calculated, note: string) {
  const revision: CalcRevision = presentRevision({
    ...calculated,
    links: [],
    id: randomUUID(),
    calculationId: calculation.id,
    number: calculation.revisions.length + 1,
    note,
    authorId: author.id,
    authorName: author.displayName,
    createdAt: new Date(),
    signOffs: [],
    sinceChecked: null,
  });
  Object.assign(calculation, { authorId: author.id, signOff: null });
  calculation.revisions.unshift(revision);
  calculation.currentRevision = revision.number;
  calculation.inputValues = inputValues(revision.inputs);
  calculation.governing = governingCheck(revision.checks.map(summariseCheck)) ?? null;
  calculation.updatedAt = new Date();
  return revision;
}

function newRow(projectId: string, billId: string, item: Seed['rows'][number]): BoqRow {
  const amount = lineTotal(item.quantity, item.rate);
  return {
    id: randomUUID(),
    projectId,
    billId,
    version: 1,
    removed: false,
    ...presentItem({ ...item, amount, kind: 'measured', section: null, flag: null }),
    ...NO_REVIEW,
    status: 'imported',
  };
}

function newPackage(projectId: string, rows: BoqRow[], name: string, bids: Seed['bids'][string]) {
  const id = randomUUID();
  const suppliers = new Map(Object.keys(bids).map((supplierName) => [randomUUID(), supplierName]));
  const terms = { adjustments: [], validUntil: null, leadTime: null, qualifications: null };
  const { comparison, sheets } = compareTender({
    packageId: id,
    rows: JSON.stringify(rows.map((row) => ({ ...row, alternate: null }))),
    bids: [...suppliers].map(([bidId, supplierName]) =>
      JSON.stringify({
        ...{ id: bidId, isSetAside: false, hasLapsed: false, settlements: {}, ...terms },
        quoted: Object.fromEntries(bids[supplierName].map((rate, at) => [rows[at].id, { rate }])),
      }),
    ),
    takenAlternates: [],
    held: [],
  });
  const { bytes, ...figures } = comparison;
  const shared = { projectId, packageId: id, packageName: name, receivedAt: now(), ...NO_REVIEW };
  const quotations = figures.quotations.map((own) => ({
    ...{ ...shared, ...terms, ...own, ...JSON.parse(sheets.get(own.pricesDigest)) },
    supplierName: suppliers.get(own.id as never),
    status: 'received',
    document: null,
  }));
  return {
    ...{ id, projectId, name, ...figures, ...JSON.parse(sheets.get(figures.marksDigest)) },
    version: 1,
    status: 'open',
    lastChange: 'Quotations arrived.',
    costCode: null,
    award: null,
    liveOrderId: null,
    quotations,
  } as Package;
}

export type ProjectRecords = ReturnType<typeof newProject>;

export function newProject(seed: Seed, author: User) {
  const id = randomUUID();
  const billId = randomUUID();
  const rows = seed.rows.map((item) => newRow(id, billId, item));
  const packages = Object.entries(seed.bids).map((entry) => newPackage(id, rows, ...entry));

  return {
    project: {
      id,
      code: id.slice(0, 8),
      name: 'Canal Street Offices',
      currency: 'GBP',
      costBookId: randomUUID(),
      updatedAt: now(),
    },
    roles: new Map<string, Role>(),
    feed: { position: 0, seenAt: new Map<string, Map<string, Change>>() },
    attachments: [] as Attachment[],
    calculations: seed.calculations.map(({ inputs, ...named }) => {
      const calculation = { id: randomUUID(), projectId: id, ...named, ...UNLINKED, revisions: [] };
      const type = calcType(named.type);
      revise(calculation, author, calculate(type, resolveInputs(type, inputs)), 'First issue.');
      return calculation;
    }),
    costItems: seed.costItems.map((item) => ({ ...item, id: randomUUID() })),
    estimates: [] as Estimate[],
    rows,
    packages,
    quotations: packages.flatMap(({ quotations }) => quotations),
    budget: forecastOf(id, seed.budget),
  };
}
