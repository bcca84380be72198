import { useLocalSearchParams } from 'expo-router';
import { LoadPathScreen } from '@/components/calculations/LoadPathScreen';

export default function LoadPathRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <LoadPathScreen projectId={projectId} />;
}
