import { packageSchema, type Package } from '@quoin/contract/packages';
import type { Cache } from '@/sync/cache';
import type { OfflineList } from '@/sync/offlinePacks';
import { listQuery } from '@/sync/storedQuery';

export const packagesQuery = (projectId: string) =>
  listQuery(projectId, `/projects/${projectId}/packages`, packageSchema);

export const storePackages: OfflineList = (projectId, { load }) => load(packagesQuery(projectId));

export function cachePackage(cache: Cache, latest: Package) {
  return cache.update(packagesQuery(latest.projectId), (packages) =>
    packages?.map((held) =>
      held.id === latest.id && held.version < latest.version ? latest : held,
    ),
  );
}
