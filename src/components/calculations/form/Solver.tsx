import { governingCheck } from '@quoin/contract/calcChecks';
import { NO_VALUE_PASSES, remedyOf, solvableGroups } from '@quoin/contract/calcSolving';
import type { CalcInput, InputValues, Solution } from '@quoin/contract/calculations';
import { useState } from 'react';
import { useSolution } from '@/calculations/useEngine';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/sheets/Sheet';
import { TrialBadge } from '../badges';
import { InputChanges } from '../Changes';
import { NoAnswer } from '../NoAnswer';
import { UtilisationBar } from '../UtilisationBar';
import { valueText } from '../wording';
import type { Editing } from './useInputsForm';

export const SOLVE_ACTION = {
  icon: 'color-wand-outline',
  label: 'Find a value that passes',
} as const;

interface SolverProps {
  editing: Editing;
  onUse: (values: InputValues) => void;
  onClose: () => void;
}

/** Asks which input may change, and offers its nearest passing value, with a second if need be. */
export function Solver({ editing, onUse, onClose }: SolverProps) {
  const [varied, setVaried] = useState<CalcInput>();
  if (varied) {
    return (
      <Sheet key={varied.key} title={SOLVE_ACTION.label} subtitle={varied.label} onClose={onClose}>
        <Search editing={editing} varied={varied} onUse={onUse} />
        <Button variant="quiet" label="Try another input" onPress={() => setVaried(undefined)} />
      </Sheet>
    );
  }

  const groups = solvableGroups(editing.inputs, editing.state);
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

function Search(props: SearchProps) {
  const { subject, state } = props.editing;
  const worked = useSolution(subject, state.values, props.varied.key);
  if (!worked.answer)
    return <NoAnswer worked={worked} waiting="Trying the values that can be built…" />;
  return (
    <>
      {worked.isTrial && <TrialBadge />}
      <Answer {...props} solution={worked.answer} />
    </>
  );
}

function Answer({ solution, editing, varied, onUse }: SearchProps & { solution: Solution }) {
  const { value, together } = solution;
  const { doubt } = editing.sources;
  if (value === varied.value) {
    const caveat = doubt ? ', but on linked values that are not the latest' : '';
    const message = `Every check already passes with ${valueText(varied)}${caveat}.`;
    return <Notice tone={doubt ? 'warning' : 'success'} message={message} />;
  }
  const remedy = remedyOf(editing.inputs, varied, solution);
  if (!remedy) {
    return <Notice tone="warning" title="No value passes" message={NO_VALUE_PASSES} />;
  }

  const { changes } = remedy;
  const governing = governingCheck(remedy.checks);
  return (
    <>
      {together && <Notice message="It cannot do it alone, but these two can together." />}
      <InputChanges changes={changes} />
      {governing && (
        <Card>
          <UtilisationBar check={governing} doubt={doubt} />
        </Card>
      )}
      <Button
        label={`Use ${changes.map(({ input, to }) => valueText(input, to)).join(' and ')}`}
        onPress={() => onUse(remedy.values)}
      />
    </>
  );
}
