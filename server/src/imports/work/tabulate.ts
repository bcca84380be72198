import { MAX_FILE_SUPPLIERS } from '@quoin/contract/imports';
import Big from 'big.js';

import { tooLarge } from '../../http/errors';
import { sumAmounts, toAmount } from '../../money';
import { type Balance, balanceOf } from '../difference';
import { matchToBill } from '../matchToBill';
import type { FileQuotationRow, FileSupplier } from '../types';
import { amountOf } from './prices';
import type { Bidder, QuotedList, QuotedRow } from './quotedLists';
import { makeRefsUnique } from '../rows/refs';

/** New suppliers' prices go beside those already met for the same work. */
function sideBySide(rows: QuotedRow[], others: QuotedRow[]): QuotedRow[] {
  const { matches, unmatched } = matchToBill(others, rows);
  for (const { fileRow, billRow, differences } of matches) {
    if (differences.some(({ field }) => field !== 'ref')) unmatched.push(fileRow);
    else fileRow.prices.forEach((price, name) => billRow.prices.set(name, price));
  }
  return rows.concat(unmatched);
}

function together(earlier: Bidder | undefined, { column, adjustments, stated }: Bidder): Bidder {
  if (!earlier) return { column, adjustments, stated };
  return {
    column,
    adjustments: [...earlier.adjustments, ...adjustments],
    stated: stated &&
      earlier.stated && {
        amount: stated.amount + earlier.stated.amount,
        leeway: stated.leeway + earlier.stated.leeway,
      },
  };
}

/** A further list holds more work by suppliers already met, or the same work by new ones. */
function joined(lists: QuotedList[]): QuotedList {
  const all: QuotedList = { bidders: new Map(), rows: [], alternates: [] };
  for (const list of lists) {
    const areNew =
      all.rows.length > 0 && ![...list.bidders.keys()].some((name) => all.bidders.has(name));
    for (const part of ['rows', 'alternates'] as const) {
      all[part] = areNew ? sideBySide(all[part], list[part]) : all[part].concat(list[part]);
    }
    list.bidders.forEach((bidder, name) =>
      all.bidders.set(name, together(all.bidders.get(name), bidder)),
    );
    if (all.bidders.size > MAX_FILE_SUPPLIERS) {
      throw tooLarge(`The file has more than ${MAX_FILE_SUPPLIERS} suppliers.`);
    }
  }
  return all;
}

type Ranked = Pick<FileSupplier, 'pricedRows' | 'total'>;

/** A supplier who leaves lines out must not look cheapest. */
const byRank = (a: Ranked, b: Ranked) => b.pricedRows - a.pricedRows || Big(a.total).cmp(b.total);

export function lowestTotal(suppliers: Ranked[]): string {
  return suppliers.toSorted(byRank)[0]?.total ?? '0.00';
}

/** The lowest supplier's figures, with the differences of all who have one to accept. */
function overall(balances: (Balance & Ranked)[]): Balance {
  const [{ total, statedTotal, difference } = balanceOf('0.00')] = balances.toSorted(byRank);
  const size = (balance: Balance) => Math.abs(Number(balance.difference));
  const differing = balances.filter(({ mismatch }) => mismatch).sort((a, b) => size(b) - size(a));
  const mismatch = differing.map((balance) => balance.mismatch).join(' ') || null;
  return { total, statedTotal, difference: differing[0]?.difference ?? difference, mismatch };
}

/** One row for each piece of work, with a price for each supplier, and the suppliers' totals. */
export function tabulate(lists: QuotedList[]) {
  const all = joined(lists);
  const names = [...all.bidders.keys()];
  makeRefsUnique([...all.rows, ...all.alternates]);

  const accounts = [...all.bidders].map(([name, { column, adjustments, stated }]) => {
    let sum = Big(sumAmounts(adjustments.map(({ amount }) => amount)));
    let pricedRows = 0;
    for (const { prices, quantity } of all.rows) {
      const price = prices.get(name);
      if (!price || (price.rate ?? price.amount) === null) continue;
      sum = Big(amountOf(price, quantity) ?? 0)
        .round(2)
        .plus(sum);
      pricedRows++;
    }
    const total = toAmount(sum);
    return {
      column,
      name,
      pricedRows,
      adjustments,
      ...balanceOf(total, stated, name),
    };
  });

  function fileRow({
    prices,
    sheet,
    row,
    ref,
    section,
    description,
    unit,
    quantity,
  }: QuotedRow): FileQuotationRow {
    const own = names.map((name) => prices.get(name));
    return {
      sheet,
      row,
      ref,
      section,
      description,
      unit,
      quantity,
      rates: own.map((price) => price?.rate ?? null),
      amounts: own.map((price) => price?.amount ?? null),
      said: own.map((price) =>
        price?.kind === 'included' ? 'included' : price?.isExcluded ? 'excluded' : null,
      ),
    };
  }

  return {
    suppliers: accounts.map(
      ({ column, name, pricedRows, adjustments, total, statedTotal }): FileSupplier => ({
        column,
        name,
        pricedRows,
        adjustments,
        total,
        statedTotal,
      }),
    ),
    rows: all.rows.map(fileRow),
    alternates: all.alternates.map(fileRow),
    billRows: all.rows.map(({ asBill, ref, section }) => ({ ...asBill, ref, section })),
    balance: overall(accounts),
  };
}
