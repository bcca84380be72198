import type { Figure } from '@quoin/contract/calcFigure';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useLargeText } from '@/theme';
import { Drawing } from './Drawing';

/** A calculation's figures under their titles. A revision from before there were any shows nothing. */
export function Figures({ figures }: { figures: readonly Figure[] }) {
  // A drawing's lettering cannot grow, so large text gets the same in words.
  const showsWords = useLargeText();
  if (figures.length === 0) return null;
  return (
    <Card>
      <Column gap="lg">
        {figures.map((figure) => (
          <Column key={figure.key} gap="xs">
            <Text variant="caption">{figure.title}</Text>
            <Drawing figure={figure} />
            {showsWords ? <Text>{figure.description}</Text> : null}
          </Column>
        ))}
      </Column>
    </Card>
  );
}
