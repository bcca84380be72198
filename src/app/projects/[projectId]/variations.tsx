import { useLocalSearchParams } from 'expo-router';
import { VariationsScreen } from '@/components/budget/VariationsScreen';

export default function VariationsRoute() {
  const { projectId, search } = useLocalSearchParams<{ projectId: string; search?: string }>();
  return <VariationsScreen key={search} projectId={projectId} search={search} />;
}
