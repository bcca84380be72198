import { useLocalSearchParams } from 'expo-router';
import { NewCalculationScreen } from '@/components/calculations/NewCalculationScreen';

export default function CalculationTypesRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <NewCalculationScreen projectId={projectId} />;
}
