import { useLocalSearchParams } from 'expo-router';
import { CostCodeScreen } from '@/components/budget/CostCodeScreen';

export default function CostCodeRoute() {
  const { projectId, code = '' } = useLocalSearchParams<{ projectId: string; code?: string }>();
  return <CostCodeScreen projectId={projectId} costCode={code} />;
}
