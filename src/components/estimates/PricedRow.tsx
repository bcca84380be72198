import type { ListedRow } from '@/estimates/lineRows';
import type { Prices } from '@/estimates/usePrices';
import { LineRow } from './LineRow';
import { SectionRow } from './SectionRow';

interface PricedRowProps {
  row: ListedRow;
  prices: Pick<Prices, 'totals' | 'pricedOf'>;
  currency: string;
}

/** A heading or a line of an estimate that is only being read. */
export function PricedRow({ row, prices, currency }: PricedRowProps) {
  return row.type === 'section' ? (
    <SectionRow {...row} totals={prices.totals} currency={currency} />
  ) : (
    <LineRow line={row.line} priced={prices.pricedOf(row.line)} currency={currency} />
  );
}
