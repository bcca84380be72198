import type { Calculation } from '@quoin/contract/calculations';
import { router } from 'expo-router';
import { calculationLink } from '@/calculations/links';
import { revisionWrite } from '@/calculations/revisionWrite';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useQueueItems } from '@/sync/useQueue';
import { EditBadge } from './badges';
import { UtilisationBar } from './UtilisationBar';

export function CalculationCard({ calculation }: { calculation: Calculation }) {
  const { id, projectId, title, typeName, currentRevision, updatedAt, governing } = calculation;
  const [edit] = useQueueItems(revisionWrite, { record: id });
  const now = useNow();
  return (
    <Card onPress={() => router.navigate(calculationLink(projectId, id))}>
      <Row>
        <Column fill gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">
            {`${typeName} · Rev\u00a0${currentRevision} · ${formatAgo(updatedAt, now)}`}
          </Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
      {edit ? <EditBadge edit={edit} /> : <UtilisationBar check={governing} />}
    </Card>
  );
}
