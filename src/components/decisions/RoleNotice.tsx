import { roleRefusal, type Role } from '@quoin/contract/projects';
import { Notice } from '../Notice';

/** Says why the Accept and Reject buttons are disabled, to those for whom they are. */
export function RoleNotice({ role }: { role: Role }) {
  const refusal = roleRefusal(role, 'approver');
  if (!refusal) return null;
  return <Notice icon="lock-closed" title="You cannot accept or reject" message={refusal} />;
}
