import type { MoneyWriter } from '@quoin/contract/awardWords';
import type { QuotationPrices } from '@quoin/contract/quotations';
import { useSharedValue } from 'react-native-reanimated';
import type { Bid } from '@/procurement/award';
import { figureWidth, SPACE, typeStyle, useTextScale } from '@/theme';
import { useGutter, usePageWidth } from '../pageSize';

const LEAST_CHARACTERS = 11;
/** A figure a little smaller is better than a column cut off. */
const TIGHTEST_FIT = 0.9;
/** How much shows of the first column that does not fit. */
const GLIMPSE = 0.3;

export const CELL_PADDING = 6;
export const COLUMN_GAP = SPACE.xs;

/** Of two decimals, the one that prints longer, given that each shows two decimals or more. */
function wider(one: string, other: string) {
  const lengthOf = (text: string) => Math.max(text.length, `${text}.`.indexOf('.') + 3);
  return lengthOf(other) > lengthOf(one) ? other : one;
}

function neededWidth(bids: Bid[], prices: QuotationPrices[], write: MoneyWriter, scale: number) {
  let sum = bids.flatMap((bid) => [bid.total, bid.levelledTotal]).reduce(wider, '0');
  let rate = '0';
  for (const { lines, alternateLines } of prices) {
    for (const price of lines.concat(alternateLines)) {
      sum = wider(sum, price.amount ?? '0');
      rate = wider(rate, price.rate);
    }
  }
  const addition = bids.map(({ aboveLowest }) => aboveLowest).reduce(wider, '0');
  const widthOf = (characters: number, variant: 'code' | 'figure') =>
    figureWidth(characters, typeStyle(variant, scale).fontSize) + 2 * CELL_PADDING;
  return Math.max(
    widthOf(Math.max(write.money(sum).length, LEAST_CHARACTERS), 'code'),
    widthOf(`+${write.money(addition)}`.length, 'code'),
    // Two more leave room for the mark of the lowest rate.
    widthOf(write.rate(rate).length + 2, 'figure'),
  );
}

/** Columns share the screen if they can. If not, part of one more shows that the table scrolls. */
export function useTable(bids: Bid[], prices: QuotationPrices[], write: MoneyWriter) {
  const scrolled = useSharedValue(0);
  const gutter = useGutter();
  const visibleWidth = usePageWidth();
  const needed = neededWidth(bids, prices, write, useTextScale());

  const shareOf = (columns: number) =>
    Math.floor((visibleWidth + COLUMN_GAP) / columns) - COLUMN_GAP;
  const whole = Math.floor(visibleWidth / (needed + COLUMN_GAP) - GLIMPSE);
  const scrolling = whole > 0 ? shareOf(whole + GLIMPSE) : Math.min(needed, visibleWidth);
  const fits = shareOf(bids.length) >= needed * TIGHTEST_FIT;
  const columnWidth = fits ? shareOf(bids.length) : scrolling;
  const width = Math.max((columnWidth + COLUMN_GAP) * bids.length - COLUMN_GAP, visibleWidth);
  return {
    bids,
    write,
    scrolled,
    gutter,
    visibleWidth,
    columnWidth,
    width,
    overflows: width > visibleWidth,
  };
}

export type Table = ReturnType<typeof useTable>;
