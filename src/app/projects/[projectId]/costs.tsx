import { useLocalSearchParams } from 'expo-router';
import { CostSearchScreen, type CostSearchParams } from '@/components/costs/CostSearchScreen';

export default function CostSearchRoute() {
  const { projectId, estimateId, sectionId } = useLocalSearchParams<CostSearchParams>();
  return <CostSearchScreen projectId={projectId} estimateId={estimateId} sectionId={sectionId} />;
}
