import { withUnit } from '@quoin/contract/calcInputs';
import type { CalcResult } from '@quoin/contract/calculations';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatDecimal } from '@/lib/numbers';

/** What a calculation is made to find, besides a verdict: its answers and the loads that it gives. */
export function KeyResults({ results }: { results: CalcResult[] }) {
  return (
    <Column gap="xs">
      {results
        .filter(({ load, isAnswer }) => load ?? isAnswer)
        .map(({ key, label, display, unit }) => (
          <Row key={key} spread wrap gap="xs">
            <Text>{label}</Text>
            <Text variant="figure">{withUnit(formatDecimal(display), unit)}</Text>
          </Row>
        ))}
    </Column>
  );
}
