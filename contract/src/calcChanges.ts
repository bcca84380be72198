import { formatUtilisation, governingFirst } from './calcChecks';
import type { CalcCheck, CalcInput, InputValue } from './calculations';

export interface InputChange {
  input: CalcInput;
  from: InputValue;
  to: InputValue;
}

export interface CheckChange {
  from: CalcCheck;
  to: CalcCheck;
}

/** The inputs of both revisions whose value differs, in the form's order. */
export function inputChanges(
  before: readonly CalcInput[],
  after: readonly CalcInput[],
): InputChange[] {
  return after.flatMap((input) => {
    const from = before.find(({ key }) => key === input.key)?.value;
    return from === undefined || from === input.value ? [] : [{ input, from, to: input.value }];
  });
}

/** The checks that read differently: changed verdicts first, then by utilisation. */
export function checkChanges(
  before: readonly CalcCheck[],
  after: readonly CalcCheck[],
): CheckChange[] {
  const turned = ({ from, to }: CheckChange) => Number(from.pass !== to.pass);
  return governingFirst(after)
    .flatMap((to) => {
      const from = before.find(({ key }) => key === to.key);
      return from && formatUtilisation(from.utilisation) !== formatUtilisation(to.utilisation)
        ? [{ from, to }]
        : [];
    })
    .sort((a, b) => turned(b) - turned(a));
}
