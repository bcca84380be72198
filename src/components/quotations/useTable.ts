import { useSharedValue } from 'react-native-reanimated';
import { formatMoney, formatRate } from '@/lib/numbers';
import type { Bid } from '@/procurement/award';
import { figureWidth, SPACE, typeStyle, useTextScale } from '@/theme';
import { useGutter, usePageWidth } from '../pageSize';

const LEAST_CHARACTERS = 12;
export const CELL_PADDING = 6;
export const COLUMN_GAP = SPACE.xs;

/** The decimal that prints longest, given that each shows two decimals or more. */
function widest(decimals: string[]) {
  const lengthOf = (text: string) => Math.max(text.length, `${text}.`.indexOf('.') + 3);
  return decimals.reduce((a, b) => (lengthOf(b) > lengthOf(a) ? b : a), '0');
}

/** Columns share the screen, and grow to hold their figures until one fills it. */
export function useTable(bids: Bid[], currency: string) {
  const scrolled = useSharedValue(0);
  const scale = useTextScale();
  const gutter = useGutter();
  const visibleWidth = usePageWidth();

  const prices = bids.flatMap(({ lines }) => lines);
  const totals = bids.flatMap((bid) => [bid.total, bid.levelledTotal]);
  const sum = widest(totals.concat(prices.map(({ amount }) => amount ?? '0')));
  const addition = widest(bids.flatMap((bid) => [bid.aboveLowest, bid.allowance]));
  const rate = widest(prices.map((price) => price.rate));
  const widthOf = (characters: number, variant: 'code' | 'figure') =>
    figureWidth(characters, typeStyle(variant, scale).fontSize) + 2 * CELL_PADDING;

  const gaps = COLUMN_GAP * (bids.length - 1);
  const wanted = Math.max(
    Math.floor((visibleWidth - gaps) / bids.length),
    widthOf(Math.max(formatMoney(sum, currency).length, LEAST_CHARACTERS), 'code'),
    widthOf(`+${formatMoney(addition, currency)}`.length, 'code'),
    // Two more leave room for the mark of the lowest rate.
    widthOf(formatRate(rate, currency).length + 2, 'figure'),
  );
  const columnWidth = Math.min(wanted, visibleWidth);
  const width = Math.max(columnWidth * bids.length + gaps, visibleWidth);
  const overflows = width > visibleWidth + gutter;
  return { bids, currency, scrolled, gutter, visibleWidth, columnWidth, width, overflows };
}

export type Table = ReturnType<typeof useTable>;
