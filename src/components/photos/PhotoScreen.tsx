import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { photoMarkUpLink } from '@/marks/links';
import { passes, type PhotoFilter } from '@/photos/filter';
import type { Photo } from '@/photos/gallery';
import { usePhotos } from '@/photos/usePhotos';
import { useProject } from '@/projects/useProjects';
import { useWorkspace } from '@/sync/useWorkspace';
import { BodyFrame } from '../BodyFrame';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { MissingRecord } from '../sync/MissingRecord';
import { goBack } from '../TopBar';
import { PhotoDetails } from './PhotoDetails';
import { PhotoPager } from './PhotoPager';
import { photosTab } from './photoRoutes';
import { ShareButton } from './ShareButton';
import { confirmRemoval, usePhotoActions } from './usePhotoActions';

interface PhotoScreenProps {
  projectId: string;
  photoId: string;
  /** The grid's filter, which swiping keeps to. */
  filter: PhotoFilter;
}

// iOS would otherwise take a swipe to the previous photo for a swipe back.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function PhotoScreen({ projectId, photoId, filter }: PhotoScreenProps) {
  const { user } = useWorkspace();
  const role = useProject(projectId)?.myRole;
  const { query, photos: all } = usePhotos(projectId);
  const { share, remove } = usePhotoActions();
  /** The photo on show, and the one to show once that is deleted. */
  const [{ id, successor }, setChoice] = useState<{ id?: string; successor?: string }>({
    id: photoId,
  });
  // A photo stays on show though an edit takes it out of the filter.
  const photos = all.filter((one) => one.id === id || passes(one, filter));
  const photo = photos.find((one) => one.id === id) ?? photos.find((one) => one.id === successor);
  const back = photosTab(projectId);

  if (!photo) {
    return (
      <MissingRecord
        compact
        title="Photo"
        back={back}
        query={query}
        what="this photo"
        absent={{
          icon: 'image-outline',
          title: 'This photo is no longer here',
          action: { label: 'See the photos', onPress: () => goBack(back.href) },
        }}
      />
    );
  }

  const index = photos.indexOf(photo);
  const mayDelete = photo.upload || (photo.uploadedBy === user.id && role !== 'viewer');
  const turnTo = (place: number) => setChoice({ id: photos[place]?.id });

  async function askToRemove(unwanted: Photo) {
    if (!(await confirmRemoval(unwanted))) return;
    const neighbour = photos[index + 1] ?? photos[index - 1];
    setChoice({ id: unwanted.id, successor: neighbour?.id });
    remove.mutate(unwanted, {
      onSuccess() {
        if (!neighbour) goBack(back.href);
      },
    });
  }

  return (
    <Screen
      compact
      title={`${index + 1} of ${photos.length}`}
      back={back}
      actions={
        <>
          {role !== 'viewer' && (
            <IconButton
              icon="pencil"
              label="Mark up"
              onPress={() => router.navigate(photoMarkUpLink(projectId, photo.id))}
            />
          )}
          <ShareButton photo={photo} />
          {mayDelete && (
            <IconButton
              icon="trash-outline"
              label="Delete photo"
              busy={remove.isPending}
              onPress={() => askToRemove(photo)}
            />
          )}
        </>
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <BodyFrame
        footer={
          <PhotoDetails
            canEdit={role !== 'viewer'}
            photo={photo}
            onShare={() => share.mutate(photo)}
            onDiscard={() => askToRemove(photo)}
          >
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              disabled={index === photos.length - 1}
              onPress={() => turnTo(index + 1)}
            />
          </PhotoDetails>
        }
      >
        <PhotoPager photos={photos} index={index} onTurn={turnTo} />
      </BodyFrame>
    </Screen>
  );
}
