import type { ImageSize } from '@quoin/contract/attachments';
import { attachmentKind } from '@quoin/contract/records';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useQueueItems } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { useLive } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import { photoChangeWrite } from './changeWrite';
import { deletionWrite } from './deletionWrite';
import { shownPhotos, type Photo } from './gallery';
import { openImages } from './images';
import { openIntake } from './intake';
import { photoWrite } from './photoWrite';

/** Long enough for a tile to change places. A file that stays out of sight may be dropped. */
const ADDRESS_KEPT_MS = 2000;

export function usePhotos(projectId: string) {
  const { user } = useWorkspace();
  const query = useRecords(attachmentKind, projectId);
  const uploads = useQueueItems(photoWrite, { projectId });
  const deletions = useQueueItems(deletionWrite, { projectId });
  const changes = useQueueItems(photoChangeWrite, { projectId });
  const { data } = query;
  const photos = useMemo(
    () => shownPhotos(data ?? [], { uploads, changes, deletions }, user),
    [data, uploads, deletions, changes, user],
  );
  return { query, photos };
}

/** The address of a file that shows the photo. A failed download is tried again on reconnecting. */
export function usePhotoImage(photo: Photo, size: ImageSize, { enabled = true } = {}) {
  const images = useWorkspace().part(openImages);
  // The file moves when its upload ends. The old one stays on show until the new one is found.
  const place = photo.upload ? 'unsent' : 'sent';
  return useLive<string>(
    [photo.projectId, 'image', photo.id, size, place],
    (_api, signal) => images.uri(photo, size, signal),
    {
      enabled,
      staleTime: Infinity,
      gcTime: ADDRESS_KEPT_MS,
      placeholderData: (uri, earlier) => (earlier?.queryKey.includes(photo.id) ? uri : undefined),
    },
  );
}

export function useIntake() {
  return useWorkspace().part(openIntake);
}

/** Photos that have been taken but not yet captioned and queued: all, or one project's. */
export function useWaitingPhotos(projectId?: string) {
  return useStore(
    useIntake().store,
    useShallow(({ waiting }) =>
      projectId ? waiting.filter((photo) => photo.projectId === projectId) : waiting,
    ),
  );
}
