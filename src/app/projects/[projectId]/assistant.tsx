import { useLocalSearchParams } from 'expo-router';
import { AssistantScreen } from '@/components/assistant/AssistantScreen';

export default function AssistantRoute() {
  const { projectId, calculationId } = useLocalSearchParams<{
    projectId: string;
    calculationId?: string;
  }>();
  return <AssistantScreen projectId={projectId} calculationId={calculationId} />;
}
