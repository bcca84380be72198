import { createContext, useContext, useEffect } from 'react';
import { useAnimatedScrollHandler, withTiming, type SharedValue } from 'react-native-reanimated';
import { QUICK_TIMING } from '@/theme/easing';

interface ScreenScroll {
  /** How far the body has scrolled, which the header follows. */
  offset?: SharedValue<number>;
  /** The header lies over the body, which starts this far down. */
  headerHeight: number;
  /** Tabs or a field stand directly above the body. */
  isUnderPinned?: boolean;
  /** How far up the body's fixed bar and floating button reach. */
  footHeight?: SharedValue<number>;
}

export const ScreenScrollContext = createContext<ScreenScroll>({ headerHeight: 0 });

/** Each rise in this count takes the body back to its top. */
export const RewindContext = createContext(0);

/** Ties a scrolling body to the header of the screen around it. */
export function useScreenScroll() {
  const { offset, headerHeight } = useContext(ScreenScrollContext);
  // A new body, such as another tab's, starts at its top.
  useEffect(() => offset?.set(withTiming(0, QUICK_TIMING)), [offset]);
  const onScroll = useAnimatedScrollHandler((event) => {
    // A body that another screen has just covered may report that it is nothing high, at its top.
    if (event.layoutMeasurement.height > 0) offset?.set(event.contentOffset.y);
  });
  return { onScroll, headerHeight };
}
