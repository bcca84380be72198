import { calculationLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { useCurrentRevision } from '@/calculations/useCalculations';
import { Card } from '@/components/Card';
import { CardHead } from '@/components/CardHead';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { DoubtBadge, EditBadge, SignOffBadge } from './badges';
import { TypeSketch } from './figure/TypeSketch';
import { KeyResults } from './KeyResults';
import { MemberName } from './MemberName';
import { UtilisationBar } from './UtilisationBar';

export function CalculationCard({ calculation }: { calculation: Listed }) {
  const { id, projectId, type, typeName, currentRevision, updatedAt } = calculation;
  const { signOff, queuedSignOff } = calculation;
  const [edit] = calculation.edits;
  const revision = currentRevision > 0 ? `Rev\u00a0${currentRevision}` : 'New';
  const now = useNow();
  return (
    <Card link={calculationLink(projectId, id)}>
      <CardHead picture={<TypeSketch type={type} />}>
        <MemberName calculation={calculation} />
      </CardHead>
      {edit ? <EditBadge edit={edit} /> : <Headline calculation={calculation} />}
      <Row spread wrap gap="xs">
        <Text variant="caption">{`${typeName} · ${revision} · ${formatAgo(updatedAt, now)}`}</Text>
        {!edit && (signOff ?? queuedSignOff) && (
          <SignOffBadge signOff={signOff} queued={queuedSignOff} />
        )}
      </Row>
    </Card>
  );
}

function Headline({ calculation }: { calculation: Listed }) {
  const { governing, doubt } = calculation;
  return (
    <>
      {governing ? (
        <UtilisationBar check={governing} doubt={doubt} />
      ) : (
        <Loads calculation={calculation} />
      )}
      {doubt && !governing?.pass && <DoubtBadge doubt={doubt} />}
    </>
  );
}

function Loads({ calculation }: { calculation: Listed }) {
  const revision = useCurrentRevision(calculation).data;
  return (
    revision?.number === calculation.currentRevision && <KeyResults results={revision.results} />
  );
}
