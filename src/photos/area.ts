import type { Area } from '@/sync/workspace';
import { openImages } from './imageCache';
import { openIntake } from './intake';
import { clearPhotoFiles } from './photoFiles';
import { photoWrite } from './photoWrite';
import { storePhotos } from './records';

export const photos: Area = {
  lists: [storePhotos],
  writes: [photoWrite],
  parts: [openImages, openIntake],
  onSignOut: clearPhotoFiles,
};
