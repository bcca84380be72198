import type { BoqRow, BoqStatus, BoqSummary, BoqTallies } from '@quoin/contract/boq';
import { DECIDED_STATUS } from '@quoin/contract/decisions';
import { searchRows, searchTextOf } from '@quoin/contract/rowSearch';
import Big from 'big.js';
import type { QueuedRowDecision } from './boqDecisionWrite';
import { mergeChanges } from './heldRows';

export interface RowFilter {
  status: BoqStatus | 'all';
  /** Empty for every section. */
  section: string;
  onlyFlagged: boolean;
  search: string;
}

export const NO_FILTER: RowFilter = { status: 'all', section: '', onlyFlagged: false, search: '' };

type QueuedByRow = ReadonlyMap<string, QueuedRowDecision>;

/** A row's status once its waiting decision is counted. */
function statusOf(row: BoqRow, queued: QueuedRowDecision | undefined) {
  return queued?.state === 'pending' ? DECIDED_STATUS[queued.payload.decision] : row.status;
}

/** Worked out once for each row, and not for each letter that is typed. */
const searchTexts = new WeakMap<BoqRow, string>();

function textOf(row: BoqRow) {
  const text = searchTexts.get(row) ?? searchTextOf(row);
  searchTexts.set(row, text);
  return text;
}

/** `best` are the rows that the search fits exactly, if there are any, and `others` the looser. */
export function filterRows(rows: BoqRow[], queued: QueuedByRow, filter: RowFilter) {
  const { status, section, onlyFlagged, search } = filter;
  const chosen = rows.filter(
    (row) =>
      (status === 'all' || statusOf(row, queued.get(row.id)) === status) &&
      (!section || row.section === section) &&
      (!onlyFlagged || row.flag),
  );
  const { exact, loose } = searchRows(chosen, search, textOf);
  // Once the exact rows are decided, a filter hides them. The loose ones do not take their place.
  const isPhrase = loose.length === 0 || searchRows(rows, search, textOf).exact.length > 0;
  return isPhrase ? { best: exact, others: loose } : { best: loose, others: [] };
}

export const sectionsOf = (rows: BoqRow[]) => [
  ...new Set(rows.flatMap(({ section }) => section ?? [])),
];

/** The sum of the server's own amounts, for showing what a decision covers. */
export function sumOfRows(rows: BoqRow[]) {
  return rows.reduce((sum, { amount }) => sum.plus(amount ?? 0), Big(0)).toFixed(2);
}

/** The server's tallies or, while decisions wait to sync, those of the rows as they will be. */
export function talliesWith(tallies: BoqTallies, rows: BoqRow[], queued: QueuedByRow) {
  const moving = rows.filter((row) => statusOf(row, queued.get(row.id)) !== row.status);
  const tally = (status: BoqStatus) => {
    const leaving = moving.filter((row) => row.status === status);
    const joining = moving.filter((row) => statusOf(row, queued.get(row.id)) === status);
    const count = tallies[status].count + joining.length - leaving.length;
    const amount = Big(tallies[status].amount).plus(sumOfRows(joining)).minus(sumOfRows(leaving));
    return { count, amount: count > 0 ? amount.toFixed(2) : '0.00' };
  };
  return {
    pendingCount: moving.length,
    tallies: {
      ...tallies,
      imported: tally('imported'),
      accepted: tally('accepted'),
      rejected: tally('rejected'),
    },
  };
}

interface BillHeading {
  id: string;
  heading: string;
}

export type BillEntry = BoqRow | BillHeading;

/** Puts a heading before each section. Where there are several bills, it names the bill too. */
export function underHeadings(rows: BoqRow[], bills: BoqSummary['bills']) {
  const billNames = new Map(bills.length > 1 ? bills.map(({ id, name }) => [id, name]) : []);
  const entries: BillEntry[] = [];
  let above: BoqRow | undefined;
  for (const row of rows) {
    if (row.section !== above?.section || row.billId !== above.billId) {
      const named = [billNames.get(row.billId), row.section].filter(Boolean).join(' › ');
      if (named || above) entries.push({ id: `above ${row.id}`, heading: named || 'No section' });
    }
    entries.push(row);
    above = row;
  }
  return entries;
}

/** For each row, the decision that is holding it up, or else the last one made. */
export function queuedByRow(items: QueuedRowDecision[]) {
  const queued = new Map<string, QueuedRowDecision>();
  for (const item of items) {
    for (const id of item.records) {
      if ((queued.get(id)?.state ?? 'pending') === 'pending') queued.set(id, item);
    }
  }
  return queued;
}

/** What can still be done with a row, once its waiting decision is counted. */
export function choicesFor(row: BoqRow, queued: QueuedRowDecision | undefined) {
  if (queued && queued.state !== 'pending') return { accept: false, reject: false };
  const status = statusOf(row, queued);
  const accept = status !== 'accepted' && row.status !== 'accepted';
  return { accept, reject: status === 'imported' };
}

/**
 * The rows, as they are now, on which an overtaken decision can be made again. A selection leaves
 * out every row that has changed, since each of those needs a look of its own.
 */
export function stillDecidable({ payload, current = [] }: QueuedRowDecision, held: BoqRow[]) {
  const bases = new Map(payload.rows.map(({ id, baseVersion }) => [id, baseVersion]));
  const own = held.filter(({ id }) => bases.has(id));
  return mergeChanges(own, [current].flat()).filter(
    (row) =>
      !row.removed &&
      choicesFor(row, undefined)[payload.decision] &&
      (bases.size === 1 || row.version === bases.get(row.id)),
  );
}
