import { deleteAttachment } from '@quoin/contract/endpoints/attachments';
import { ignore } from '@/lib/tasks';
import { isApiError } from '@/services/http/apiError';
import type { Workspace } from '@/sync/workspace';
import type { Photo } from './gallery';
import { openImages } from './imageCache';

async function deleteFromServer({ api, feed, part }: Workspace, photo: Photo) {
  await api.call(deleteAttachment, { params: { id: photo.id } }).catch((error: unknown) => {
    const isGone = isApiError(error, 'refused') && error.status === 404;
    if (!isGone) throw error;
  });
  await feed.catchUp(photo.projectId);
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
