import { proposedValues, type Proposal } from '@quoin/contract/assistant';
import { inputChanges } from '@quoin/contract/calcChanges';
import { withValues } from '@quoin/contract/calcInputs';
import { InputChanges } from '../calculations/Changes';
import { Notice } from '../Notice';

export function ProposedChanges({ proposal }: { proposal: Proposal }) {
  const changes = inputChanges(
    proposal.inputs,
    withValues(proposal.inputs, proposedValues(proposal)),
  );
  return <InputChanges changes={changes} />;
}

export function OutOfDate() {
  return (
    <Notice
      tone="warning"
      title="Out of date"
      message="An input has changed since it was worked out. Ask again for a new proposal."
    />
  );
}
