import type { Change } from '@quoin/contract/changes';
import { ignore } from '@/lib/tasks';
import type { Documents } from '@/services/storage/documents';
import { cachePrefix } from '@/services/storage/keys';
import { REPLY_TYPE, storeReply } from './cache';
import { NOT_FOLLOWED, startedAgain, withTypes } from './feedState';
import { firstIndexSchema, recordsAt } from './firstCache';
import type { KeptKind } from './keptKind';
import { fromStored } from './recordLog';
import type { RecordStore } from './recordStore';
import type { StoredProjects } from './storedProjects';

interface UpgradeParts {
  documents: Documents;
  userId: string;
  kinds: KeptKind[];
  stored: StoredProjects;
  records: RecordStore;
}

/**
 * Rewrites what earlier releases stored in today's formats, so that it opens with no signal. What
 * is old goes only once the new is written, so a kill only makes the next start do some of it again.
 */
export async function upgradeStored({ documents, userId, kinds, stored, records }: UpgradeParts) {
  const { batches } = stored;
  const keptOf = ({ type }: { type: string }) => kinds.find(({ kind }) => kind.type === type);

  function upgraded(old: Change, format: number): Change[] {
    const kept = keptOf(old);
    if (!kept?.upgrade || kept.kind.format <= format || old.record === null) return [old];
    try {
      return kept.upgrade({ ...old, format }).map((change) => ({ order: old.order, ...change }));
    } catch {
      return [old];
    }
  }

  async function enter(projectId: string, old: Change[], format: number, whole: string[] = []) {
    const feed = startedAgain(stored.feedOf(projectId));
    stored.setFeed(projectId, { ...feed, wholeTypes: withTypes(feed.wholeTypes, whole) });
    const changes = old.flatMap((change) => upgraded(change, format));
    await records.writing.apply(projectId, changes, NOT_FOLLOWED.position);
  }

  const firstRoot = `${cachePrefix(userId)}1/`;

  async function upgradeFirstCache(projectId: string, indexName: string) {
    const dataRoot = `${firstRoot}data/${projectId}/`;
    const index = firstIndexSchema.safeParse(await documents.read(indexName).catch(ignore)).data;
    const entries = Object.entries(index?.entries ?? {});
    const read = (path: string) => documents.read(dataRoot + path);
    const cache = { projectId, paths: entries.map(([path]) => path), read };

    async function upgradeReply(path: string, fetchedAt: number) {
      const found = await recordsAt(path, cache);
      if (!found) {
        return storeReply(stored, { projectId, name: path }, { data: await read(path), fetchedAt });
      }
      const feed = stored.feedOf(projectId);
      const checkedAt = Math.min(feed.checkedAt ?? Infinity, fetchedAt);
      if (found.wholeTypes.length > 0) stored.setFeed(projectId, { ...feed, checkedAt });
      await enter(projectId, found.changes, 1, found.wholeTypes);
    }

    for (const [path, { fetchedAt }] of entries) await upgradeReply(path, fetchedAt).catch(ignore);
    for (const name of [indexName, ...documents.names(dataRoot)]) await documents.remove(name);
    await stored.save(projectId);
  }

  for (const batch of batches.list()) {
    const { projectId, type, format } = batch;
    if (type === REPLY_TYPE || format === keptOf(batch)?.kind.format) continue;
    const entries = fromStored(await batches.read(batch)) ?? [];
    await enter(
      projectId,
      entries.map((entry) => ({ ...entry, type })),
      format,
    );
    await stored.retire(projectId, [batch]);
  }

  const indexRoot = `${firstRoot}index/`;
  for (const name of documents.names(indexRoot)) {
    await upgradeFirstCache(name.slice(indexRoot.length), name);
  }
  for (const name of documents.names(firstRoot)) await documents.remove(name);
}
