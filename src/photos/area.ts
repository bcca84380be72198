import { attachmentKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { openImages } from './imageCache';
import { openIntake } from './intake';
import { clearPhotoFiles } from './photoFiles';
import { photoWrite } from './photoWrite';

export const photos: Area = {
  records: [{ kind: attachmentKind }],
  writes: [photoWrite],
  parts: [openImages, openIntake],
  onSignOut: clearPhotoFiles,
};
