import { useLocalSearchParams } from 'expo-router';
import {
  NewCalculationScreen,
  type NewCalculationParams,
} from '@/components/calculations/NewCalculationScreen';

export default function NewCalculationRoute() {
  const { projectId, type, copyOf } = useLocalSearchParams<NewCalculationParams>();
  return <NewCalculationScreen projectId={projectId} type={type} copyOf={copyOf} />;
}
