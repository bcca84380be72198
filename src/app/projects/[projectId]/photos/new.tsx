import { subjectSchema } from '@quoin/contract/evidence';
import { useLocalSearchParams } from 'expo-router';
import { NewPhotosScreen } from '@/components/photos/NewPhotosScreen';

export default function NewPhotosRoute() {
  const params = useLocalSearchParams<{ projectId: string }>();
  return (
    <NewPhotosScreen projectId={params.projectId} subject={subjectSchema.safeParse(params).data} />
  );
}
