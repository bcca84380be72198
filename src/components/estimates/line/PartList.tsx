import { COST_KIND_NAMES } from '@quoin/contract/estimates';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { Part } from '@/estimates/line';
import { joined } from '@/lib/joined';
import { partText, rateText, RECALCULATING } from '../wording';

interface PartListProps {
  parts: Part[];
  /** The server's sum of these very parts. */
  rate: string | undefined;
  unit: string;
  currency: string;
  onPress?: (index: number) => void;
}

export function PartList({ parts, rate, unit, currency, onPress }: PartListProps) {
  return (
    <Card rows label="Build-up">
      {parts.map((part, index) => (
        <ListRow
          key={index}
          title={part.description}
          subtitle={joined([COST_KIND_NAMES[part.kind], partText(part, currency), part.code])}
          onPress={onPress && (() => onPress(index))}
        />
      ))}
      <ListRow
        title="Built-up rate"
        figure={rate ? rateText(rate, currency) : RECALCULATING}
        unit={rate && unit && `/${unit}`}
        figureTone={rate ? 'accent' : 'neutral'}
      />
    </Card>
  );
}
