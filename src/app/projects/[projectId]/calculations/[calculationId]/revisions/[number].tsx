import { useLocalSearchParams } from 'expo-router';
import { RevisionScreen } from '@/components/calculations/RevisionScreen';

export default function RevisionRoute() {
  const { projectId, calculationId, number } = useLocalSearchParams<{
    projectId: string;
    calculationId: string;
    number: string;
  }>();
  return (
    <RevisionScreen projectId={projectId} calculationId={calculationId} number={Number(number)} />
  );
}
