import type { Calculation } from '@quoin/contract/calculations';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useLargeText } from '@/theme';
import { VerdictBadge } from './badges';
import { utilisationShift, utilisationText, verdictTone } from './wording';

type Check = Calculation['governing'];

interface UtilisationBarProps {
  check: Check;
  /** The same check before a change, to show beside it. */
  before?: Check;
  trailing?: ReactNode;
}

export function UtilisationBar({ check, before, trailing }: UtilisationBarProps) {
  const largeText = useLargeText();
  return (
    <Column gap="sm">
      <Row spread wrap={largeText}>
        <Text>{check.label}</Text>
        <Row wrap>
          <Text variant="figure">{utilisationShift(before, check)}</Text>
          <VerdictBadge pass={check.pass} />
          {trailing}
        </Row>
      </Row>
      <ProgressBar
        label={`${check.label} utilisation`}
        value={check.utilisation}
        valueText={utilisationText(check)}
        tone={verdictTone(check)}
      />
    </Column>
  );
}
