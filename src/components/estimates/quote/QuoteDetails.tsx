import type { QuoteDetails as Details } from '@quoin/contract/quotes';
import { useState } from 'react';
import { Badge } from '@/components/Badge';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { daysUntil } from '@/estimates/forms';
import { useNow } from '@/lib/useNow';
import { optionsOf, QUOTE_DETAIL_NAMES, quoteDetailText } from '../wording';
import { QuoteDetailsSheet } from './QuoteDetailsSheet';

interface QuoteDetailsProps {
  details: Details;
  onSave?: (details: Details) => void;
}

export function QuoteDetails({ details, onSave }: QuoteDetailsProps) {
  const now = useNow();
  // Held from the tap, so that the typing is saved over the version that it began on.
  const [editing, setEditing] = useState<{ onDone: (details: Details) => void }>();
  const given = optionsOf(QUOTE_DETAIL_NAMES).filter(
    ({ value }) => value !== 'detail' && details[value],
  );

  return (
    <Card label="Details">
      {given.length === 0 && (
        <Text variant="caption">
          It names no client, reference, validity date, exclusions or terms yet.
        </Text>
      )}
      {given.map(({ value, label }) => (
        <Column key={value} gap="none">
          <Text variant="caption">{label}</Text>
          <Text numberOfLines={4}>{quoteDetailText(value, details[value]!)}</Text>
        </Column>
      ))}
      {details.validUntil && daysUntil(details.validUntil, now) < 0 ? (
        <Badge tone="warning" label="Its validity date has passed" />
      ) : null}
      {onSave && (
        <ButtonRow compact>
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={given.length > 0 ? 'Change details' : 'Add details'}
            onPress={() => setEditing({ onDone: onSave })}
          />
        </ButtonRow>
      )}
      {editing && (
        <QuoteDetailsSheet details={details} {...editing} onClose={() => setEditing(undefined)} />
      )}
    </Card>
  );
}
