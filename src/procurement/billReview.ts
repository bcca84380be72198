import type { BoqRow, BoqStatus, BoqSummary } from '@quoin/contract/boq';
import { DECIDED_STATUS } from '@quoin/contract/decisions';
import { matchesSearch } from '@/lib/matchesSearch';
import type { QueuedRowDecision } from './boqDecisionWrite';
import { mergeChanges } from './heldRows';

export interface RowFilter {
  status: BoqStatus | 'all';
  onlyFlagged: boolean;
  search: string;
}

export const NO_FILTER: RowFilter = { status: 'all', onlyFlagged: false, search: '' };

export function filterRows(rows: BoqRow[], { status, onlyFlagged, search }: RowFilter) {
  return rows.filter(
    (row) =>
      (status === 'all' || row.status === status) &&
      (!onlyFlagged || row.flag) &&
      (!search || matchesSearch(`${row.ref}|${row.description}|${row.section ?? ''}`, search)),
  );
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
  const status = queued ? DECIDED_STATUS[queued.payload.decision] : row.status;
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
