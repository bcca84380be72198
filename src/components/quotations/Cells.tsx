import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bid } from '@/procurement/award';
import { RADIUS, usePalette, type Tone } from '@/theme';
import { RoomContext } from '../Room';
import { CELL_PADDING, COLUMN_GAP, type Table } from './useTable';

interface CellsProps {
  table: Table;
  /** What a screen reader says after the supplier's name. Left out for cells that hold buttons. */
  spoken?: (bid: Bid) => string;
  toneOf?: (bid: Bid) => Tone | undefined;
  children: (bid: Bid) => ReactNode;
}

/** One cell for each supplier. */
export function Cells({ table, spoken, toneOf, children }: CellsProps) {
  const { wash } = usePalette();
  return (
    <View style={styles.cells}>
      {table.bids.map((bid) => {
        const tone = toneOf?.(bid);
        return (
          <View
            key={bid.id}
            role="group"
            accessible={Boolean(spoken)}
            aria-label={spoken ? `${bid.supplierName}, ${spoken(bid)}` : bid.supplierName}
            style={[
              spoken ? styles.words : styles.controls,
              { width: table.columnWidth, backgroundColor: tone && wash[tone] },
            ]}
          >
            <RoomContext value={table.columnWidth - 2 * CELL_PADDING}>{children(bid)}</RoomContext>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: COLUMN_GAP },
  // A lone Accept stays level with the others, and never takes the place of Reject.
  controls: { justifyContent: 'flex-end', paddingRight: 2 * CELL_PADDING },
  words: { padding: CELL_PADDING, borderRadius: RADIUS.badge },
});
