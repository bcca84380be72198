import { useLocalSearchParams } from 'expo-router';
import { EstimateScreen } from '@/components/estimates/EstimateScreen';
import type { EstimateParams } from '@/components/estimates/WithEstimate';

export default function EstimateRoute() {
  const { projectId, estimateId } = useLocalSearchParams<EstimateParams>();
  return <EstimateScreen projectId={projectId} estimateId={estimateId} />;
}
