import { useLocalSearchParams } from 'expo-router';
import { VariationsScreen } from '@/components/budget/VariationsScreen';

export default function VariationsRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <VariationsScreen projectId={projectId} />;
}
