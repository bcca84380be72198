import { useLocalSearchParams } from 'expo-router';
import { LoadPathScreen } from '@/components/calculations/LoadPathScreen';
import { ListPane } from '@/components/ListPane';

export default function LoadPathRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ListPane icon="git-merge-outline" prompt="A member’s calculation opens here.">
      <LoadPathScreen projectId={projectId} />
    </ListPane>
  );
}
