import type { Role } from '@quoin/contract/projects';
import { Badge, type BadgeProps } from '../Badge';

const BADGES: Record<Role, BadgeProps> = {
  viewer: { label: 'Viewer', icon: 'eye' },
  editor: { label: 'Editor', icon: 'create' },
  approver: { label: 'Approver', icon: 'shield-checkmark' },
};

export function RoleBadge({ role }: { role: Role }) {
  return <Badge {...BADGES[role]} />;
}
