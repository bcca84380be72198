import { formatUtilisation, governingFirst } from '@quoin/contract/calcChecks';
import { inputGroups, inputValues, withUnit } from '@quoin/contract/calcInputs';
import { calculationSheet } from '@quoin/contract/calcTrace';
import type { CalcCheck, CalcInput, CalcRevision } from '@quoin/contract/calculations';
import { Fragment } from 'react';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { formatDecimal } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { Disclosure } from './Disclosure';
import { ScopeCard } from './ScopeCard';
import { UtilisationBar } from './UtilisationBar';
import { valueText, verdictTone } from './wording';
import { Working } from './Working';

interface PartProps {
  revision: CalcRevision;
}

export const PARTS = [
  { value: 'checks', label: 'Checks', Part: Checks },
  { value: 'inputs', label: 'Inputs', Part: Inputs },
  { value: 'results', label: 'Results', Part: Results },
  { value: 'trace', label: 'Trace', Part: Trace },
];

function CheckRow({ check, startsOpen }: { check: CalcCheck; startsOpen?: boolean }) {
  return (
    <Disclosure
      startsOpen={startsOpen}
      summary={(chevron) => <UtilisationBar check={check} trailing={chevron} />}
    >
      <Working
        symbol="Utilisation"
        derivation={check}
        value={formatUtilisation(check.utilisation)}
      />
    </Disclosure>
  );
}

function Checks({ revision: { checks, scope } }: PartProps) {
  const [governing, ...others] = governingFirst(checks);
  const passing = checks.filter(({ pass }) => pass).length;
  const tally = <Text variant="caption">{`${passing} of ${checks.length} pass`}</Text>;
  return (
    <>
      <SectionLabel trailing={tally}>Governing check</SectionLabel>
      {governing && (
        <Card rows tone={verdictTone(governing)}>
          <CheckRow check={governing} startsOpen />
        </Card>
      )}
      {others.length > 0 && (
        <>
          <SectionLabel>Other checks</SectionLabel>
          <Card rows>
            {others.map((check) => (
              <CheckRow key={check.key} check={check} />
            ))}
          </Card>
        </>
      )}
      <ScopeCard scope={scope} />
    </>
  );
}

/** `edited` stands in for the revision's own inputs, with each change marked. */
export function Inputs({
  revision,
  edited = revision.inputs,
}: PartProps & { edited?: CalcInput[] }) {
  const saved = inputValues(revision.inputs);
  return inputGroups(edited).map(({ title, inputs }) => (
    <Fragment key={title}>
      <SectionLabel>{title}</SectionLabel>
      <Card rows>
        {inputs.map((input) => {
          const was = saved[input.key];
          const isEdited = !Array.isArray(was) && was !== input.value;
          return (
            <ListRow
              key={input.key}
              title={input.label}
              figure={valueText({ ...input, unit: '' })}
              unit={input.unit}
              figureTone={isEdited ? 'accent' : undefined}
              figureNote={isEdited ? `Was ${valueText(input, was)}` : undefined}
            />
          );
        })}
      </Card>
    </Fragment>
  ));
}

function Results({ revision }: PartProps) {
  const sections = calculationSheet(revision)
    .map(({ title, steps }) => ({ title, results: steps.filter(({ resultKey }) => resultKey) }))
    .filter(({ results }) => results.length > 0);
  return sections.map(({ title, results }) => (
    <Fragment key={title}>
      <SectionLabel>{title}</SectionLabel>
      <Card rows>
        {results.map(({ resultKey, label, display, unit }) => (
          <ListRow key={resultKey} title={label} figure={formatDecimal(display)} unit={unit} />
        ))}
      </Card>
    </Fragment>
  ));
}

function Trace({ revision }: PartProps) {
  return (
    <>
      <SectionLabel>How each result was reached</SectionLabel>
      <Card rows>
        {calculationSheet(revision).map(({ title, steps }, position) => (
          <Disclosure
            key={title}
            startsOpen={position === 0}
            summary={(chevron) => (
              <Row>
                <Row fill spread wrap>
                  <Text variant="strong">{title}</Text>
                  <Text variant="caption">{plural(steps.length, 'step')}</Text>
                </Row>
                {chevron}
              </Row>
            )}
          >
            {steps.map((step, index) => (
              <Column key={index} gap="xs">
                <Text variant="label" tone="accent">
                  {step.label}
                </Text>
                <Working
                  symbol={step.symbol}
                  derivation={step}
                  value={withUnit(step.display, step.unit)}
                />
              </Column>
            ))}
          </Disclosure>
        ))}
      </Card>
    </>
  );
}
