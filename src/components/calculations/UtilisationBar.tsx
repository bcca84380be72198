import type { CheckSummary as Check } from '@quoin/contract/calculations';
import type { ReactNode } from 'react';
import type { Doubt } from '@/calculations/listing';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useTextScale } from '@/theme';
import { VerdictBadge } from './badges';
import { utilisationShift, utilisationText, verdictTone } from './wording';

interface UtilisationBarProps {
  check: Check;
  /** The same check before a change, to show beside it. */
  before?: Check;
  doubt?: Doubt;
  trailing?: ReactNode;
}

/** A reading that would leave the label less than this moves under it. */
const LEAST_LABEL_WIDTH = 96;

export function UtilisationBar({ check, before, doubt, trailing }: UtilisationBarProps) {
  const flexBasis = LEAST_LABEL_WIDTH * useTextScale();
  return (
    <Column gap="sm">
      <Row wrap>
        <Text style={{ flexBasis, flexGrow: 1 }}>{check.label}</Text>
        <Row wrap>
          <Text variant="figure">{utilisationShift(before, check)}</Text>
          <VerdictBadge pass={check.pass} doubt={doubt} />
          {trailing}
        </Row>
      </Row>
      <ProgressBar
        label={`${check.label} utilisation`}
        value={check.utilisation}
        valueText={utilisationText(check)}
        tone={verdictTone(check, doubt)}
      />
    </Column>
  );
}
