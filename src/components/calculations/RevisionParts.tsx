import { formatUtilisation, governingFirst } from '@quoin/contract/calcChecks';
import { withUnit } from '@quoin/contract/calcInputs';
import { calculationSheet } from '@quoin/contract/calcTrace';
import type { CalcCheck, CalcRevision } from '@quoin/contract/calculations';
import { Fragment } from 'react';
import type { Doubt } from '@/calculations/listing';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { formatDecimal } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { Disclosure } from './Disclosure';
import { Figures } from './figure/Figures';
import { KeyResults } from './KeyResults';
import { InputList } from './InputList';
import { ScopeCard } from './ScopeCard';
import { UtilisationBar } from './UtilisationBar';
import { verdictTone } from './wording';
import { Working } from './Working';

export interface PartProps {
  projectId: string;
  revision: CalcRevision;
  doubt?: Doubt;
}

export const PARTS = [
  { value: 'checks', label: 'Checks', Part: Checks },
  { value: 'inputs', label: 'Inputs', Part: Inputs },
  { value: 'results', label: 'Results', Part: Results },
  { value: 'trace', label: 'Trace', Part: Trace },
];

interface CheckRowProps {
  check: CalcCheck;
  doubt?: Doubt;
  startsOpen?: boolean;
}

function CheckRow({ check, doubt, startsOpen }: CheckRowProps) {
  return (
    <Disclosure
      startsOpen={startsOpen}
      summary={(chevron) => <UtilisationBar check={check} doubt={doubt} trailing={chevron} />}
    >
      <Working
        symbol="Utilisation"
        derivation={check}
        value={formatUtilisation(check.utilisation)}
      />
    </Disclosure>
  );
}

function Checks({ revision: { checks, results, figures, scope }, doubt }: PartProps) {
  const [governing, ...others] = governingFirst(checks);
  const passing = checks.filter(({ pass }) => pass).length;
  const answers = results.filter(({ isAnswer }) => isAnswer || !governing);
  const tally = doubt ? 'On the old values' : `${passing} of ${checks.length} pass`;
  return (
    <>
      <Figures figures={figures.slice(0, 1)} />
      {governing && (
        <>
          <SectionLabel trailing={<Text variant="caption">{tally}</Text>}>
            Governing check
          </SectionLabel>
          <Card rows tone={verdictTone(governing, doubt)}>
            <CheckRow check={governing} doubt={doubt} startsOpen />
          </Card>
        </>
      )}
      {answers.length > 0 && (
        <Card>
          <KeyResults results={answers} />
        </Card>
      )}
      {others.length > 0 && (
        <>
          <SectionLabel>Other checks</SectionLabel>
          <Card rows>
            {others.map((check) => (
              <CheckRow key={check.key} check={check} doubt={doubt} />
            ))}
          </Card>
        </>
      )}
      <Figures figures={figures.slice(1)} />
      <ScopeCard scope={scope} />
    </>
  );
}

function Inputs({ projectId, revision: { inputs, links } }: PartProps) {
  return <InputList projectId={projectId} inputs={inputs} links={links} />;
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
