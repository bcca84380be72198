import type { Calculation } from '@quoin/contract/calculations';
import { router } from 'expo-router';
import { calculationLink } from '@/calculations/links';
import { revisionWrite } from '@/calculations/revisionWrite';
import { Card } from '@/components/Card';
import { CardHead } from '@/components/CardHead';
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
      <CardHead>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">
          {`${typeName} · Rev\u00a0${currentRevision} · ${formatAgo(updatedAt, now)}`}
        </Text>
      </CardHead>
      {edit ? <EditBadge edit={edit} /> : governing && <UtilisationBar check={governing} />}
    </Card>
  );
}
