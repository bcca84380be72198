import { attachmentSchema } from '@quoin/contract/attachments';
import type { OfflineList } from '@/sync/offlinePacks';
import { listQuery } from '@/sync/storedQuery';

export const photosPath = (projectId: string) => `/projects/${projectId}/attachments`;

export const photosQuery = (projectId: string) =>
  listQuery(projectId, photosPath(projectId), attachmentSchema);

export const storePhotos: OfflineList = async (projectId, { load }) => {
  await load(photosQuery(projectId));
};
