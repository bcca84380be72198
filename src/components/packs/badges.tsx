import { revisedSince } from '@quoin/contract/packRules';
import type { Pack } from '@quoin/contract/packs';
import { Badge } from '@/components/Badge';

/** What has become of a pack since it was issued. */
export function PackBadge({ pack }: { pack: Pack }) {
  const revised = revisedSince(pack).length;
  if (pack.withdrawnAt) return <Badge tone="danger" label="Withdrawn" />;
  if (pack.state === 'failed') return <Badge tone="danger" label="No file" />;
  if (pack.supersededBy) return <Badge icon="archive-outline" label="Reissued" />;
  if (revised > 0) return <Badge tone="warning" label={`${revised} revised since`} />;
  return <Badge tone="accent" icon="paper-plane-outline" label="Latest issue" />;
}
