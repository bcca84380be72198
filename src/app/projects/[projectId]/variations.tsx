import { useLocalSearchParams } from 'expo-router';
import { VariationsScreen } from '@/components/budget/VariationsScreen';

export default function VariationsRoute() {
  const { projectId, variationId } = useLocalSearchParams<{
    projectId: string;
    variationId?: string;
  }>();
  return <VariationsScreen key={variationId} projectId={projectId} variationId={variationId} />;
}
