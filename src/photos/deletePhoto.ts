import { ignore } from '@/lib/tasks';
import { isApiError } from '@/services/http/apiError';
import type { Workspace } from '@/sync/workspace';
import type { Photo } from './gallery';
import { openImages } from './imageCache';
import { photosQuery } from './records';

async function deleteFromServer({ api, cache, part }: Workspace, photo: Photo) {
  await api.delete(`/attachments/${photo.id}`).catch((error: unknown) => {
    const isGone = isApiError(error, 'refused') && error.status === 404;
    if (!isGone) throw error;
  });
  await cache.update(photosQuery(photo.projectId), (photos) =>
    photos?.filter(({ id }) => id !== photo.id),
  );
  await part(openImages).forget(photo);
}

async function cancelUpload({ queue }: Workspace, { id }: Photo) {
  const item = queue.store.getState().items.find(({ records }) => records.includes(id));
  if (item) await queue.discard(item.id);
}

/**
 * A lost reply leaves a photo both in the queue and on the server, so both are always tried. Only
 * one that is known to be on the server needs a connection.
 */
export async function deletePhoto(workspace: Workspace, photo: Photo) {
  await cancelUpload(workspace, photo);
  const deletion = deleteFromServer(workspace, photo);
  await (photo.upload ? deletion.catch(ignore) : deletion);
}
