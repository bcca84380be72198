import type { DimensionRow } from '@quoin/contract/dimensions';
import { Badge } from '@/components/Badge';
import type { RowSource } from '@/estimates/measuredRows';
import { quantityText } from './wording';

function flagsOf({ measuredUnit }: DimensionRow, source: RowSource | undefined) {
  if (!source) return [];
  const { measurement, newFigure, isSuperseded } = source;
  return [
    measurement ? '' : 'Measurement deleted',
    isSuperseded ? 'Drawing superseded' : '',
    newFigure
      ? `Drawing now gives ${quantityText({ quantity: newFigure, unit: measuredUnit ?? '' })}`
      : '',
  ].filter(Boolean);
}

interface DrawingFlagsProps {
  rows: DimensionRow[];
  findSource: (row: DimensionRow) => RowSource | undefined;
}

const MOST_SHOWN = 3;

/** How the drawings differ now from what these rows took. */
export function DrawingFlags({ rows, findSource }: DrawingFlagsProps) {
  const flags = [...new Set(rows.flatMap((row) => flagsOf(row, findSource(row))))];
  const labels = flags.length > MOST_SHOWN ? ['The drawings have changed'] : flags;
  return labels.map((label) => <Badge key={label} tone="warning" label={label} />);
}
