import { useLocalSearchParams } from 'expo-router';
import { CostSearchScreen } from '@/components/costs/CostSearchScreen';

export default function CostSearchRoute() {
  const params = useLocalSearchParams<{ projectId: string; estimateId?: string }>();
  return <CostSearchScreen projectId={params.projectId} estimateId={params.estimateId} />;
}
