import { useLocalSearchParams } from 'expo-router';
import { NewPhotosScreen } from '@/components/photos/NewPhotosScreen';

export default function NewPhotosRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <NewPhotosScreen projectId={projectId} />;
}
