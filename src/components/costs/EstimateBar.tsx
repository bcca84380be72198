import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { totalText } from '@/components/estimates/wording';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { estimateLink } from '@/estimates/links';
import { plural } from '@/lib/plural';
import type { KnownEstimate } from '@/services/useEstimates';
import { useLargeText } from '@/theme';

interface EstimateBarProps {
  estimate: KnownEstimate;
  total: string | undefined;
  currency: string;
}

/** The running total of the estimate that the search is adding to. */
export function EstimateBar({ estimate, total, currency }: EstimateBarProps) {
  const { projectId, estimateId, content } = estimate;
  const largeText = useLargeText();
  return (
    <Row spread wrap>
      <Column accessible gap="none">
        <Text variant="caption">{`Total of ${plural(content?.lines.length ?? 0, 'line')}`}</Text>
        <Text variant="figure" tone={total ? undefined : 'neutral'}>
          {totalText(total, currency)}
        </Text>
      </Column>
      <Button
        label={largeText ? 'View' : 'View estimate'}
        spokenLabel="View estimate"
        onPress={() => router.dismissTo(estimateLink(projectId, estimateId))}
      />
    </Row>
  );
}
