import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import type { Bid } from '@/procurement/award';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Cells } from './Cells';
import { Pinned } from './Pinned';
import type { Table } from './useTable';

const hasGaps = ({ missingRefs }: Bid) => missingRefs.length > 0;

/** How each levelled total is made up. Nothing where every supplier priced every line. */
export function TableTotals({ table }: { table: Table }) {
  if (!table.bids.some(hasGaps)) return null;
  const money = (amount: string) => formatMoney(amount, table.currency);
  const spokenGaps = (bid: Bid) =>
    hasGaps(bid)
      ? `plus ${money(bid.allowance)} for ${plural(bid.missingRefs.length, 'line')} not priced`
      : 'complete';
  return (
    <Column gap="xs">
      <Pinned table={table}>
        <Column gap="none">
          <Text variant="strong">As quoted</Text>
          <Text variant="caption">
            The totals above are levelled: each line not priced is added at the highest rival rate.
          </Text>
        </Column>
      </Pinned>
      <Cells
        table={table}
        toneOf={(bid) => (hasGaps(bid) ? 'warning' : undefined)}
        spoken={(bid) => `quoted ${money(bid.total)}, ${spokenGaps(bid)}`}
      >
        {(bid) => (
          <>
            <Text variant="code" tone="text">
              {money(bid.total)}
            </Text>
            {hasGaps(bid) ? (
              <Text variant="code" tone="warning">{`+${money(bid.allowance)}`}</Text>
            ) : (
              <Text variant="caption">Complete</Text>
            )}
          </>
        )}
      </Cells>
    </Column>
  );
}
