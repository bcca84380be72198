import type { Attachment } from './attachments';
import type { BoqTallies } from './boq';
import type { Calculation } from './calculations';
import type { Overrun } from './forecast';
import { INBOX_KINDS, LAPSE_NOTICE_DAYS, type InboxItem, type InboxKind } from './inbox';
import type { PackageSummary } from './packages';
import { hasRole, type Project, type Role } from './projects';
import type { QuotationSummary } from './quotations';
import * as kinds from './records';
import { signOffObstacle } from './signOffs';
import type { Variation } from './variations';

// What is open in a project, and whom each thing awaits. Server, office, phone and assistant ask here.

type CalculationFacts = Pick<
  Calculation,
  'id' | 'title' | 'currentRevision' | 'authorId' | 'signOff' | 'outOfDate' | 'archived'
>;

interface PackageFacts extends Pick<PackageSummary, 'id' | 'name' | 'status'> {
  quotations: Pick<QuotationSummary, 'id' | 'supplierName' | 'status' | 'validUntil'>[];
}

/** As much of a project's records as the rules read. */
export interface InboxFacts {
  calculations: CalculationFacts[];
  packages: PackageFacts[];
  variations: Pick<Variation, 'id' | 'number' | 'description' | 'amount' | 'status'>[];
  undecidedRows: BoqTallies['imported'];
  overruns: Overrun[];
  photos: Pick<Attachment, 'id' | 'caption' | 'defect'>[];
}

type Found = Omit<InboxItem, 'projectId' | 'projectCode'>;

const about = ({ type }: kinds.RecordKind, id: string, title: string) => ({
  id,
  title,
  record: { type, id },
});

function inCalculation(calculation: CalculationFacts): Found[] {
  const { id, title, currentRevision, authorId, signOff, outOfDate, archived } = calculation;
  if (archived) return [];
  const subject = about(kinds.calculationKind, id, title);
  const step = { ...subject, byName: signOff?.byName, remark: signOff?.reason ?? undefined };
  const found: Found[] = outOfDate ? [{ kind: 'calculationOutOfDate', ...subject }] : [];
  if (signOff?.state === 'returned') {
    found.push({ kind: 'calculationReturned', ...step, assigneeId: authorId });
  } else if (signOff?.state === 'asked' && !signOffObstacle(calculation, currentRevision)) {
    found.push({ kind: 'calculationToCheck', ...step, authorId, assigneeId: signOff.checker?.id });
  }
  return found;
}

export function undecidedIn({ status, quotations }: PackageFacts) {
  return status === 'open' ? quotations.filter((one) => one.status === 'received') : [];
}

function inPackage(facts: PackageFacts): Found[] {
  const undecided = undecidedIn(facts);
  if (undecided.length === 0) return [];
  const subject = about(kinds.packageKind, facts.id, facts.name);
  const lapsing = undecided.flatMap(({ id, supplierName, validUntil }): Found[] => {
    const title = `${supplierName}, for ${facts.name}`;
    return validUntil ? [{ kind: 'quotationLapsing', ...subject, id, title, validUntil }] : [];
  });
  return [{ kind: 'packageToDecide', ...subject, count: undecided.length }, ...lapsing];
}

/** It lists every quotation that has a last day. `dueAt` tells which of them count yet. */
export function openItems(project: Pick<Project, 'id' | 'code'>, facts: Partial<InboxFacts>) {
  const { calculations = [], packages = [], variations = [], overruns = [], photos = [] } = facts;
  const found = [...calculations.flatMap(inCalculation), ...packages.flatMap(inPackage)];
  for (const { id, number, description, amount, status } of variations) {
    const subject = about(kinds.variationKind, id, `Variation ${number}: ${description}`);
    if (status === 'pending') found.push({ kind: 'variationToDecide', ...subject, amount });
  }
  if (facts.undecidedRows?.count) {
    const { count, amount } = facts.undecidedRows;
    const subject = about(kinds.boqSummaryKind, project.id, 'Bill of quantities');
    found.push({ kind: 'billRowsToDecide', ...subject, count, amount });
  }
  for (const { costCode, name, amount } of overruns) {
    const subject = about(kinds.budgetLineKind, costCode, `${costCode} ${name}`.trim());
    found.push({ kind: 'costCodeOver', ...subject, amount });
  }
  for (const { id, caption, defect } of photos) {
    const subject = about(kinds.attachmentKind, id, caption || 'Photo with no caption');
    if (defect === 'open') found.push({ kind: 'openDefect', ...subject });
  }
  return found.map((one): InboxItem => ({
    ...one,
    projectId: project.id,
    projectCode: project.code,
  }));
}

const DAY_MS = 86_400_000;
const dayOf = (time: number) => new Date(time).toISOString().slice(0, 10);

/** Gives a test that leaves out a quotation which has lapsed already, or has long to run. */
export function dueAt(now: number, noticeDays = LAPSE_NOTICE_DAYS) {
  const [first, last] = [dayOf(now), dayOf(now + noticeDays * DAY_MS)];
  return ({ validUntil = first }: InboxItem) => validUntil >= first && validUntil <= last;
}

const ROLES_NEEDED: Record<InboxKind, Role> = {
  quotationLapsing: 'approver',
  calculationToCheck: 'editor',
  calculationReturned: 'editor',
  calculationOutOfDate: 'editor',
  variationToDecide: 'approver',
  packageToDecide: 'approver',
  billRowsToDecide: 'approver',
  costCodeOver: 'approver',
  openDefect: 'editor',
};

export interface InboxReader {
  id: string;
  project: Pick<Project, 'myRole' | 'archivedAt'>;
  /** Whether a colleague is still an editor or approver of the project. */
  mayEdit(userId: string): boolean;
}

/** An item awaits its assignee. With none, or one who can no longer act, it awaits all who can. */
export function awaits({ kind, assigneeId, authorId }: InboxItem, reader: InboxReader) {
  const { id, project, mayEdit } = reader;
  if (project.archivedAt || !hasRole(project.myRole, ROLES_NEEDED[kind])) return false;
  return authorId !== id && (!assigneeId || assigneeId === id || !mayEdit(assigneeId));
}

export type InboxPlace = Pick<InboxItem, 'kind' | 'validUntil' | 'projectCode' | 'title' | 'id'>;

const WORDS = new Intl.Collator('en', { numeric: true });
const byCodes = (a = '', b = '') => Number(a > b) - Number(a < b);

export function mostPressingFirst(a: InboxPlace, b: InboxPlace) {
  return (
    INBOX_KINDS.indexOf(a.kind) - INBOX_KINDS.indexOf(b.kind) ||
    byCodes(a.validUntil, b.validUntil) ||
    byCodes(a.projectCode, b.projectCode) ||
    WORDS.compare(a.title, b.title) ||
    byCodes(a.id, b.id)
  );
}

/** A few that stand for a longer list: the first of each kind, and then the next in line. */
export function firstFew<Item extends { kind: string }>(inOrder: readonly Item[], most: number) {
  const leading = inOrder.filter(({ kind }, place) => kind !== inOrder[place - 1]?.kind);
  const chosen = [...new Set([...leading, ...inOrder.slice(0, most)])].slice(0, most);
  return inOrder.filter((item) => chosen.includes(item));
}
