import { setImmediate } from 'node:timers/promises';

import { MAX_FILE_SUPPLIERS } from '@quoin/contract/imports';
import Big from 'big.js';

import { tooLarge } from '../../http/errors';
import { lineTotal, sumAmounts } from '../../money';
import { matchToBill } from '../matchToBill';
import { eachPaced } from '../pacing';
import type { FileQuotationRow, FileSupplier, Place, WorkItem } from '../types';
import { makeRefsUnique } from './refs';

interface QuotedRow extends WorkItem, Place {
  /** By supplier's name. */
  rates: Map<string, string | null>;
  /** False for a rate that no quantity goes with. */
  isSummed: boolean;
}

/** Rows that the same suppliers priced. `columns` has each one's column, by their name. */
export interface QuotedList {
  columns: Map<string, string>;
  rows: QuotedRow[];
}

/** A further list holds more work by suppliers already met, or the same work by new ones. */
async function joined(lists: QuotedList[]): Promise<QuotedList> {
  const columns = new Map<string, string>();
  let rows: QuotedRow[] = [];
  for (const list of lists) {
    let added = list.rows;
    if (rows.length > 0 && ![...list.columns.keys()].some((name) => columns.has(name))) {
      const { matches, unmatched } = matchToBill(list.rows, rows);
      added = unmatched;
      for (const { fileRow, billRow, differences } of matches) {
        if (differences.some(({ field }) => field !== 'ref')) added.push(fileRow);
        else fileRow.rates.forEach((rate, name) => billRow.rates.set(name, rate));
      }
    }
    rows = rows.concat(added);
    list.columns.forEach((column, name) => columns.set(name, column));
    if (columns.size > MAX_FILE_SUPPLIERS) {
      throw tooLarge(`The file has more than ${MAX_FILE_SUPPLIERS} suppliers.`);
    }
    await setImmediate();
  }
  return { columns, rows };
}

/** One row for each piece of work, with a rate for each supplier, and the suppliers' totals. */
export async function tabulate(lists: QuotedList[]) {
  const all = await joined(lists);
  const suppliers = [...all.columns].map(([name, column]): FileSupplier => ({
    column,
    name,
    pricedRows: 0,
    adjustments: [],
    total: '0.00',
    statedTotal: null,
  }));
  const rows: FileQuotationRow[] = [];
  await eachPaced(all.rows, ({ rates, isSummed, ...item }) => {
    rows.push({
      rates: suppliers.map(({ name }) => rates.get(name) ?? null),
      amounts: suppliers.map(() => null),
      ...item,
    });
    for (const supplier of suppliers) {
      const rate = rates.get(supplier.name);
      if (!rate) continue;
      supplier.pricedRows++;
      if (isSummed)
        supplier.total = sumAmounts([supplier.total, lineTotal(item.quantity ?? 1, rate)]);
    }
  });
  makeRefsUnique(rows);
  return { rows, suppliers };
}

/** A supplier who leaves lines out must not look cheapest. */
export function lowestTotal(suppliers: Pick<FileSupplier, 'pricedRows' | 'total'>[]): string {
  const [lowest] = suppliers.toSorted(
    (a, b) => b.pricedRows - a.pricedRows || Big(a.total).cmp(b.total),
  );
  return lowest?.total ?? '0.00';
}
