import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { totalText } from './wording';

export function GrandTotal({ total, currency }: { total: string | undefined; currency: string }) {
  const text = totalText(total, currency);
  return (
    <Row
      accessible
      role="group"
      aria-label={`Total ${text}`}
      aria-live="polite"
      spread
      wrap
      gap="xs"
    >
      <Text variant="strong">Total</Text>
      <Text variant="figureLarge" tone={total ? undefined : 'neutral'}>
        {text}
      </Text>
    </Row>
  );
}
