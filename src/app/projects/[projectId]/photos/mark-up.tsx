import { useLocalSearchParams } from 'expo-router';
import { MarkUpScreen } from '@/components/photos/MarkUpScreen';

export default function PhotoMarkUpRoute() {
  const { projectId, photoId } = useLocalSearchParams<{ projectId: string; photoId: string }>();
  return <MarkUpScreen key={photoId} projectId={projectId} photoId={photoId} />;
}
