import Big from 'big.js';

import { folded } from './cells/text';
import { withoutRepeatMark } from './rows/refs';
import type { BillMatch, RowDifference, WorkItem } from './types';

function keysOf<Row extends WorkItem>(row: Row) {
  return {
    row,
    uniqueRef: row.ref.toLowerCase(),
    ref: withoutRepeatMark(row.ref).toLowerCase(),
    // A spreadsheet that has been through a supplier's hands may have made 0010 into 10.
    looseRef: folded(withoutRepeatMark(row.ref).replace(/^0+(?=\d)|(?<=\.\d)0$/g, '')),
    section: folded(row.section?.split(' › ').at(-1) ?? ''),
    description: folded(row.description),
  };
}
type Keyed<Row extends WorkItem> = ReturnType<typeof keysOf<Row>>;
type Key = Exclude<keyof Keyed<WorkItem>, 'row'>;

/**
 * From the surest likeness to the weakest. Rows that share a key pair off in order, but only where
 * both sides have as many of them: otherwise nothing says which of them was left out.
 */
const PASSES: Key[][] = [
  ['section', 'ref', 'description'],
  ['looseRef', 'description'],
  ['section', 'description'],
  ['description'],
  ['section', 'ref'],
  ['ref'],
];

function grouped<Row extends WorkItem>(rows: Iterable<Keyed<Row>>, keys: Key[]) {
  const groups = new Map<string, Keyed<Row>[]>();
  for (const row of rows) {
    const key = keys.map((name) => row[name]).join('\n');
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

function differencesOf(file: Keyed<WorkItem>, bill: Keyed<WorkItem>): RowDifference[] {
  const unit = ({ row }: Keyed<WorkItem>) => folded(row.unit).replaceAll(' ', '');
  const { quantity } = file.row;
  const differs = {
    ref: file.looseRef !== bill.looseRef,
    description: file.description !== '' && file.description !== bill.description,
    unit: unit(file) !== '' && unit(file) !== unit(bill),
    quantity: quantity !== null && !Big(quantity).eq(bill.row.quantity ?? 1),
  };
  return (['ref', 'description', 'unit', 'quantity'] as const)
    .filter((field) => differs[field])
    .map((field) => ({ field, file: file.row[field], bill: bill.row[field] }));
}

/** Pairs a quotation's rows with a bill's, both in their own order. No row is paired twice. */
export function matchToBill<FileRow extends WorkItem, BillRow extends WorkItem>(
  fileRows: readonly FileRow[],
  billRows: readonly BillRow[],
): BillMatch<FileRow, BillRow> {
  const files = fileRows.map(keysOf);
  const filesLeft = new Set(files);
  const billLeft = new Set(billRows.map(keysOf));
  const pairs = new Map<Keyed<FileRow>, Keyed<BillRow>>();

  function pairBy(keys: Key[], rows: Keyed<FileRow>[]) {
    if (rows.length === 0) return;
    const billGroups = grouped(billLeft, keys);
    for (const [key, group] of grouped(rows, keys)) {
      const partners = billGroups.get(key);
      if (partners?.length !== group.length) continue;
      group.forEach((file, index) => {
        const partner = partners[index];
        if (!partner) return;
        pairs.set(file, partner);
        filesLeft.delete(file);
        billLeft.delete(partner);
      });
    }
  }

  // A list of bare refs can only have been taken from the bill as we hold it.
  pairBy(
    ['uniqueRef'],
    files.filter(({ description, section }) => !description && !section),
  );
  for (const keys of PASSES) pairBy(keys, [...filesLeft]);
  return {
    matches: files.flatMap((file) => {
      const bill = pairs.get(file);
      return bill
        ? [{ fileRow: file.row, billRow: bill.row, differences: differencesOf(file, bill) }]
        : [];
    }),
    unmatched: [...filesLeft].map(({ row }) => row),
  };
}
