import type { Pin } from '@quoin/contract/documents';
import { distance, type Point } from '@quoin/contract/points';
import { useState } from 'react';
import type { ProjectPage } from '@/documents/shelf';
import { nearest, REACH } from '@/lib/nearness';
import { photoChangeWrite } from '@/photos/changeWrite';
import { usePhotos } from '@/photos/usePhotos';
import { useQueueItems } from '@/sync/useQueue';
import type { CanvasTool } from '../canvas/tool';
import { useAddToQueue } from '../sync/useAddToQueue';

/** How far above its point, on the screen, the middle of a pin's head is. */
export const PIN_HEIGHT = 22;

export type Pinning = ReturnType<typeof usePinning>;

/** The photos that are pinned on a page, and the placing of one more. */
export function usePinning({ projectId, documentId, page }: ProjectPage, firstPhotoId?: string) {
  const addToQueue = useAddToQueue();
  const { photos } = usePhotos(projectId);
  const changes = useQueueItems(photoChangeWrite, { projectId });
  const [{ photoId, point }, setPlacing] = useState<{ photoId?: string; point?: Point }>({
    photoId: firstPhotoId,
  });
  const isHere = (pin?: Pin | null): pin is Pin =>
    pin?.documentId === documentId && pin.page === page;
  const pinned = photos.flatMap((photo) =>
    isHere(photo.pin) ? { photo, point: photo.pin.point } : [],
  );

  return {
    photos,
    pinned,
    unsent: changes.filter(({ payload }) => isHere(payload.change.pin)),
    photo: photos.find(({ id }) => id === photoId),
    point,

    tool: {
      does: 'place',
      points: point ? [point] : [],
      onDone: (points) => setPlacing({ photoId, point: points.at(-1) }),
    } satisfies CanvasTool,

    /** With no photo, it ends the placing. */
    begin: (id?: string) => setPlacing({ photoId: id }),

    async save() {
      if (!photoId || !point) return false;
      const payload = { id: photoId, change: { pin: { documentId, page, point } } };
      return addToQueue(photoChangeWrite, { projectId, baseVersion: 0, payload });
    },

    pinnedAt: ([x, y]: Point, scale: number) =>
      nearest(pinned, (pin) => distance(pin.point, [x, y + PIN_HEIGHT / scale]), REACH / scale)
        ?.photo,
  };
}
