import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ListedRow } from '@/estimates/lineRows';
import type { OpenEstimate } from '@/estimates/useEstimates';

/** Scrolls to the line that a link names, to what the user has just added, and up to a refusal. */
export function useLinesInView(
  rows: ListedRow[],
  estimate: OpenEstimate,
  hasRefusedLines: boolean,
) {
  const { content, saveState, unsynced } = estimate;
  const list = useRef<FlashListRef<ListedRow>>(null);
  const lastShown = useRef(content);
  const isFocused = useIsFocused();
  const count = content.lines.length + content.sections.length;
  const isRefused = hasRefusedLines || saveState === 'failed';

  const scroll = useEffectEvent(() => {
    const { sections, lines } = lastShown.current;
    const known = new Set([...sections, ...lines].map(({ id }) => id));
    const index = rows.findIndex(({ id }) => !known.has(id));
    lastShown.current = content;
    if (isRefused) list.current?.scrollToTop({ animated: false });
    else if (unsynced.draft && index > 0)
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });

  useEffect(() => {
    if (isFocused) scroll();
  }, [isFocused, count, isRefused]);

  const { lineId } = useLocalSearchParams<{ lineId?: string }>();
  const showLinked = useEffectEvent(() => {
    const index = rows.findIndex(({ id }) => id === lineId);
    if (index > 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => showLinked(), [lineId]);

  return list;
}
