import type { User } from '@quoin/contract/accounts';
import type { Device } from '@/services/device/device';
import { createApi, type AccessSource, type Api } from '@/services/http/api';
import type { Services } from '@/services/services';
import { openDocuments } from '@/services/storage/documents';
import { createDrafts, type Drafts } from '@/services/storage/drafts';
import { withPriority } from '@/services/storage/unsentWork';
import { createCache, type Cache } from './cache';
import { createOfflinePacks, type OfflineList, type OfflinePacks } from './offlinePacks';
import { openQueue, type Queue } from './queue';
import { CACHE_BUDGET_BYTES, openStoredCache } from './storedCache';
import type { WriteKind } from './writeKind';

type Part = object & { close?(): Promise<void> };

/** Opens state that an area keeps for the signed-in user, such as the estimates being edited. */
type OpenPart<Opened extends Part = Part> = (workspace: Workspace) => Opened | Promise<Opened>;

/** What one area of the app hands to the machinery. */
export interface Area {
  lists?: OfflineList[];
  writes?: WriteKind[];
  /** Opened in order, before the queue sends anything. */
  parts?: OpenPart[];
  /** Removes what the area keeps for a user outside the queue, drafts and records. */
  onSignOut?(device: Device, userId: string): Promise<unknown>;
}

/** All that belongs to one signed-in user. None of it can reach another user's data or token. */
export interface Workspace extends Services {
  user: User;
  api: Api;
  cache: Cache;
  packs: OfflinePacks;
  queue: Queue;
  drafts: Drafts;
  /** What `open`, one of an area's `parts`, has opened. */
  part<Opened extends Part>(open: OpenPart<Opened>): Opened;
  /** Stops all work and empties the memory. What is stored stays. */
  close(): Promise<void>;
}

export async function openWorkspace(
  user: User,
  credentials: AccessSource,
  services: Services,
  areas: Area[],
) {
  const { device, http, clock } = services;
  const { connection } = http;
  const api = createApi(http, credentials, clock);
  const documents = await openDocuments(device.storage);
  const storedCache = await openStoredCache(documents, user.id, CACHE_BUDGET_BYTES);
  const cache = createCache(storedCache, api, connection);
  const unsentWork = withPriority(documents, storedCache.makeRoom);
  const queue = await openQueue({
    kinds: areas.flatMap((area) => area.writes ?? []),
    documents: unsentWork,
    context: { cache, device, userId: user.id },
    api,
    connection,
    clock,
  });
  const parts = new Map<OpenPart, Part>();
  const lists = areas.flatMap((area) => area.lists ?? []);

  const workspace: Workspace = {
    ...services,
    user,
    api,
    cache,
    packs: createOfflinePacks(lists, cache, storedCache, clock),
    queue,
    drafts: createDrafts(unsentWork, user.id),
    part: <Opened extends Part>(open: OpenPart<Opened>) => parts.get(open) as Opened,
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all([credentials, queue, ...parts.values()].map((part) => part.close?.()));
      await documents.close();
      cache.client.clear();
    },
  };
  for (const open of areas.flatMap((area) => area.parts ?? [])) {
    parts.set(open, await open(workspace));
  }

  function catchUp() {
    if (!connection.isOnline()) return;
    queue.wake();
    void cache.refresh();
  }
  const subscriptions = [connection.store.subscribe(catchUp), device.network.onForeground(catchUp)];
  queue.wake();
  return workspace;
}
