import { toAmount } from '../../money';
import { reconcile } from '../account/reconcile';
import type { StatedTotal } from '../difference';
import { saysAddition, saysAdjustment, saysDeduction } from '../cells/wording';
import { cellText } from '../cells/text';
import type { Column } from '../layout/grid';
import type { FileAdjustment, FileBillRow, Place, WorkItem } from '../types';
import { billRow } from './billRows';
import type { PricedTable } from '../rows/line';
import { readLines } from '../rows/readLines';
import { amountOf, type Price } from './prices';
import type { PriceColumns, Table } from '../rows/table';
import { readWorkRows, type WorkRow } from './workRows';

/** A table of bids whose columns are known. */
export interface BidTable {
  table: Table;
  chosen: (PriceColumns & { name: string; column: string })[];
  /** The engineer's estimate, where the rows are wanted as a bill too. */
  estimate?: PriceColumns;
  /** The column that names the bidder, where each bid has rows of its own. */
  names?: Column;
}

export interface QuotedRow extends WorkItem, Place {
  /** By supplier's name. */
  prices: Map<string, Price>;
  asBill: FileBillRow;
}

export interface Bidder {
  column: string;
  adjustments: FileAdjustment[];
  stated: StatedTotal | null;
}

/** Rows that the same suppliers priced. */
export interface QuotedList {
  bidders: Map<string, Bidder>;
  rows: QuotedRow[];
  alternates: QuotedRow[];
}

/** The lines of one set of suppliers, in one table or several. */
interface Bids {
  suppliers: { name: string; column: string }[];
  sources: PricedTable[];
}

function bidsIn(tables: BidTable[]): Bids[] {
  const all = new Map<string, Bids>();
  for (const { table, chosen, estimate, names } of tables) {
    // The estimate is the last party. With no columns, it still shows what the quantity's cell says.
    const source = readLines(table, [...chosen, estimate ?? {}]);
    const byBidder = new Map<string, PricedTable>();
    let bidder = '';
    for (const line of source.lines) {
      const named = cellText(table.cell(line.row, names)).slice(0, 200);
      if (named && (line.form === 'work' || !line.saysTotal || byBidder.has(named))) bidder = named;
      if (names && !bidder && line.form === 'text') continue;
      if (names && !bidder) throw table.refusal(line.row, names, 'the supplier is not named.');
      const own = byBidder.get(bidder) ?? { ...source, lines: [] };
      byBidder.set(bidder, own);
      own.lines.push(line);
    }
    byBidder.forEach((own, bidder) => {
      const suppliers = chosen.map(({ name, column }) => ({
        name: bidder || name,
        column,
      }));
      const key = suppliers.map(({ name }) => name).join('\n');
      all.set(key, { suppliers, sources: [...(all.get(key)?.sources ?? []), own] });
    });
  }
  return [...all.values()];
}

/** Suppliers often price a lump sum in the amount column alone. A formula's 0 is no price. */
function asQuoted(price: Price, quantity: string | null): Price {
  const { kind, rate, amount } = price;
  if (kind === 'included') return { ...price, rate: '0' };
  if (rate !== null) return price;
  if (amount === '0') return { ...price, amount: null };
  return (quantity ?? '1') === '1' ? { ...price, rate: amount } : price;
}

/** A sum that stands beside the work, where a lump sum for some work takes its turn among the items. */
function isAdjustment(
  { line, verdict }: WorkRow,
  areItemsMeasured: boolean,
  followsTotal: boolean,
) {
  if (!verdict || verdict.amounts) return !!verdict;
  const { words, isAfterWork } = verdict.entry;
  if (followsTotal) return isAfterWork || saysAddition(words);
  if (!line.isOneSum) return false;
  if (line.ref) return line.form === 'sum' && saysDeduction(words) && isAfterWork;
  const isSetApart = line.form === 'sum' || !!line.table.fields.ref;
  return (isSetApart && saysAdjustment(words)) || (isAfterWork && areItemsMeasured);
}

function readList({ suppliers, sources }: Bids): QuotedList {
  const account = reconcile(
    sources.flatMap(({ lines }) => lines),
    suppliers.length + 1,
  );
  const bidders = suppliers.map(({ name, column }, party): [string, Bidder] => [
    name,
    { column, adjustments: [], stated: account.stated[party] ?? null },
  ]);
  const list: QuotedList = { bidders: new Map(bidders), rows: [], alternates: [] };

  for (const source of sources) {
    const { lines, table } = source;
    const lastMeasured = lines.findLastIndex(
      (line) => line.form === 'work' && !account.verdicts.has(line),
    );
    const closing = lines
      .slice(lastMeasured + 1)
      .find((line) => line.saysTotal || account.verdicts.get(line)?.role === 'total');
    for (const work of readWorkRows(source, account)) {
      const { item, line, isOption } = work;
      const prices = work.prices.slice(0, -1);
      const amounts = () => prices.map((price) => amountOf(price, item.quantity));
      if (!isOption)
        table.findings.count(item, item.description || item.ref, () =>
          amounts().flatMap((each) => each ?? []),
        );

      const followsTotal = !!closing && line.row.number > closing.row.number;
      if (!isOption && isAdjustment(work, lastMeasured >= 0, followsTotal)) {
        amounts().forEach((amount, party) => {
          const adjustment = {
            label: (line.label || item.description).slice(0, 200),
            amount: toAmount(amount ?? 0),
          };
          if (Number(amount)) bidders[party]?.[1].adjustments.push(adjustment);
        });
        continue;
      }
      (isOption ? list.alternates : list.rows).push({
        prices: new Map(
          prices.map((price, party) => [
            suppliers[party]?.name ?? '',
            asQuoted(price, item.quantity),
          ]),
        ),
        asBill: billRow(work, billPrice(work)),
        ...item,
      });
    }
  }
  return list;
}

/** The estimate's price. Where it has none, the bids show what kind of row this is. */
function billPrice({ prices }: WorkRow): Price {
  const { kind = 'measured', rate = null, amount = null } = prices.at(-1) ?? {};
  const isLumpSum = kind === 'measured' && prices.some((price) => price.kind === 'lumpSum');
  return { kind: isLumpSum ? 'lumpSum' : kind, rate, amount };
}

/** The tables' rows: one list for each set of suppliers, which adds up by itself. */
export const readQuotedLists = (tables: BidTable[]) => bidsIn(tables).map(readList);
