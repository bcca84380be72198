import { View } from 'react-native';
import { shortNames } from '@/procurement/shortNames';
import { defineStyles, SPACE, useLargeText } from '@/theme';
import { Text } from '../Text';
import { BidRank } from './BidRank';
import { Cell, Cells } from './Cells';
import type { Table } from './useTable';

const DECIDED = {
  received: undefined,
  accepted: { word: 'Accepted', waiting: 'Accept pending', tone: 'success' },
  rejected: { word: 'Rejected', waiting: 'Reject pending', tone: 'danger' },
} as const;

/** Stays above the rates as they scroll, so it is kept short. The ranking has the names in full. */
export function SupplierHeads({ table }: { table: Table }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const { bids, write } = table;
  const names = shortNames(bids.map(({ supplierName }) => supplierName));
  return (
    <View style={[styles.heads, { paddingHorizontal: table.gutter }]}>
      <Cells>
        {bids.map((bid, place) => {
          const total = write.money(bid.levelledTotal);
          const decided = DECIDED[bid.status];
          const spoken = `${bid.supplierName}, rank ${bid.rank}, levelled total ${total}, ${bid.status}`;
          return (
            <Cell
              key={bid.id}
              table={table}
              tone="neutral"
              spoken={spoken + (bid.isPending ? ' once synced' : '')}
            >
              <View style={styles.name}>
                <Text variant="label" numberOfLines={largeText ? 1 : 3}>
                  {names[place]}
                </Text>
                {decided && (
                  <Text variant="tag" tone={bid.isPending ? 'warning' : decided.tone}>
                    {bid.isPending ? decided.waiting : decided.word}
                  </Text>
                )}
              </View>
              {bid.levelledTotal !== bid.total && (
                <Text variant="tag" tone="warning">
                  Levelled to
                </Text>
              )}
              <Text variant="code" tone="text">
                {total}
              </Text>
              {bid.isSetAside ? (
                <Text variant="caption">Not ranked</Text>
              ) : (
                <BidRank bid={bid} write={write} />
              )}
            </Cell>
          );
        })}
      </Cells>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  heads: {
    paddingVertical: SPACE.sm,
    marginBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  name: { flexGrow: 1, marginBottom: SPACE.xs },
}));
