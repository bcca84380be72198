import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SPACE, useLargeText } from '@/theme';
import { BodyFrame, useBodyScroller, type BodyProps } from './BodyFrame';
import { Column } from './Layout';
import { useGutter } from './pageSize';
import { ScreenScrollContext } from './screenScroll';

type OwnedProps =
  'onRefresh' | 'onScroll' | 'contentContainerStyle' | 'ListHeaderComponent' | 'ListEmptyComponent';

interface ListBodyProps<Item> extends BodyProps, Omit<FlashListProps<Item>, OwnedProps> {
  /** Stay above the list on a compact screen. Under a large title, or with large text, they scroll. */
  filters?: ReactNode;
  /** What the filters are set to. When it changes, the list starts again from its top. */
  filteredBy?: unknown;
  /** Scrolls with the list, above its first item. */
  header?: ReactNode;
  empty?: ReactElement;
  /** Leaves a gap between items, as cards need. */
  spaced?: boolean;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** For a header over rows, which bring their own space. */
export const ON_FIRST_ROW = { marginBottom: -SPACE.md };

// Wrapping a component loses its type parameter.
const FollowedList = Animated.createAnimatedComponent(FlashList) as unknown as typeof FlashList;

/** A screen's content as a recycling list. */
export function ListBody<Item>({
  filters,
  filteredBy,
  header,
  empty,
  spaced,
  footer,
  floatingAction,
  onRefresh,
  ref,
  ...list
}: ListBodyProps<Item>) {
  const scroller = useBodyScroller({ footer, floatingAction, onRefresh });
  const ownRef = useRef<FlashListRef<Item>>(null);
  const view = ref ?? ownRef;
  const gutter = useGutter();
  const { headerHeight, isUnderPinned } = useContext(ScreenScrollContext);
  const isCompact = headerHeight === 0;
  const pinsFilters = !useLargeText() && isCompact && Boolean(filters);
  const looseFilters = !pinsFilters && filters;
  useEffect(() => {
    if (pinsFilters) view.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view, pinsFilters, filteredBy]);

  return (
    <>
      {pinsFilters && (
        <View
          style={[styles.filters, isUnderPinned && styles.apart, { paddingHorizontal: gutter }]}
        >
          {filters}
        </View>
      )}
      <BodyFrame
        footer={footer}
        floatingAction={floatingAction}
        scrollTo={(offset) => view.current?.scrollToOffset({ offset, animated: true })}
      >
        <FollowedList
          ref={view}
          {...scroller}
          // Otherwise a record added at the top would arrive out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            looseFilters || header ? (
              <Column>
                {looseFilters}
                {header}
                {/* Leaves a gap under the header only if that has drawn something. */}
                <View />
              </Column>
            ) : undefined
          }
          ListEmptyComponent={empty}
          ItemSeparatorComponent={spaced ? Gap : undefined}
          {...list}
        />
      </BodyFrame>
    </>
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  apart: { paddingTop: SPACE.sm },
  gap: { height: SPACE.md },
});
