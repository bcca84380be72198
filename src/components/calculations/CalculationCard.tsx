import { router } from 'expo-router';
import { calculationLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { useCurrentRevision } from '@/calculations/useCalculations';
import { Card } from '@/components/Card';
import { CardHead } from '@/components/CardHead';
import { Text } from '@/components/Text';
import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { DoubtBadge, EditBadge, SignOffBadge } from './badges';
import { KeyResults } from './KeyResults';
import { UtilisationBar } from './UtilisationBar';
import { engineText } from './wording';

export function CalculationCard({ calculation }: { calculation: Listed }) {
  const { id, projectId, title, typeName, member, currentRevision, updatedAt } = calculation;
  const [edit] = calculation.edits;
  const revision = currentRevision > 0 ? `Rev\u00a0${currentRevision}` : 'New';
  const now = useNow();
  return (
    <Card onPress={() => router.navigate(calculationLink(projectId, id))}>
      <CardHead>
        <Text variant="strong">{title}</Text>
        {member && !edit ? (
          <Text variant="caption" tone="text">
            {engineText(member)}
          </Text>
        ) : null}
        <Text variant="caption">{`${typeName} · ${revision} · ${formatAgo(updatedAt, now)}`}</Text>
      </CardHead>
      {edit ? <EditBadge edit={edit} /> : <Headline calculation={calculation} />}
    </Card>
  );
}

function Headline({ calculation }: { calculation: Listed }) {
  const { governing, doubt, signOff, queuedSignOff } = calculation;
  return (
    <>
      {governing ? (
        <UtilisationBar check={governing} doubt={doubt} />
      ) : (
        <Loads calculation={calculation} />
      )}
      {doubt && !governing?.pass && <DoubtBadge doubt={doubt} />}
      {(signOff ?? queuedSignOff) && <SignOffBadge signOff={signOff} queued={queuedSignOff} />}
    </>
  );
}

function Loads({ calculation }: { calculation: Listed }) {
  const revision = useCurrentRevision(calculation).data;
  return (
    revision?.number === calculation.currentRevision && <KeyResults results={revision.results} />
  );
}
