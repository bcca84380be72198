import { useLocalSearchParams } from 'expo-router';
import { VersionScreen } from '@/components/estimates/versions/VersionScreen';
import type { EstimateParams } from '@/components/estimates/WithEstimate';

export default function VersionRoute() {
  const { projectId, estimateId, number } = useLocalSearchParams<
    EstimateParams & { number: string }
  >();
  return <VersionScreen projectId={projectId} estimateId={estimateId} number={Number(number)} />;
}
