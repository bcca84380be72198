import { useLocalSearchParams } from 'expo-router';
import { CostSearchScreen, type CostSearchParams } from '@/components/costs/CostSearchScreen';

export default function CostSearchRoute() {
  const { projectId, estimateId, sectionId, measurementId } =
    useLocalSearchParams<CostSearchParams>();
  return <CostSearchScreen {...{ projectId, estimateId, sectionId, measurementId }} />;
}
