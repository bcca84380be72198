import { subjectSchema } from '@quoin/contract/evidence';
import { useLocalSearchParams } from 'expo-router';
import { EvidenceScreen } from '@/components/evidence/EvidenceScreen';
import { NotFoundScreen } from '@/components/NotFoundScreen';

export default function EvidenceRoute() {
  const params = useLocalSearchParams<Record<'projectId' | 'subjectType' | 'subjectId', string>>();
  const subject = subjectSchema.safeParse({ type: params.subjectType, id: params.subjectId }).data;
  return subject ? (
    <EvidenceScreen projectId={params.projectId} subject={subject} />
  ) : (
    <NotFoundScreen />
  );
}
