import { useLocalSearchParams } from 'expo-router';
import { ProjectScreen } from '@/components/shell/ProjectScreen';

export default function ProjectRoute() {
  const { projectId, tab } = useLocalSearchParams<{ projectId: string; tab?: string }>();
  return <ProjectScreen projectId={projectId} tab={tab} />;
}
