import { MAX_PHOTO_BYTES, MAX_PHOTO_MB, PHOTO_LONG_EDGE_PX } from '@quoin/contract/attachments';
import type { Camera } from '@/services/device/camera';
import type { Folder } from '@/services/device/folder';
import { originalName, uploadName, type Shot } from './photoFiles';
import { mayBeTransparent, onWhite } from './transparency';

export const PREPARATION_PROBLEMS = {
  noImage: 'This file is not an image that Quoin can read. Discard it and choose another.',
  tooLarge: `This photo is over the limit of ${MAX_PHOTO_MB} MB, even after resizing.`,
  noRoom: 'The phone’s storage is full. This photo is kept: free some space, then save it again.',
};

/** On a full disk, Android writes part of a JPEG and reports no error. */
const endsWhole = (jpeg: Uint8Array) =>
  jpeg[jpeg.length - 2] === 0xff && jpeg[jpeg.length - 1] === 0xd9;

/** Most PNGs are screenshots. A small copy shows quickly that there is nothing to do. */
const TRIAL_EDGE_PX = 256;

/** A JPEG made from a transparent image would have black behind it. Gives the address to shrink. */
async function withoutTransparency(shot: Shot, original: string, folder: Folder, camera: Camera) {
  // While the original is there, the upload's name holds nothing that counts.
  const scratch = uploadName(shot);
  async function whitened(longEdge: number) {
    const png = await camera.toPng(original, longEdge);
    if (!png) return undefined;
    await folder.moveIn(png, scratch);
    return onWhite(await folder.read(scratch));
  }

  const opaque =
    mayBeTransparent(await folder.read(originalName(shot))) &&
    (await whitened(TRIAL_EDGE_PX)) &&
    (await whitened(PHOTO_LONG_EDGE_PX));
  if (!opaque) return original;
  await folder.write(scratch, opaque);
  return (await folder.uri(scratch)) ?? original;
}

/**
 * Replaces a photo's original with the JPEG to upload, unless that has been done. If it cannot, it
 * leaves the original and gives the reason.
 */
export async function prepareUpload(shot: Shot, folder: Folder, camera: Camera) {
  const { noImage, tooLarge, noRoom } = PREPARATION_PROBLEMS;
  try {
    const original = await folder.uri(originalName(shot));
    if (!original) return undefined;
    const shrunk = await camera.shrink(await withoutTransparency(shot, original, folder, camera));
    if (!shrunk) return noImage;

    await folder.moveIn(shrunk, uploadName(shot));
    const jpeg = await folder.read(uploadName(shot));
    if (!endsWhole(jpeg)) return noRoom;
    if (jpeg.length > MAX_PHOTO_BYTES) return tooLarge;
    await folder.remove(originalName(shot));
    return undefined;
  } catch {
    return noRoom;
  }
}
