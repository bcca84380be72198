import type { Proposal } from '@quoin/contract/assistant';
import { governingFirst } from '@quoin/contract/calcChecks';
import { InputChanges } from '../calculations/Changes';
import { UtilisationBar } from '../calculations/UtilisationBar';
import { Notice } from '../Notice';

type Checks = Proposal['checksBefore'];

export function ProposedChanges({ proposal }: { proposal: Proposal }) {
  const changes = proposal.changes.flatMap(({ key, from, to }) => {
    const input = proposal.inputs.find((one) => one.key === key);
    return input ? { input, from, to } : [];
  });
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
