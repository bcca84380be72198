import { netQuantity, rowQuantity, type DimensionRow } from '@quoin/contract/dimensions';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatDecimal } from '@/lib/numbers';
import { joined, rowText } from '../wording';

interface DimensionListProps {
  rows: DimensionRow[];
  unit: string;
  onPress?: (index: number) => void;
}

export function DimensionList({ rows, unit, onPress }: DimensionListProps) {
  const net = netQuantity(rows);
  return (
    <Card rows label="Dimensions">
      {rows.map((row, index) => (
        <ListRow
          key={index}
          title={row.label || `Row ${index + 1}`}
          subtitle={joined([row.deduct && 'Deduct', rowText(row)], ' ')}
          figure={formatDecimal(rowQuantity(row).toFixed())}
          onPress={onPress && (() => onPress(index))}
        />
      ))}
      <ListRow
        title="Net quantity"
        figure={formatDecimal(net)}
        unit={unit}
        figureTone={Number(net) > 0 ? 'accent' : 'danger'}
      />
    </Card>
  );
}
