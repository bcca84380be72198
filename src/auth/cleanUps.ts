import type { Device } from '@/services/device/device';
import {
  cachePrefix,
  draftPrefix,
  queuePrefix,
  REFRESH_TOKEN_SECRET,
} from '@/services/storage/keys';
import { folderOf, type FileKind } from '@/sync/projectFiles';
import type { Area } from '@/sync/workspace';
import { removeKeysUnder } from './profile';

type CleanUp = (device: Device, userId: string) => Promise<unknown>;

const clearFolder =
  (kind: FileKind): CleanUp =>
  (device, userId) =>
    folderOf(kind, device, userId).clear();

/** What signing out removes. Another user's unsent work may be on the phone too, and must stay. */
export const signOutCleanUps = (areas: Area[]): CleanUp[] => [
  ({ secrets }) => secrets.remove(REFRESH_TOKEN_SECRET),
  ({ storage }, id) =>
    removeKeysUnder(storage, [queuePrefix(id), draftPrefix(id), cachePrefix(id)]),
  ({ files }) => files.clearDownloads(),
  ...areas.flatMap(({ files = [] }) => files.map(clearFolder)),
  ...areas.flatMap(({ onSignOut }) => onSignOut ?? []),
];
