import { useLocalSearchParams } from 'expo-router';
import { PackScreen } from '@/components/packs/PackScreen';

export default function PackRoute() {
  const { projectId, packId } = useLocalSearchParams<{ projectId: string; packId: string }>();
  return <PackScreen projectId={projectId} packId={packId} />;
}
