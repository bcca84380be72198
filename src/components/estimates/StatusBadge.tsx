import type { EstimateStatus } from '@quoin/contract/estimates';
import { Badge, type BadgeProps } from '@/components/Badge';
import type { Marks } from '@/estimates/markWrite';

const BADGES: Record<Exclude<EstimateStatus, 'draft'>, BadgeProps> = {
  sent: { label: 'Sent', tone: 'accent', icon: 'paper-plane' },
  won: { label: 'Won', tone: 'success', icon: 'trophy' },
  lost: { label: 'Lost', icon: 'close-circle' },
};

interface StatusBadgeProps extends Pick<Marks, 'status' | 'sentVersion'> {
  /** The version that is on show, which then needs no naming. */
  version?: number;
}

/** A draft has no badge, which would read as unsaved. */
export function StatusBadge({ status, sentVersion, version }: StatusBadgeProps) {
  if (status === 'draft') return null;
  const { label, ...look } = BADGES[status];
  return (
    <Badge
      {...look}
      label={sentVersion && sentVersion !== version ? `${label}: version ${sentVersion}` : label}
    />
  );
}
