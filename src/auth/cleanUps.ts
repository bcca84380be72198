import type { Device } from '@/services/device/device';
import {
  cachePrefix,
  draftPrefix,
  queuePrefix,
  REFRESH_TOKEN_SECRET,
} from '@/services/storage/keys';
import { removeKeysUnder } from './profile';

type CleanUp = (device: Device, userId: string) => Promise<unknown>;

/** What signing out removes. Another user's unsent work may be on the phone too, and must stay. */
export const SIGN_OUT_CLEAN_UPS: CleanUp[] = [
  ({ secrets }) => secrets.remove(REFRESH_TOKEN_SECRET),
  ({ storage }, id) =>
    removeKeysUnder(storage, [queuePrefix(id), draftPrefix(id), cachePrefix(id)]),
  ({ files }) => files.clearDownloads(),
];
