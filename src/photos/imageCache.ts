import type { ImageSize } from '@quoin/contract/attachments';
import { getImage } from '@quoin/contract/endpoints/attachments';
import { ignore } from '@/lib/tasks';
import { ApiError } from '@/services/http/apiError';
import { projectsQuery } from '@/sync/storedQuery';
import type { Workspace } from '@/sync/workspace';
import { boundedFolder } from './boundedFolder';
import { imageFolder, unsentFolder, uploadName, type Shot } from './photoFiles';
import { photoWrite } from './photoWrite';

/** Kept apart, so that viewing photos never costs the grid its thumbnails. */
const BUDGET_MB: Record<ImageSize, number> = { thumb: 100, full: 200 };

const NO_ROOM_MESSAGE = 'The phone’s storage is full. Free some space to see this photo.';

const nameOf = ({ projectId, id }: Shot) => `${projectId}_${id}.jpg`;

export type ImageCache = ReturnType<typeof openImages>;

/**
 * Gives each photo as a file on the phone. Downloads go through the API client, which renews the
 * token, and showing a file needs no token at all.
 */
export function openImages({ device, user, api, http, cache, queue }: Workspace) {
  const { connection } = http;
  const userId = user.id;
  const unsent = unsentFolder(device, userId);
  const open = (size: ImageSize) =>
    boundedFolder(imageFolder(device, userId, size), BUDGET_MB[size] * 2 ** 20);
  const held = { thumb: open('thumb'), full: open('full') };

  const removeWhere = (isUnwanted: (name: string) => boolean) =>
    Promise.all([held.thumb.removeWhere(isUnwanted), held.full.removeWhere(isUnwanted)]);

  cache.onFetched(projectsQuery, (projects) => {
    const listed = new Set<unknown>(projects.map(({ id }) => id));
    void removeWhere((name) => !listed.has(name.split('_')[0]));
  });

  // Saves downloading what this phone has just sent.
  queue.onAccepted(photoWrite, async ({ projectId, payload }) => {
    const shot = { ...payload, projectId };
    await held.full.write(nameOf(shot), await unsent.read(uploadName(shot)));
  });

  async function download({ id }: Shot, size: ImageSize, signal?: AbortSignal) {
    if (!connection.isOnline()) throw new ApiError('unreachable');
    return api.download(getImage, { params: { id }, query: { size }, signal }, 'jpg');
  }

  async function fetchFile(shot: Shot, size: ImageSize, signal?: AbortSignal) {
    await held[size].write(nameOf(shot), await download(shot, size, signal)).catch(ignore);
    const uri = await held[size].uri(nameOf(shot));
    if (!uri) throw new Error(NO_ROOM_MESSAGE);
    return uri;
  }

  return {
    /** The address of a file that shows the photo at this size or better. */
    async uri(shot: Shot, size: ImageSize, signal?: AbortSignal) {
      const exact = await held[size].uri(nameOf(shot));
      if (exact) return exact;
      const larger = await held.full.uri(nameOf(shot));
      // It serves for now, but will be dropped long before a thumbnail would.
      if (larger) fetchFile(shot, size).catch(ignore);
      return larger ?? (await unsent.uri(uploadName(shot))) ?? fetchFile(shot, size, signal);
    },

    bytes: (shot: Shot) =>
      unsent
        .read(uploadName(shot))
        .catch(() => held.full.read(nameOf(shot)))
        .catch(() => download(shot, 'full')),

    forget: (shot: Shot) => removeWhere((name) => name === nameOf(shot)),

    /** For a new photo on a full phone: the server can give these back. */
    makeRoom: () => held.full.removeWhere(() => true),

    async close() {
      await Promise.all([held.thumb.close(), held.full.close()]);
    },
  };
}
