import { useLocalSearchParams } from 'expo-router';
import { ConflictScreen } from '@/components/calculations/ConflictScreen';

export default function ConflictRoute() {
  const { projectId, calculationId, item } = useLocalSearchParams<{
    projectId: string;
    calculationId: string;
    item?: string;
  }>();
  return <ConflictScreen projectId={projectId} calculationId={calculationId} item={item} />;
}
