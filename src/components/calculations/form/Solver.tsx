import { governingCheck } from '@quoin/contract/calcChecks';
import { inputValues } from '@quoin/contract/calcInputs';
import type { CalcInput, Solution } from '@quoin/contract/calculations';
import { useState } from 'react';
import { useSolution, type Trial } from '@/calculations/useCalculations';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/sheets/Sheet';
import { InputChanges } from '../Changes';
import { UtilisationBar } from '../UtilisationBar';
import { valueText } from '../wording';

export const SOLVE_ACTION = {
  icon: 'color-wand-outline',
  label: 'Find a value that passes',
} as const;

interface SolverProps {
  trial: Trial;
  /** Holding the values now in the form. */
  inputs: CalcInput[];
  onUse: (solved: CalcInput) => void;
  onClose: () => void;
}

/** Asks which input may change, and offers the server's nearest passing value for it. */
export function Solver({ trial, inputs, onUse, onClose }: SolverProps) {
  const [varied, setVaried] = useState<CalcInput>();
  if (varied) {
    return (
      <Sheet key={varied.key} title={SOLVE_ACTION.label} subtitle={varied.label} onClose={onClose}>
        <Search trial={trial} inputs={inputs} varied={varied} onUse={onUse} />
        <Button variant="quiet" label="Try another input" onPress={() => setVaried(undefined)} />
      </Sheet>
    );
  }
  const groups = [
    { title: 'Design choices', members: inputs.filter(({ design }) => design) },
    { title: 'Facts and assumptions', members: inputs.filter(({ design }) => !design) },
  ];
  return (
    <Sheet title={SOLVE_ACTION.label} subtitle="Which input may change?" onClose={onClose}>
      {groups.map(({ title, members }) => (
        <Column key={title}>
          <SectionLabel>{title}</SectionLabel>
          <Card rows>
            {members.map((input) => (
              <ListRow
                key={input.key}
                leading={<Icon name="ellipse-outline" />}
                title={input.label}
                figure={valueText({ ...input, unit: '' })}
                unit={input.unit}
                onPress={() => setVaried(input)}
              />
            ))}
          </Card>
        </Column>
      ))}
    </Sheet>
  );
}

type SearchProps = Omit<SolverProps, 'onClose'> & { varied: CalcInput };

function Search({ trial, inputs, varied, onUse }: SearchProps) {
  const { data, error, refetch } = useSolution(trial, inputValues(inputs), varied.key);
  if (data) return <Answer solution={data} varied={varied} onUse={onUse} />;
  if (!error)
    return <Notice icon="hourglass-outline" message="Trying the values that can be built…" />;
  return (
    <Notice tone="danger" message={error.message} action={{ label: 'Retry', onPress: refetch }} />
  );
}

function Answer({
  solution: { value, checks },
  varied,
  onUse,
}: Pick<SearchProps, 'varied' | 'onUse'> & { solution: Solution }) {
  if (value === null) {
    return (
      <Notice
        tone="warning"
        title="No value passes"
        message="Changing this input alone cannot make every check pass."
      />
    );
  }
  if (value === varied.value) {
    return (
      <Notice tone="success" message={`Every check already passes with ${valueText(varied)}.`} />
    );
  }
  return (
    <>
      <InputChanges changes={[{ input: varied, from: varied.value, to: value }]} />
      <Card>
        <UtilisationBar check={governingCheck(checks)!} />
      </Card>
      <Button
        label={`Use ${valueText(varied, value)}`}
        onPress={() => onUse({ ...varied, value })}
      />
    </>
  );
}
