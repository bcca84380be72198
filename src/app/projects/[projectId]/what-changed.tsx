import { useLocalSearchParams } from 'expo-router';
import { DeedsScreen } from '@/components/deeds/DeedsScreen';
import { ListPane } from '@/components/ListPane';

export default function DeedsRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ListPane icon="time-outline" prompt="Choose a change to see its record here.">
      <DeedsScreen projectId={projectId} />
    </ListPane>
  );
}
