import type { Subject } from '@quoin/contract/evidence';
import { photoDetailsName, photoDetailsSchema } from '@/photos/detailsDraft';
import { useWaitingPhotos } from '@/photos/usePhotos';
import { useDraft } from '@/sync/useDraft';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { goBack } from '../TopBar';
import { NewPhotosForm } from './NewPhotosForm';
import { photosTab } from './photoRoutes';
import { usePickPhotos } from './usePickPhotos';

/** Leaving loses nothing, so it asks nothing: the photos stay waiting, and the typing is a draft. */
export function NewPhotosScreen({ projectId, subject }: { projectId: string; subject?: Subject }) {
  const photos = useWaitingPhotos(projectId);
  const draft = useDraft(photoDetailsName(projectId), photoDetailsSchema);
  const pick = usePickPhotos(projectId);
  const back = photosTab(projectId);

  return (
    <Screen
      compact
      title={photos.length > 1 ? 'New photos' : 'New photo'}
      back={back}
      actions={
        <IconButton icon="camera-outline" label="Take another" onPress={() => pick('camera')} />
      }
    >
      {photos.length > 0 ? (
        draft.isLoaded && (
          <NewPhotosForm projectId={projectId} subject={subject} photos={photos} draft={draft} />
        )
      ) : (
        <ScrollBody>
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing left to add"
            action={{ label: 'See the photos', onPress: () => goBack(back.href) }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
