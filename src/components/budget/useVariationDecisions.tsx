import type { PurchaseOrder } from '@quoin/contract/budget';
import type { Project } from '@quoin/contract/projects';
import type { Variation } from '@quoin/contract/variations';
import { useState } from 'react';
import { variationDecisionWrite } from '@/budget/variationDecisionWrite';
import type { HeldVariation } from '@/budget/variations';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { VERBS, type Verdict } from '@/procurement/verdict';
import { useWorkspace } from '@/sync/useWorkspace';
import { announceDecision } from '../decisions/announceDecision';
import { ReasonSheet } from '../decisions/ReasonSheet';
import { confirm } from '../dialogs/dialogs';
import { formatSize } from './MarginBadge';

export type VariationDecisions = ReturnType<typeof useVariationDecisions>;

export function describeChange({ amount }: Variation, currency: string) {
  return `${signOf(amount) < 0 ? 'Omits' : 'Adds'} ${formatSize(amount, currency)}`;
}

/** A decision names the version that the user was shown, whatever arrives while they think. */
export function useVariationDecisions({ id: projectId, currency }: Project) {
  const { queue } = useWorkspace();
  const [rejected, setRejected] = useState<HeldVariation>();

  async function decide(
    { id, number, description, version, queued }: HeldVariation,
    verdict: Verdict,
  ) {
    const write = {
      projectId,
      baseVersion: version,
      payload: { ...verdict, id, number, description },
    };
    const result = await queue.submit(variationDecisionWrite, write, queued?.id);
    return announceDecision(result, `${VERBS[verdict.decision]}ed variation ${number}`);
  }

  async function accept(variation: HeldVariation, order: PurchaseOrder | undefined) {
    const standing = order
      ? ` Order ${order.number}, to ${order.supplierName}, now stands at ${formatMoney(order.revisedAmount, currency)}, with ${formatMoney(order.invoiced, currency)} invoiced.`
      : '';
    const isSure = await confirm({
      title: `Accept variation ${variation.number}?`,
      message: `${describeChange(variation, currency)}.${standing}`,
      confirmLabel: 'Accept variation',
    });
    if (isSure) await decide(variation, { decision: 'accept' });
  }

  return {
    accept,
    reject: setRejected,
    reasonSheet: rejected && (
      <ReasonSheet
        title="Reject variation"
        subtitle={`Variation ${rejected.number} · ${describeChange(rejected, currency)}`}
        initialReason={rejected.queued?.payload.reason}
        onReject={(reason) => decide(rejected, { decision: 'reject', reason })}
        onClose={() => setRejected(undefined)}
      />
    ),
  };
}
