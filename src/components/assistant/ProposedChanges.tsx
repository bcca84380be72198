import { proposedValues, type Proposal } from '@quoin/contract/assistant';
import { inputChanges } from '@quoin/contract/calcChanges';
import { governingFirst } from '@quoin/contract/calcChecks';
import { withValues } from '@quoin/contract/calcInputs';
import { InputChanges } from '../calculations/Changes';
import { UtilisationBar } from '../calculations/UtilisationBar';
import { Notice } from '../Notice';

type Checks = Proposal['checksBefore'];

export function ProposedChanges({ proposal }: { proposal: Proposal }) {
  const changes = inputChanges(
    proposal.inputs,
    withValues(proposal.inputs, proposedValues(proposal)),
  );
  return <InputChanges changes={changes} />;
}

/** The governing check, and any other that fails or used to. */
export function ProposedOutcome({ checks, before }: { checks: Checks; before: Checks }) {
  return governingFirst(checks).map((check, index) => {
    const was = before.find(({ key }) => key === check.key);
    const matters = index === 0 || !check.pass || was?.pass === false;
    return matters && <UtilisationBar key={check.key} check={check} before={was} />;
  });
}

export function OutOfDate() {
  return (
    <Notice
      tone="warning"
      title="Out of date"
      message="A value that it starts from has changed. Ask again for a new proposal."
    />
  );
}
