import { useLocalSearchParams } from 'expo-router';
import { RegisterScreen } from '@/components/packs/RegisterScreen';

export default function PacksRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <RegisterScreen projectId={projectId} />;
}
