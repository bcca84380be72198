import type { InputChange } from './calcChanges';
import { isShown } from './calcInputs';
import type { CalcState } from './calcParts';
import type { CalcInput, Solution } from './calcTypes';

export const NO_VALUE_PASSES = 'Changing this input alone cannot make every check pass.';

/** The inputs that the solver may be asked to change, with the designer's own choices first. */
export function solvableGroups(inputs: readonly CalcInput[], { values, links }: CalcState) {
  const free = inputs.filter(
    (one) => !one.table && isShown(one, values) && !links.some(({ input }) => input === one.key),
  );
  return [
    { title: 'Design choices', members: free.filter(({ design }) => design) },
    { title: 'Facts and assumptions', members: free.filter(({ design }) => !design) },
  ];
}

/** What a solution changes, in one input or two, and the checks that follow. None if nothing passes. */
export function remedyOf(inputs: readonly CalcInput[], varied: CalcInput, solution: Solution) {
  const { value, together } = solution;
  const found =
    value === null ? together : { ...solution, changes: [{ key: varied.key, to: value }] };
  if (!found) return undefined;
  const changes = found.changes.flatMap(({ key, to }): InputChange[] =>
    inputs.filter((input) => input.key === key).map((input) => ({ input, from: input.value, to })),
  );
  const values = Object.fromEntries(changes.map(({ input, to }) => [input.key, to]));
  return { changes, values, checks: found.checks };
}
