import { DEFECT_NAMES, type Defect } from '@quoin/contract/attachments';
import { Badge } from '../Badge';

export function DefectBadge({ defect }: { defect: Defect }) {
  const look =
    defect === 'open'
      ? ({ tone: 'danger', icon: 'flag' } as const)
      : ({ tone: 'success' } as const);
  return <Badge {...look} label={DEFECT_NAMES[defect]} />;
}
