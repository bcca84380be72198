import { categorySchema } from '@quoin/contract/attachments';
import { useLocalSearchParams } from 'expo-router';
import { PhotoScreen } from '@/components/photos/PhotoScreen';

export default function PhotoRoute() {
  const { projectId, photoId, category } = useLocalSearchParams<{
    projectId: string;
    photoId: string;
    category?: string;
  }>();
  return (
    <PhotoScreen
      key={photoId}
      projectId={projectId}
      photoId={photoId}
      category={categorySchema.safeParse(category).data}
    />
  );
}
