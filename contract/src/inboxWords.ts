import { INBOX_KINDS, type InboxItem, type InboxKind } from './inbox';

// What awaits somebody, in words, so that the phone, the office and the assistant say the same.

export interface InboxWriter {
  decimal(count: number): string;
  money(amount: string): string;
  date(day: string): string;
}

const NAMES: Record<InboxKind, [one: string, several: string]> = {
  quotationLapsing: ['quotation about to lapse', 'quotations about to lapse'],
  calculationToCheck: ['calculation to check', 'calculations to check'],
  calculationReturned: ['calculation returned', 'calculations returned'],
  calculationOutOfDate: ['calculation out of date', 'calculations out of date'],
  variationToDecide: ['variation to decide', 'variations to decide'],
  packageToDecide: ['package to decide', 'packages to decide'],
  billRowsToDecide: ['bill row to decide', 'bill rows to decide'],
  costCodeOver: ['cost code forecast over', 'cost codes forecast over'],
  openDefect: ['open defect', 'open defects'],
};

export const headingOf = (kind: InboxKind) =>
  NAMES[kind][1].replace(/^./, (first) => first.toUpperCase());

/** Each kind that there is, the most pressing first. A bill counts as its rows. */
export function countByKind(items: readonly InboxItem[]) {
  const counts = new Map<InboxKind, number>(INBOX_KINDS.map((kind) => [kind, 0]));
  for (const { kind, count = 1 } of items) {
    counts.set(kind, counts.get(kind)! + (kind === 'billRowsToDecide' ? count : 1));
  }
  return [...counts].flatMap(([kind, count]) => (count > 0 ? { kind, count } : []));
}

/** `2 packages to decide`, `1 open defect` */
export function describeCounts(items: readonly InboxItem[], write: Pick<InboxWriter, 'decimal'>) {
  return countByKind(items).map(
    ({ kind, count }) => `${write.decimal(count)} ${NAMES[kind][count === 1 ? 0 : 1]}`,
  );
}

/** What stands under an item's title. */
export function describeNeed(item: InboxItem, { decimal, money, date }: InboxWriter) {
  const { byName, count = 0, amount = '0', validUntil = '' } = item;
  const counted = (noun: string) => `${decimal(count)} ${noun}${count === 1 ? '' : 's'}`;
  switch (item.kind) {
    case 'quotationLapsing':
      return `Lapses after ${date(validUntil)}`;
    case 'calculationToCheck':
      return `Check asked by ${byName}`;
    case 'calculationReturned':
      return `Returned by ${byName}`;
    case 'calculationOutOfDate':
      return 'Out of date';
    case 'variationToDecide':
      return `${money(amount)} to decide`;
    case 'packageToDecide':
      return `${counted('quotation')} to decide`;
    case 'billRowsToDecide':
      return `${counted('row')} to decide, worth ${money(amount)}`;
    case 'costCodeOver':
      return `Forecast ${money(amount)} over budget`;
    case 'openDefect':
      return 'Open defect';
  }
}
