import type { Attachment, ImageSize } from '@quoin/contract/attachments';
import { getImage } from '@quoin/contract/endpoints/attachments';
import { attachmentKind } from '@quoin/contract/records';
import type { StoredFile } from '@/services/files/fileStore';
import type { Call } from '@/services/http/call';
import type { FileKind } from '@/sync/projectFiles';
import type { Workspace } from '@/sync/workspace';
import { unsentFolder, uploadName, type Shot } from './photoFiles';
import { photoWrite } from './photoWrite';

function imageFile({ projectId, id }: Shot, size: ImageSize): StoredFile {
  const call: Call<typeof getImage> = { params: { id }, query: { size } };
  return { projectId, name: id, type: 'jpg', endpoint: getImage, call };
}

function imageKind(size: ImageSize, budgetMb: number): FileKind<Attachment> {
  return {
    name: `${size}-images`,
    budgetMb,
    records: attachmentKind,
    filesOf: (photo) => [imageFile(photo, size)],
    isNeededOffline: size === 'thumb',
  };
}

// Kept apart, so that viewing photos never costs the grid its thumbnails.
export const thumbnails = imageKind('thumb', 100);
export const fullImages = imageKind('full', 200);

/** Gives each photo, sent or not, as a file on the phone. */
export function openImages({ device, user, files, queue }: Workspace) {
  const unsent = unsentFolder(device, user.id);
  const stores = { thumb: files.of(thumbnails), full: files.of(fullImages) };
  const heldUri = (shot: Shot, size: ImageSize) => stores[size].heldUri(imageFile(shot, size));

  queue.onAccepted(photoWrite, async ({ projectId, payload }) => {
    const shot = { ...payload, projectId };
    await stores.full.keep(imageFile(shot, 'full'), await unsent.read(uploadName(shot)));
  });

  return {
    /** The address of a file that shows the photo at this size or better. */
    uri: async (shot: Shot, size: ImageSize, signal?: AbortSignal) =>
      (await heldUri(shot, size)) ??
      (await heldUri(shot, 'full')) ??
      (await unsent.uri(uploadName(shot))) ??
      stores[size].uri(imageFile(shot, size), signal),

    bytes: (shot: Shot) =>
      unsent.read(uploadName(shot)).catch(() => stores.full.bytes(imageFile(shot, 'full'))),

    /** For a new photo on a full phone: the server can give these back. */
    makeRoom: () => stores.full.removeProjects(() => true),
  };
}
