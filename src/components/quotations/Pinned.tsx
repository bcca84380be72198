import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SPACE } from '@/theme';
import type { Table } from './useTable';

/** Stays where it is while the suppliers' columns scroll past. */
export function Pinned({ table, children }: { table: Table; children: ReactNode }) {
  const { scrolled, visibleWidth } = table;
  const hold = useAnimatedStyle(() => ({ transform: [{ translateX: scrolled.get() }] }));
  return (
    <Animated.View style={[{ width: visibleWidth, gap: SPACE.sm }, hold]}>{children}</Animated.View>
  );
}
