import { folded } from '../cells/text';
import {
  isRateColumn,
  namesCompany,
  namesEstimate,
  namesStatistic,
  withoutMoneyUnit,
} from './bidders';
import type { ColumnPicker } from './columnPicker';
import {
  extendsRate,
  hasFigures,
  hasFiguresOrSlips,
  haveSameCells,
  isNumeric,
  isOutOfScale,
  multiplies,
  unitShare,
} from './contents';
import { type Column, type Grid, isUnknown } from './grid';
import { NAMED } from './headings';

/** A column of rates, and whose they are. */
export interface Offer {
  rate: Column;
  amount?: Column;
  /** The column under `rate` is headed as amounts, and the file has no rates. */
  hasOnlyAmounts?: boolean;
  name: string | null;
  isEstimate: boolean;
  /** Whether it has prices, and a heading that does not say they are something else. */
  isBid: boolean;
}

function isBareName(column: Column): boolean {
  const { heading } = column;
  return heading !== '' && isUnknown(column) && isNumeric(column) && !namesStatistic(heading);
}

/** "Total Roofing" is a supplier, where "Total Acme" after "Rate Acme" is an amount. */
function isFirmNamedTotal({ heading, index }: Column, { columns }: Grid): boolean {
  const [, rest] = /^total (.+)/i.exec(heading) ?? [];
  const rates = columns.filter(isRateColumn);
  if (!rest || rates.some((rate) => rate.label.includes(rest))) return false;
  if (rates.length === 0 || namesCompany(rest)) return true;
  return (
    !rates.some((rate) => rate.index === index - 1) &&
    columns.some((other) => Math.abs(other.index - index) === 1 && isBareName(other))
  );
}

function isAmount(column: Column, { grid, fields }: ColumnPicker): boolean {
  const { quantity } = fields;
  const before = grid.columns.find(({ index }) => index === column.index - 1);
  if (quantity && before && before !== quantity) {
    const couldBe = !!column.meanings.amount || !column.heading || isRateColumn(before);
    if (couldBe && multiplies(quantity, before, column)) return true;
  }
  const { amount } = column.meanings;
  return amount === NAMED || (!!amount && !isFirmNamedTotal(column, grid));
}

/** The column after Acme's rates may be headed Value because that is the next supplier's name. */
function isAmountOf(rate: Column, amount: Column, { grid, fields }: ColumnPicker): boolean {
  const isHeadedSo =
    !amount.heading ||
    rate.meanings.rate === NAMED ||
    amount.heading.includes(rate.owner ?? rate.heading) ||
    grid.columns.some((other) => other !== amount && other.heading === amount.heading);
  if (isHeadedSo || extendsRate(fields.quantity, rate, amount)) return true;
  const couldCompete =
    !!fields.quantity && hasFiguresOrSlips(rate) && !isOutOfScale(amount, [rate]);
  return !!rate.meanings.rate && !couldCompete;
}

/** A supplier's amounts bear its name, or else stand beside its rates, on the same side for all. */
function amountBeside(
  rate: Column,
  at: number,
  rates: Column[],
  amounts: Column[],
  picker: ColumnPicker,
) {
  const [named, other] = amounts.filter(
    ({ heading }) => rate.owner && ` ${folded(heading)} `.includes(` ${folded(rate.owner)} `),
  );
  if (named && !other) return named;
  const comeFirst =
    amounts.length === rates.length &&
    amounts.every(({ index }, each) => index + 1 === rates[each]?.index);
  const isProven = () =>
    amounts.some((amount, each) =>
      extendsRate(picker.fields.quantity, rates[each] ?? rate, amount),
    );
  if (comeFirst && isProven()) return amounts[at];
  const end = rates[at + 1]?.index ?? Infinity;
  return amounts.find(
    (column) => column.index > rate.index && column.index < end && isAmountOf(rate, column, picker),
  );
}

/** The columns that the user named as suppliers, and every free one that reads as rates. */
function likelyOffers(picker: ColumnPicker): Offer[] {
  const free = picker.free();
  const amounts = free.filter((column) => isAmount(column, picker));
  const rates = picker.grid.columns.filter((column) => {
    if (picker.suppliers.includes(column)) return true;
    if (!free.includes(column) || amounts.includes(column)) return false;
    const { ref, code, quantity, rateDate, unit } = column.meanings;
    if (unit === NAMED && unitShare(column) > 0) return false;
    const isOtherField = (ref ?? code ?? quantity ?? rateDate) && !namesCompany(column.heading);
    return isRateColumn(column) || (hasFigures(column) && !isOtherField);
  });
  if (rates.every((column) => column.meanings.amount && !isFirmNamedTotal(column, picker.grid))) {
    return [...rates, ...amounts].filter(hasFigures).map((rate) => {
      const isEstimate = namesEstimate(rate.owner ?? '');
      return {
        rate,
        hasOnlyAmounts: true,
        name: rate.owner ?? null,
        isEstimate,
        isBid: !isEstimate,
      };
    });
  }
  return rates.map((rate, at) => {
    const amount = amountBeside(rate, at, rates, amounts, picker);
    const isPlainRate =
      rate.meanings.rate === NAMED ||
      (!!rate.meanings.rate && !namesCompany(rate.heading) && (rates.length === 1 || !!amount));
    const name = rate.owner ?? ((!isPlainRate && withoutMoneyUnit(rate.heading)) || null);
    const isEstimate = namesEstimate(name ?? rate.heading);
    const isPriced =
      (hasFigures(rate) && (isRateColumn(rate) || isNumeric(rate))) ||
      (!!amount && hasFigures(amount));
    const isBid = isPriced && !isEstimate && !(name && namesStatistic(name));
    return { rate, amount, name, isEstimate, isBid };
  });
}

/** A column that is a supplier's only if the user says so. */
export function unlikelyOffer(rate: Column): Offer {
  return { rate, name: rate.heading || null, isEstimate: false, isBid: false };
}

/** Every column that could hold somebody's rates, whatever its heading says. */
export function findOffers(picker: ColumnPicker): Offer[] {
  const { quantity } = picker.fields;
  const likely = likelyOffers(picker);
  const taken = likely.flatMap(({ rate, amount }) => [rate, amount]);
  const others = picker
    .free()
    .filter((column) => !taken.includes(column) && hasFiguresOrSlips(column))
    .filter((column) => !quantity || !haveSameCells(column, quantity));
  return [...likely, ...others.map(unlikelyOffer)].sort((a, b) => a.rate.index - b.rate.index);
}

/** The free columns of figures that stand under a name of some kind. */
export function offeredColumns(picker: ColumnPicker): Column[] {
  return likelyOffers(picker)
    .filter(({ isBid, rate, hasOnlyAmounts }) => isBid && rate.heading && !hasOnlyAmounts)
    .map(({ rate }) => rate);
}
