import type { BoqRow } from '@quoin/contract/boq';
import { DECIDED_STATUS } from '@quoin/contract/decisions';
import { hasRole, type Project } from '@quoin/contract/projects';
import { View } from 'react-native';
import { choicesFor } from '@/procurement/billReview';
import type { QueuedRowDecision } from '@/procurement/boqDecisionWrite';
import { defineStyles, SPACE } from '@/theme';
import { Button } from '../Button';
import { DecisionButtons } from '../decisions/DecisionButtons';
import { DecisionStatus } from '../decisions/DecisionStatus';
import { Evidence } from '../evidence/Evidence';
import { Icon, useIconSize } from '../Icon';
import { Column } from '../Layout';
import { Narrower } from '../Room';
import { SyncBadge } from '../sync/SyncBadge';
import { Tappable } from '../Tappable';
import { RowFacts } from './RowFacts';

interface BillRowProps {
  project: Project;
  row: BoqRow;
  queued: QueuedRowDecision | undefined;
  /** Undefined unless rows are being selected. */
  isSelected: boolean | undefined;
  onToggle: (row: BoqRow) => void;
  onAccept: (rows: BoqRow[]) => void;
  onReject: (row: BoqRow) => void;
  onResolve: (itemId: string) => void;
}

const TICK_SIZE = 26;

export function BillRow({
  project,
  row,
  queued,
  isSelected,
  onToggle,
  onAccept,
  onReject,
  onResolve,
}: BillRowProps) {
  const styles = useStyles();
  const tickWidth = useIconSize(TICK_SIZE) + SPACE.md;
  const choices = choicesFor(row, queued);
  const isSelecting = isSelected !== undefined;
  const stuck = queued?.state === 'pending' ? undefined : queued;

  const actions = stuck ? (
    <Button
      variant="secondary"
      label="Resolve"
      spokenLabel={`Resolve row ${row.ref}`}
      onPress={() => onResolve(stuck.id)}
    />
  ) : (
    <DecisionButtons
      subject={`row ${row.ref}`}
      choices={choices}
      disabled={!hasRole(project.myRole, 'approver')}
      onAccept={() => onAccept([row])}
      onReject={() => onReject(row)}
    />
  );
  const content = (
    <Column fill gap="sm">
      <Narrower by={isSelecting ? tickWidth : 0}>
        <RowFacts
          row={row}
          currency={project.currency}
          aside={
            !isSelecting && (
              <Evidence
                quiet
                projectId={project.id}
                type="boqRow"
                id={row.id}
                buttonFor={`row ${row.ref}`}
              />
            )
          }
          actions={!isSelecting && actions}
        />
      </Narrower>
      <DecisionStatus
        record={queued && !stuck ? asDecided(row, queued) : { ...row, isPending: false }}
      />
      {stuck && <SyncBadge state={stuck.state} />}
    </Column>
  );

  return isSelecting && choices.accept ? (
    <Tappable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(row)}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={TICK_SIZE}
        tone={isSelected ? 'accent' : 'neutral'}
      />
      {content}
    </Tappable>
  ) : (
    <View role="group" aria-label={`Row ${row.ref}`} style={styles.row}>
      {isSelecting && <Icon name="remove" size={TICK_SIZE} />}
      {content}
    </View>
  );
}

function asDecided(row: BoqRow, { payload: { decision, reason } }: QueuedRowDecision) {
  return { ...row, status: DECIDED_STATUS[decision], reason: reason ?? null, isPending: true };
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
}));
