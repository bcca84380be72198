import { inputProblems, inputValues, withValues } from '@quoin/contract/calcInputs';
import { completeRows, isTable } from '@quoin/contract/calcTables';
import type { InputValues } from '@quoin/contract/calcTypes';
import type { FieldMessages } from '@quoin/contract/common';
import type { CalcType } from './defineType';
import { Sheet } from './sheet';
import type { Work } from './work';

/** Inputs that are out of range, unknown or impossible together, with a message for each. */
export class RefusedInputs extends Error {
  constructor(readonly fields: FieldMessages) {
    super([...new Set(Object.values(fields))].slice(0, 3).join(' '));
  }
}

export function refuse(problems: FieldMessages | undefined) {
  if (problems && Object.keys(problems).length > 0) throw new RefusedInputs(problems);
}

/** A checked value for every input: the one sent, or else the one in `base`, or else its default. */
export function resolveInputs(
  type: CalcType,
  sent: Record<string, unknown>,
  base: InputValues = {},
): InputValues {
  const kept = withValues(type.inputs, base);
  const merged = { ...inputValues(kept), ...sent };
  for (const table of kept.filter(isTable)) {
    merged[table.key] = completeRows(table, merged[table.key]);
  }
  refuse(inputProblems(type.inputs, merged));
  return merged as InputValues;
}

/** Works every step, for inputs that `resolveInputs` has checked. May throw `RefusedInputs`. */
export function* evaluate(type: CalcType, inputs: InputValues): Work<Sheet> {
  const sheet = new Sheet(type, inputs);
  refuse(type.misfits?.(sheet));
  yield* sheet.work(type.steps);
  refuse(sheet.impossibilities());
  return sheet;
}
