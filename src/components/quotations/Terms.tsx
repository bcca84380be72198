import { formatDate } from '@/lib/dates';
import type { Bid } from '@/procurement/award';
import { Column } from '../Layout';
import { Text } from '../Text';

export function Terms({ bid: { validUntil, hasLapsed, leadTime, qualifications } }: { bid: Bid }) {
  const terms = [
    validUntil && !hasLapsed && `Valid until ${formatDate(validUntil)}`,
    leadTime && `Lead time: ${leadTime}`,
  ].filter(Boolean);
  return (
    <>
      {terms.length > 0 && <Text variant="caption">{terms.join(' · ')}</Text>}
      {qualifications ? (
        <Column gap="none">
          <Text variant="label">Qualifications</Text>
          <Text variant="caption" tone="text">
            {qualifications}
          </Text>
        </Column>
      ) : null}
    </>
  );
}
