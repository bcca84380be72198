import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { plural } from '@/lib/plural';
import { winnerOf } from '@/procurement/award';
import { Card } from '../Card';
import { DecisionStatus } from '../decisions/DecisionStatus';
import { ListBody } from '../ListBody';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { BidButtons } from './BidButtons';
import { LowestMark } from './BidRank';
import { Cells } from './Cells';
import { LineRates } from './LineRates';
import { Pinned } from './Pinned';
import { SupplierHeads } from './SupplierHeads';
import { TableTotals } from './TableTotals';
import type { Comparing } from './useBidDecisions';
import { useTable } from './useTable';

interface RateTableProps {
  comparing: Comparing;
  notices: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/**
 * A column for each supplier. A line's description runs across the screen above its rates, since a
 * column of its own would leave a phone room for only one supplier.
 */
export function RateTable({ comparing, notices, onRefresh }: RateTableProps) {
  const { project, tender } = comparing;
  const table = useTable(tender.quotations, project.currency);
  const { scrolled } = table;
  const onScroll = useAnimatedScrollHandler((event) => scrolled.set(event.contentOffset.x));
  const winner = winnerOf(tender);

  const header = (
    <>
      <Pinned table={table}>
        {notices}
        {winner && (
          <Card>
            <Text variant="strong">{`${winner.isPending ? 'To be awarded' : 'Awarded'} to ${winner.supplierName}`}</Text>
            <DecisionStatus record={winner} />
          </Card>
        )}
      </Pinned>
      <TableTotals table={table} />
      {!winner && !tender.stuck && (
        <Cells table={table}>{(bid) => <BidButtons bid={bid} {...comparing} />}</Cells>
      )}
      <Pinned table={table}>
        <SectionLabel
          trailing={
            table.overflows ? <Text variant="caption">Swipe for more</Text> : <LowestMark />
          }
        >{`Rates from ${plural(table.bids.length, 'supplier')}`}</SectionLabel>
      </Pinned>
    </>
  );

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      persistentScrollbar
      scrollEventThrottle={16}
      onScroll={onScroll}
    >
      <View style={{ width: table.width + 2 * table.gutter }}>
        <SupplierHeads table={table} />
        <ListBody
          data={tender.lines}
          keyExtractor={({ boqRef }) => boqRef}
          renderItem={({ item }) => <LineRates table={table} line={item} />}
          header={header}
          onRefresh={onRefresh}
        />
      </View>
    </Animated.ScrollView>
  );
}
