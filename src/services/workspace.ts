import type { User } from '@quoin/contract/accounts';
import type { Credentials } from '@/auth/credentials';
import { openEditing, type Editing } from '@/estimates/editing';
import { createImageCache, type ImageCache } from '@/photos/imageCache';
import { openIntake, type Intake } from '@/photos/intake';
import { openQueue, type Queue } from '@/sync/queue';
import { WRITE_KINDS } from '@/sync/writeKinds';
import { createCache, type Cache } from './cache/cache';
import { createOfflinePacks, type OfflinePacks } from './cache/offlinePacks';
import { CACHE_BUDGET_BYTES, openShelves } from './cache/shelves';
import type { Clock } from './clock';
import type { Device } from './device/device';
import { createApi, type Api } from './http/api';
import type { Http } from './http/http';
import { OFFLINE_LISTS } from './offlineLists';
import { openDocuments } from './storage/documents';
import { createDrafts, type Drafts } from './storage/drafts';
import { withPriority } from './storage/precious';

/** All that belongs to one signed-in user. None of it can reach another user's data or token. */
export interface Workspace {
  user: User;
  api: Api;
  cache: Cache;
  packs: OfflinePacks;
  queue: Queue;
  drafts: Drafts;
  editing: Editing;
  images: ImageCache;
  intake: Intake;
  /** Stops all work and empties the memory. What is stored stays. */
  close(): Promise<void>;
}

export interface Surroundings {
  device: Device;
  http: Http;
  clock: Clock;
}

export async function openWorkspace(
  user: User,
  credentials: Credentials,
  { device, http, clock }: Surroundings,
): Promise<Workspace> {
  const { connection } = http;
  const api = createApi(http, credentials, clock);
  const documents = await openDocuments(device.storage);
  const shelves = await openShelves(documents, user.id, CACHE_BUDGET_BYTES);
  const cache = createCache(shelves, api, connection);
  const precious = withPriority(documents, shelves.makeRoom);
  const drafts = createDrafts(precious, user.id);
  const images = createImageCache({ device, userId: user.id, api, connection, cache });
  const context = { cache, images, device, userId: user.id };
  const queue = await openQueue({
    kinds: WRITE_KINDS,
    documents: precious,
    context,
    api,
    connection,
    clock,
  });
  const editing = await openEditing(drafts, queue, cache, clock);
  const intake = openIntake(context, queue, drafts, clock);

  function catchUp() {
    if (!connection.isOnline()) return;
    queue.wake();
    void cache.refresh();
  }
  const subscriptions = [connection.store.subscribe(catchUp), device.network.onForeground(catchUp)];

  return {
    user,
    api,
    cache,
    packs: createOfflinePacks(OFFLINE_LISTS, cache, shelves, clock),
    queue,
    drafts,
    editing,
    images,
    intake,
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all([credentials.close(), queue.close(), intake.close(), images.close()]);
      await documents.close();
      cache.client.clear();
    },
  };
}
