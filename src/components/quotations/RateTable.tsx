import { filterLines } from '@quoin/contract/lineComparison';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { useRates, type Rates } from '@/procurement/useRates';
import { SPACE, useLargeText } from '@/theme';
import { EmptyState } from '../EmptyState';
import { ListBody } from '../ListBody';
import { QueryContent } from '../sync/QueryContent';
import { EVERY_LINE, LineFilters, type LineFiltersProps } from './LineFilters';
import { LineRates } from './LineRates';
import { Pinned } from './Pinned';
import { StuckAward } from './StuckAward';
import { SupplierHeads } from './SupplierHeads';
import type { Comparing } from './useBidDecisions';
import { useTable } from './useTable';
import { WaitingNotice } from './WaitingNotice';

interface RateTableProps extends LineFiltersProps {
  comparing: Comparing;
}

export function RateTable(props: RateTableProps) {
  const query = useRates(props.comparing.tender);
  return (
    <QueryContent query={query} what="the rates">
      {(rates) => <Columns rates={rates} onRefresh={query.refetch} {...props} />}
    </QueryContent>
  );
}

interface ColumnsProps extends RateTableProps {
  rates: Rates;
  onRefresh: () => Promise<unknown>;
}

/**
 * A column for each supplier. A line's description runs across the screen above its rates, since a
 * column of its own would leave a phone room for only one supplier.
 */
function Columns({ comparing, rates, filter, onFilter, onRefresh }: ColumnsProps) {
  const { tender, write, settle } = comparing;
  const table = useTable(tender.quotations, rates.prices, write);
  const { scrolled } = table;
  const onScroll = useAnimatedScrollHandler((event) => scrolled.set(event.contentOffset.x));
  const applied = useDeferredValue(filter);
  const lines = filterLines(rates.lines, rates.compare, applied);
  const list = useRef<FlashListRef<(typeof lines)[number]>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [applied]);
  const largeText = useLargeText();

  const filters = <LineFilters filter={filter} onFilter={onFilter} />;
  const header = (largeText || tender.stuck || tender.waiting.length > 0) && (
    <Pinned table={table}>
      <StuckAward {...comparing} />
      <WaitingNotice tender={tender} />
      {largeText && filters}
    </Pinned>
  );
  const empty = (
    <Pinned table={table}>
      <EmptyState
        icon="search-outline"
        title="No lines match"
        action={{
          variant: 'secondary',
          label: 'Show all lines',
          onPress: () => onFilter(EVERY_LINE),
        }}
      />
    </Pinned>
  );

  return (
    <>
      {!largeText && (
        <View style={{ paddingHorizontal: table.gutter, paddingTop: SPACE.xs }}>{filters}</View>
      )}
      <Animated.ScrollView
        horizontal
        bounces={false}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={onScroll}
      >
        <View style={{ width: table.width + 2 * table.gutter }}>
          <SupplierHeads table={table} />
          <ListBody
            ref={list}
            data={lines}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <LineRates table={table} line={item} compared={rates.compare(item)} onOpen={settle} />
            )}
            header={header}
            empty={empty}
            onRefresh={onRefresh}
          />
        </View>
      </Animated.ScrollView>
    </>
  );
}
