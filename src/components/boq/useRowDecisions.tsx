import type { BoqRow } from '@quoin/contract/boq';
import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { boqDecisionWrite, nameRows, type QueuedRowDecision } from '@/procurement/boqDecisionWrite';
import { VERBS, type Verdict } from '@/procurement/verdict';
import { useSubmit } from '@/sync/useQueue';
import { announceDecision } from '../decisions/announceDecision';
import { ReasonSheet } from '../decisions/ReasonSheet';
import { confirmRows } from './confirmRows';
import { amountText } from './rowText';

/** A decision names the versions that the user was shown, whatever arrives while they think. */
export function useRowDecisions(
  { id: projectId, currency }: Project,
  overtaken?: QueuedRowDecision,
) {
  const submit = useSubmit(boqDecisionWrite, overtaken?.id);
  const [rejected, setRejected] = useState<BoqRow>();

  async function decide(chosen: BoqRow[], verdict: Verdict) {
    const rows = chosen.map(({ id, ref, version }) => ({ id, ref, baseVersion: version }));
    const result = await submit({ projectId, baseVersion: 0, payload: { ...verdict, rows } });
    return announceDecision(result, `${VERBS[verdict.decision]}ed ${nameRows(rows)}`);
  }

  return {
    /** Says whether the decision was made and kept. */
    accept: async (rows: BoqRow[]) =>
      (await confirmRows(rows, currency)) && decide(rows, { decision: 'accept' }),
    reject: setRejected,
    reasonSheet: rejected && (
      <ReasonSheet
        title="Reject row"
        subtitle={`${rejected.ref} · ${amountText(rejected, currency)}`}
        initialReason={overtaken?.payload.reason}
        onReject={(reason) => decide([rejected], { decision: 'reject', reason })}
        onClose={() => setRejected(undefined)}
      />
    ),
  };
}
