import { plural } from '@/lib/plural';
import { useWaitingPhotos } from '@/photos/usePhotos';
import { Notice } from '../Notice';
import { openNewPhotos } from './photoRoutes';

export function WaitingPhotosNotice({ projectId }: { projectId: string }) {
  const count = useWaitingPhotos(projectId).length;
  if (count === 0) return null;
  return (
    <Notice
      tone="accent"
      icon="camera"
      title={`${plural(count, 'photo is', 'photos are')} not added yet`}
      message="Kept on this phone until you finish."
      action={{ label: 'Finish adding', onPress: () => openNewPhotos(projectId) }}
    />
  );
}
