import { useLocalSearchParams } from 'expo-router';
import { TypesScreen } from '@/components/calculations/TypesScreen';

export default function CalculationTypesRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <TypesScreen projectId={projectId} />;
}
