import { View } from 'react-native';
import { formatMoney } from '@/lib/numbers';
import type { Bid } from '@/procurement/award';
import { defineStyles, SPACE, useLargeText } from '@/theme';
import { DecisionBadge } from '../decisions/DecisionStatus';
import { Text } from '../Text';
import { BidRank } from './BidRank';
import { Cells } from './Cells';
import type { Table } from './useTable';

/** Stays above the rates as they scroll, so it is kept short. The ranking has the names in full. */
export function SupplierHeads({ table }: { table: Table }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const largeNameLines = (bid: Bid) => (bid.missingRefs.length > 0 ? 1 : 2);
  const totalOf = (bid: Bid) => formatMoney(bid.levelledTotal, table.currency);
  return (
    <View style={[styles.heads, { paddingHorizontal: table.gutter }]}>
      <Cells
        table={table}
        toneOf={({ missingRefs }) => (missingRefs.length > 0 ? 'warning' : 'neutral')}
        spoken={(bid) =>
          `rank ${bid.rank}, levelled total ${totalOf(bid)}, ${bid.status}${bid.isPending ? ' once synced' : ''}`
        }
      >
        {(bid) => (
          <>
            <View style={styles.name}>
              <Text variant="label" numberOfLines={largeText ? largeNameLines(bid) : 3}>
                {bid.supplierName}
              </Text>
            </View>
            {bid.missingRefs.length > 0 && (
              <Text variant="tag" tone="warning">
                Levelled to
              </Text>
            )}
            <Text variant="code" tone="text">
              {totalOf(bid)}
            </Text>
            <BidRank bid={bid} currency={table.currency} />
          </>
        )}
      </Cells>
      <Cells table={table}>{(bid) => <DecisionBadge record={bid} />}</Cells>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  heads: {
    gap: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    marginBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  name: { flexGrow: 1, marginBottom: SPACE.xs },
}));
