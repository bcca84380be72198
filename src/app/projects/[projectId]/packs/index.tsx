import { useLocalSearchParams } from 'expo-router';
import { ListPane } from '@/components/ListPane';
import { RegisterScreen } from '@/components/packs/RegisterScreen';

export default function PacksRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ListPane icon="paper-plane-outline" prompt="A pack opens here.">
      <RegisterScreen projectId={projectId} />
    </ListPane>
  );
}
