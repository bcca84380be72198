import { randomUUID } from 'node:crypto';
import type { BoqItem } from '@quoin/contract/boq';
import Big from 'big.js';
import { withoutRepeatMark, withRepeatMark } from '../imports/rows/refs';
import type { FileBillRow } from '../imports/types';
import { toAmount, toPlainDecimal } from '../money';
import { isSameUnit, isSameWording } from './rewording';
import { flagOf } from './rowFlags';

export interface BillRow extends Omit<BoqItem, 'expectedAmount'> {
  id: string;
  fileRef: string;
}

/** A row as a file or an estimate gives it. */
export type GivenRow = Omit<FileBillRow, 'sheet' | 'row'>;

type Content = Omit<BillRow, 'id' | 'ref'>;

const WORDS = ['section', 'description', 'unit'] as const;
const WORK = ['description', 'unit', 'kind', 'quantity', 'rate', 'amount'] as const;
const CONTENT = ['section', ...WORK] as const;
export const BILL_ROW_FIELDS = [...CONTENT, 'id', 'ref', 'fileRef', 'flag'] as const;

/** Pairs only rows whose words are the same but for typos. */
const RETYPED = ['fileRef'] as const;

/**
 * What shows that a file's row is one that the bill already has, surest first. A ref alone does
 * not: one inserted row reletters all those after it.
 */
const LIKENESSES: readonly (readonly (keyof Content)[])[] = [
  ['fileRef', ...CONTENT],
  CONTENT,
  ['fileRef', ...WORDS],
  WORDS,
  RETYPED,
  WORK,
  ['fileRef', 'description'],
  ['fileRef', 'section'],
];

/** Every digit of the file's amount, and at least the two decimals that money has. */
function writeAmount(amount: string) {
  return Big(amount).eq(toAmount(amount)) ? toAmount(amount) : toPlainDecimal(amount);
}

function contentOf(row: GivenRow): Content {
  return {
    fileRef: row.ref,
    section: row.section,
    description: row.description,
    unit: row.unit,
    kind: row.kind,
    quantity: row.quantity && toPlainDecimal(row.quantity),
    rate: row.rate && toPlainDecimal(row.rate),
    amount: row.amount && writeAmount(row.amount),
    flag: flagOf(row),
  };
}

function pairUp<Held extends BillRow>(contents: Content[], held: Held[]) {
  const partners = new Map<Content, Held>();
  const free = new Set(held);
  for (const fields of LIKENESSES) {
    if (free.size === 0) break;
    const keyOf = (row: Content) => JSON.stringify(fields.map((field) => row[field]));
    const waiting = new Map<string, Held[]>();
    for (const row of [...free].reverse()) {
      const key = keyOf(row);
      const alike = waiting.get(key);
      if (alike) alike.push(row);
      else waiting.set(key, [row]);
    }
    for (const content of contents) {
      const alike = partners.has(content) ? undefined : waiting.get(keyOf(content));
      const isRetyped = (row: Held) => free.has(row) && !otherWorkOf(row, content);
      const partner = fields === RETYPED ? alike?.findLast(isRetyped) : alike?.pop();
      if (!partner) continue;
      partners.set(content, partner);
      free.delete(partner);
    }
  }
  return { partners, unpaired: [...free] };
}

/** Hands out each ref as written or, where that is taken, with the next free number: `A (2)`. */
export function refIssuer(taken: Set<string>) {
  const lastNumbers = new Map<string, number>();
  return (wanted: string) => {
    const stem = withoutRepeatMark(wanted);
    let ref = wanted;
    while (taken.has(ref)) {
      const number = (lastNumbers.get(stem) ?? 1) + 1;
      lastNumbers.set(stem, number);
      ref = withRepeatMark(stem, number);
    }
    taken.add(ref);
    return ref;
  };
}

/** Gives the test of whether a row is under the same heading, which may have been reworded. */
function headingTest(contents: Content[], present: BillRow[]) {
  const [old, now] = [present, contents].map((rows) => new Set(rows.map((row) => row.section)));
  return ({ section: from }: BillRow, { section: to }: Content) =>
    from === to || (!now?.has(from) && (!old?.has(to) || isSameWording(from ?? '', to ?? '')));
}

/** What makes a row other work than the one in whose place it stands, if anything does. */
function otherWorkOf(held: BillRow, { unit, description }: Content) {
  if (!isSameUnit(held.unit, unit)) return 'unit';
  return isSameWording(held.description, description) ? undefined : 'description';
}

/**
 * Works out what a file does to a bill. `held` is every row that the bill has or once had, so that
 * a row which comes back finds its quoted rates again. `otherRefs` are those of the other bills.
 * Other work becomes a new row, which no rate follows, unless its old ref is among `keepRates`.
 */
export function reviseBill<Held extends BillRow & { removed: boolean }>(
  fileRows: GivenRow[],
  held: Held[],
  otherRefs: string[],
  keepRates: string[] = [],
) {
  const contents = fileRows.map(contentOf);
  const presentFirst = held.toSorted((a, b) => Number(a.removed) - Number(b.removed));
  const { partners, unpaired } = pairUp(contents, presentFirst);

  const keptRefs = new Map<Content, string>();
  for (const [content, { removed, fileRef, ref }] of partners) {
    if (!removed && fileRef === content.fileRef) keptRefs.set(content, ref);
  }
  const issueRef = refIssuer(new Set([...otherRefs, ...keptRefs.values()]));
  const isSameHeading = headingTest(
    contents,
    held.filter(({ removed }) => !removed),
  );
  const kept = new Set(keepRates);

  const rows = contents.map((content) => {
    const partner = partners.get(content);
    const before = partner?.removed ? undefined : partner;
    const ref = keptRefs.get(content) ?? issueRef(content.fileRef);
    const otherWork = partner && otherWorkOf(partner, content);
    const isKept = otherWork === 'description' && before && kept.has(before.ref);
    const same = !otherWork || isKept ? partner : undefined;
    const after: BillRow = { ...content, id: same?.id ?? randomUUID(), ref };
    const isUnchanged =
      before !== undefined &&
      WORK.every((field) => before[field] === content[field]) &&
      isSameHeading(before, content);
    return { before, after, otherWork, isUnchanged, isNew: !before && !same };
  });
  return { rows, removed: unpaired.filter((row) => !row.removed) };
}
