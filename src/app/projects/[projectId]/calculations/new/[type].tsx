import { useLocalSearchParams } from 'expo-router';
import { NewCalculationScreen } from '@/components/calculations/NewCalculationScreen';

export default function NewCalculationRoute() {
  const { projectId, type } = useLocalSearchParams<{ projectId: string; type: string }>();
  return <NewCalculationScreen projectId={projectId} type={type} />;
}
