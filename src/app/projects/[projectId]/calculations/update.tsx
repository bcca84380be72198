import { useLocalSearchParams } from 'expo-router';
import { UpdateScreen } from '@/components/calculations/UpdateScreen';

export default function UpdateRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <UpdateScreen projectId={projectId} />;
}
