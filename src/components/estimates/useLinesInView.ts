import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Line } from '@/estimates/content';

/** Scrolls to the lines that were added in the search on the way back, and up to a refusal. */
export function useLinesInView(count: number, isRefused: boolean) {
  const list = useRef<FlashListRef<Line>>(null);
  const countOnLeaving = useRef<number>(undefined);
  const isFocused = useIsFocused();

  useEffect(() => {
    const before = countOnLeaving.current ?? count;
    countOnLeaving.current = isFocused ? undefined : before;
    if (!isFocused) return;
    if (before > 0 && count > before) list.current?.scrollToEnd({ animated: false });
    else if (isRefused) list.current?.scrollToTop({ animated: false });
  }, [isFocused, count, isRefused]);

  return list;
}
