import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, usePalette, type Tone } from '@/theme';
import { RoomContext } from '../Room';
import { Tappable } from '../Tappable';
import { CELL_PADDING, COLUMN_GAP, type Table } from './useTable';

/** A row of one `Cell` for each supplier. */
export function Cells({ children }: { children: ReactNode }) {
  return <View style={styles.cells}>{children}</View>;
}

interface CellProps {
  table: Table;
  /** What a screen reader says. */
  spoken: string;
  tone?: Tone;
  onPress?: () => void;
  children: ReactNode;
}

export function Cell({ table: { columnWidth }, spoken, tone, onPress, children }: CellProps) {
  const { wash, outline } = usePalette();
  const style = [styles.cell, { width: columnWidth, backgroundColor: tone && wash[tone] }];
  const content = <RoomContext value={columnWidth - 2 * CELL_PADDING}>{children}</RoomContext>;
  return onPress ? (
    <Tappable aria-label={spoken} onPress={onPress} style={[style, { borderColor: outline }]}>
      {content}
    </Tappable>
  ) : (
    <View role="group" accessible aria-label={spoken} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: COLUMN_GAP },
  cell: {
    minHeight: SIZE.target,
    padding: CELL_PADDING - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.badge,
  },
});
