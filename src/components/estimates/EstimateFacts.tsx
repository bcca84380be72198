import { Badge } from '@/components/Badge';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { StatusBadge } from './StatusBadge';
import type { Editor } from './WithEstimate';

export function EstimateFacts({ estimate: { saved, saveState, marks }, isEditor }: Editor) {
  const now = useNow();
  if (!saved) return null;
  const { serverVersion, updatedByName, updatedAt } = saved;
  const isAsSaved = saveState === 'synced';
  return (
    <Row wrap>
      <Text variant="caption">
        {isAsSaved
          ? `Version ${serverVersion} · ${updatedByName} · ${formatAgo(updatedAt, now)}`
          : `Last saved as version ${serverVersion}`}
      </Text>
      <StatusBadge {...marks} version={isAsSaved ? serverVersion : undefined} />
      {!isEditor && <Badge icon="eye" label="Read-only for viewers" />}
    </Row>
  );
}
