import { namesCompany, namesEstimate, namesStatistic } from './bidders';
import type { ColumnPicker } from './columnPicker';
import { extendsRate, hasFiguresOrSlips, haveSameCells, isOutOfScale } from './contents';
import type { Column } from './grid';
import type { Offer } from './offers';
import { holdsStatistic, STATISTICS, statisticsNamed } from './statistics';

/** In fewer rows, a bid can be the mean of the others by chance. */
const ROWS_OF_PROOF = 3;

const ratesOf = (offers: Offer[]) => offers.map(({ rate }) => rate);

const isBetween = (column: Column | undefined, a: Column, b: Column) =>
  !!column && (column.index - a.index) * (column.index - b.index) <= 0;

/** Whether the figures of a column that its heading would leave out could still be a bid. */
function couldBeBid(column: Column, { fields }: ColumnPicker, offers: Offer[], bids: Column[]) {
  const { description, ref, quantity } = fields;
  const offer = offers.find(({ rate }) => rate === column);
  if ((!offer && column !== ref) || !hasFiguresOrSlips(column)) return false;
  const name = offer?.name ?? column.heading;
  const isBillsOwnRate =
    offer?.name === null && !!column.heading && bids.every(({ index }) => index > column.index);
  if (isBillsOwnRate || namesEstimate(name) || name.includes('%')) return false;

  const claimed = namesStatistic(name) ? statisticsNamed(name) : [];
  if (claimed.length > 0) {
    const withEstimate = [...bids, ...ratesOf(offers.filter(({ isEstimate }) => isEstimate))];
    return !claimed.some((statistic) =>
      [bids, withEstimate].some((rates) => holdsStatistic(column, statistic, rates, quantity)),
    );
  }

  const isAmount =
    !!column.meanings.amount && bids.some((rate) => extendsRate(quantity, rate, column));
  const work = [description ?? ref, quantity];
  const isBesideBids = (bids.length > 0 ? bids : ratesOf(offers)).some(
    (bid) => !work.some((each) => isBetween(each, column, bid)),
  );
  return isBesideBids && !isAmount && !isOutOfScale(column, bids);
}

/** Whether a column under what reads as a name only sums up the bids before it. */
function couldBeStatistic(column: Column, { fields }: ColumnPicker, bids: Column[]): boolean {
  const before = bids.filter(({ index }) => index < column.index);
  return (
    before.length > 1 &&
    !namesCompany(column.label) &&
    column.figures.filter(Boolean).length >= ROWS_OF_PROOF &&
    !before.some((other) => haveSameCells(column, other)) &&
    STATISTICS.some((statistic) => holdsStatistic(column, statistic, before, fields.quantity))
  );
}

/** The columns whose figures and headings disagree on whether they are bids. */
export function doubtfulColumns(picker: ColumnPicker, offers: Offer[], usual: Offer[]): Column[] {
  const bids = ratesOf(usual);
  // Statistics follow the bids, and there are only so many kinds.
  const last = bids.slice(-STATISTICS.length);
  return picker.grid.columns.filter((column) =>
    bids.includes(column)
      ? last.includes(column) && couldBeStatistic(column, picker, bids)
      : couldBeBid(column, picker, offers, bids),
  );
}
