import { useLocalSearchParams } from 'expo-router';
import { CalculationScreen } from '@/components/calculations/CalculationScreen';

export default function CalculationRoute() {
  const { projectId, calculationId } = useLocalSearchParams<{
    projectId: string;
    calculationId: string;
  }>();
  return <CalculationScreen projectId={projectId} calculationId={calculationId} />;
}
