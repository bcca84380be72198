import type { User } from '@quoin/contract/accounts';
import { QueryClient } from '@tanstack/react-query';
import { ignore } from '@/lib/tasks';
import type { Device } from '@/services/device/device';
import { createApi, type AccessSource, type Api } from '@/services/http/api';
import type { Services } from '@/services/services';
import { openDocuments } from '@/services/storage/documents';
import { createDrafts, type Drafts } from '@/services/storage/drafts';
import { withPriority } from '@/services/storage/unsentWork';
import { createCache, type Cache } from './cache';
import { createFeed, type Feed } from './feed';
import type { Findable } from './findable';
import type { KeptKind } from './keptKind';
import { isOnScreen } from './onScreen';
import { createProjectFiles, type FileKind, type ProjectFiles } from './projectFiles';
import { openQueue, type Queue } from './queue';
import { createRecordStore, type RecordStore } from './recordStore';
import { openStoredProjects, type StoredProjects } from './storedProjects';
import { projectsQuery } from './storedQuery';
import { upgradeStored } from './upgrade';
import type { WriteKind } from './writeKind';

type Part = object & { close?(): Promise<void> };

/** Opens state that an area keeps for the signed-in user, such as the estimates being edited. */
type OpenPart<Opened extends Part = Part> = (workspace: Workspace) => Opened | Promise<Opened>;

/** What one area of the app hands to the machinery. */
export interface Area {
  records?: KeptKind[];
  files?: FileKind[];
  writes?: WriteKind[];
  /** What the project's search looks through, under each heading. None asks the server. */
  search?: Record<string, (workspace: Workspace, projectId: string) => Promise<Findable[]>>;
  /** Opened in order, before the queue sends anything. */
  parts?: OpenPart[];
  /** Removes what the area keeps for a user outside the queue, drafts, records and files. */
  onSignOut?(device: Device, userId: string): Promise<unknown>;
}

/** All that belongs to one signed-in user. None of it can reach another user's data or token. */
export interface Workspace extends Services {
  user: User;
  api: Api;
  cache: Cache;
  records: RecordStore;
  feed: Feed;
  files: ProjectFiles;
  /** What the phone holds of each project. */
  stored: StoredProjects['store'];
  queue: Queue;
  drafts: Drafts;
  /** Fetches again all that a project's screens show. */
  refresh(projectId: string): Promise<unknown>;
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
  const kinds = areas.flatMap((area) => area.records ?? []);
  const client = new QueryClient({
    // A query must not pause with no signal: it has the disk to read, or a reason to give.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  const stored = await openStoredProjects(documents, user.id, kinds, (id) =>
    isOnScreen(client, id),
  );
  const cache = createCache(stored, client, api, connection);
  const records = createRecordStore(kinds, stored, client);
  const feed = createFeed({
    records,
    stored,
    api,
    connection,
    clock,
    onNotFound: () => client.query({ ...cache.options(projectsQuery), staleTime: 0 }).catch(ignore),
  });
  const files = createProjectFiles({
    kinds: areas.flatMap((area) => area.files ?? []),
    device,
    userId: user.id,
    api,
    records,
    stored,
    feed,
  });
  const upgrade = () => upgradeStored({ documents, userId: user.id, kinds, stored, records });
  stored.inTurn(upgrade).catch(ignore);

  const unsentWork = withPriority(documents, stored.makeRoom);
  const queue = await openQueue({
    kinds: areas.flatMap((area) => area.writes ?? []),
    documents: unsentWork,
    context: { records, device, userId: user.id },
    feed,
    api,
    connection,
    clock,
  });
  const parts = new Map<OpenPart, Part>();

  const workspace: Workspace = {
    ...services,
    user,
    api,
    cache,
    records,
    feed,
    files,
    stored: stored.store,
    queue,
    drafts: createDrafts(unsentWork, user.id),
    refresh: (projectId) => Promise.all([feed.catchUp(projectId), cache.refresh(projectId)]),
    part: <Opened extends Part>(open: OpenPart<Opened>) => parts.get(open) as Opened,
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all(
        [credentials, queue, feed, files, ...parts.values()].map((part) => part.close?.()),
      );
      await documents.close();
      client.clear();
    },
  };
  for (const open of areas.flatMap((area) => area.parts ?? [])) {
    parts.set(open, await open(workspace));
  }

  const wake = () => connection.isOnline() && queue.wake();
  const subscriptions = [connection.store.subscribe(wake), device.network.onForeground(wake)];
  cache.onFetched(projectsQuery, queue.settle);
  feed.onCaughtUp(queue.settle);
  queue.wake();
  return workspace;
}
