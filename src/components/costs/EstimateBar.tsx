import { router } from 'expo-router';
import { Button, ButtonRow } from '@/components/Button';
import { totalText } from '@/components/estimates/wording';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { estimateLink } from '@/estimates/links';
import type { KnownEstimate } from '@/estimates/useEstimates';
import { plural } from '@/lib/plural';

interface EstimateBarProps {
  estimate: KnownEstimate;
  total: string | undefined;
  currency: string;
}

/** The running total of the estimate that the search is adding to. */
export function EstimateBar({ estimate, total, currency }: EstimateBarProps) {
  const { projectId, estimateId, content } = estimate;
  return (
    <ButtonRow>
      <Column accessible gap="none" style={{ flexGrow: 4, justifyContent: 'center' }}>
        <Text variant="caption">{`Total of ${plural(content?.lines.length ?? 0, 'line')}`}</Text>
        <Text variant="figure" tone={total ? undefined : 'neutral'}>
          {totalText(total, currency)}
        </Text>
      </Column>
      <Button
        label="View estimate"
        onPress={() => router.dismissTo(estimateLink(projectId, estimateId))}
      />
    </ButtonRow>
  );
}
