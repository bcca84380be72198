import { useLocalSearchParams } from 'expo-router';
import { PhotoScreen } from '@/components/photos/PhotoScreen';
import { photoFilterSchema } from '@/photos/filter';

export default function PhotoRoute() {
  const { projectId, photoId, ...filter } = useLocalSearchParams<{
    projectId: string;
    photoId: string;
  }>();
  return (
    <PhotoScreen
      key={photoId}
      projectId={projectId}
      photoId={photoId}
      filter={photoFilterSchema.safeParse(filter).data ?? {}}
    />
  );
}
