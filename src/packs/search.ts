import { packName } from '@quoin/contract/packRules';
import { packKind } from '@quoin/contract/records';
import { joined } from '@/lib/joined';
import type { Findable } from '@/sync/findable';
import type { Workspace } from '@/sync/workspace';
import { packLink } from './links';

export async function findablePacks({ records }: Workspace, projectId: string) {
  const packs = await records.list(packKind, projectId);
  return packs.map((pack): Findable => ({
    code: packName(pack),
    title: pack.title,
    detail: joined([
      `To ${pack.issuedTo}`,
      pack.purpose,
      pack.withdrawnAt ? 'Withdrawn' : pack.supersededBy && 'Reissued',
    ]),
    link: packLink(projectId, pack.id),
  }));
}
