import { proposedValues, type Proposal } from '@quoin/contract/assistant';
import { governingFirst } from '@quoin/contract/calcChecks';
import { UtilisationBar } from '../calculations/UtilisationBar';
import { valueText } from '../calculations/wording';
import { Row } from '../Layout';
import { Text } from '../Text';

type Checks = Proposal['checksBefore'];

export function ProposedChanges({ proposal }: { proposal: Proposal }) {
  const proposed = proposedValues(proposal);
  return proposal.inputs.map((input) => (
    <Row key={input.key} spread wrap>
      <Text>{input.label}</Text>
      <Text variant="figure">{`${valueText(input)} → ${valueText(input, proposed[input.key])}`}</Text>
    </Row>
  ));
}

/** The governing check, and any other that fails or used to. */
export function ProposedOutcome({ checks, before }: { checks: Checks; before: Checks }) {
  return governingFirst(checks).map((check, index) => {
    const was = before.find(({ key }) => key === check.key);
    const matters = index === 0 || !check.pass || was?.pass === false;
    return matters && <UtilisationBar key={check.key} check={check} before={was} />;
  });
}
