import type { CalcScope } from '@quoin/contract/calculations';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';

export function ScopeCard({ scope }: { scope: CalcScope }) {
  return (
    <>
      <SectionLabel>Scope</SectionLabel>
      <Card>
        <Text variant="strong">{scope.standard}</Text>
        <Points title="Assumptions" points={scope.assumptions} />
        <Points title="Not checked" points={scope.notChecked} />
      </Card>
    </>
  );
}

function Points({ title, points }: { title: string; points: string[] }) {
  return (
    <Column gap="xs">
      <Text variant="label">{title}</Text>
      {points.map((point) => (
        <Row key={point} align="flex-start">
          <Text aria-hidden variant="caption">
            •
          </Text>
          <Column fill>
            <Text variant="caption">{point}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
