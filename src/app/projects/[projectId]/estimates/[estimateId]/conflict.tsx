import { useLocalSearchParams } from 'expo-router';
import { EstimateConflictScreen } from '@/components/estimates/conflict/EstimateConflictScreen';
import type { EstimateParams } from '@/components/estimates/WithEstimate';

export default function EstimateConflictRoute() {
  const { projectId, estimateId } = useLocalSearchParams<EstimateParams>();
  return <EstimateConflictScreen projectId={projectId} estimateId={estimateId} />;
}
