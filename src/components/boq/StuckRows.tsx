import type { BoqRow } from '@quoin/contract/boq';
import { hasRole, type Project } from '@quoin/contract/projects';
import { stillDecidable } from '@/procurement/billReview';
import type { QueuedRowDecision } from '@/procurement/boqDecisionWrite';
import { StuckDecision } from '../decisions/StuckDecision';
import { RowFacts } from './RowFacts';
import { useRowDecisions } from './useRowDecisions';

interface StuckRowsProps {
  project: Project;
  item: QueuedRowDecision;
  rows: BoqRow[];
}

export function StuckRows({ project, item, rows }: StuckRowsProps) {
  const { accept, reject, reasonSheet } = useRowDecisions(project, item);
  const left = hasRole(project.myRole, 'approver') ? stillDecidable(item, rows) : [];
  const [first] = left;
  const isSelection = item.records.length > 1;
  const again = first && {
    label: isSelection ? `Accept the other ${left.length}` : 'Decide again',
    onPress: () => (item.payload.decision === 'accept' ? accept(left) : reject(first)),
  };
  return (
    <StuckDecision item={item} again={again}>
      {first && !isSelection && <RowFacts row={first} currency={project.currency} />}
      {reasonSheet}
    </StuckDecision>
  );
}
