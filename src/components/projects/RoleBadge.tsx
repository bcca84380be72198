import type { Project, Role } from '@quoin/contract/projects';
import { Badge, type BadgeProps } from '../Badge';

const BADGES: Record<Role, BadgeProps> = {
  viewer: { label: 'Viewer', icon: 'eye' },
  editor: { label: 'Editor', icon: 'create' },
  approver: { label: 'Approver', icon: 'shield-checkmark' },
};

/** What the user may do in a project. */
export function RoleBadge({ project: { myRole, archivedAt } }: { project: Project }) {
  return archivedAt ? (
    <Badge label="Archived · view only" icon="archive" />
  ) : (
    <Badge {...BADGES[myRole]} />
  );
}
