import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { Content } from '@/estimates/content';
import type { Totals } from '@/estimates/usePrices';
import { plural } from '@/lib/plural';
import { percentText, totalText } from './wording';

interface MarkupListProps {
  content: { lines: unknown[] } & Pick<Content, 'markups'>;
  totals: Pick<Totals, 'subtotal' | 'markups'> | undefined;
  currency: string;
  onPress?: (index: number) => void;
}

/** The way from a subtotal to its total. */
export function MarkupList({ content, totals, currency, onPress }: MarkupListProps) {
  const figureTone = totals ? undefined : 'neutral';
  return (
    <Card rows>
      <ListRow
        title="Subtotal"
        subtitle={plural(content.lines.length, 'line')}
        figure={totalText(totals?.subtotal, currency)}
        figureTone={figureTone}
      />
      {content.markups.map((markup, index) => (
        <ListRow
          key={index}
          title={markup.label}
          subtitle={percentText(markup)}
          figure={totalText(totals?.markups[index]?.amount, currency)}
          figureTone={figureTone}
          onPress={onPress && (() => onPress(index))}
        />
      ))}
    </Card>
  );
}
