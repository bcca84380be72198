import type { InputValues } from '@quoin/contract/calculations';
import type { CalcType } from '@quoin/engine/defineType';
import { RefusedInputs, resolveInputs } from '@quoin/engine/evaluate';
import { calcType } from '@quoin/engine/library';
import { refused } from '../http/errors';

/**
 * Runs `work` on a calculation's inputs with `sent` laid over them, or on a type's defaults where
 * there are none yet. Whatever the engine refuses becomes a 422 at the fields concerned.
 */
export function withInputs<Result>(
  { type: key, inputValues }: { type: string; inputValues?: InputValues },
  sent: Record<string, unknown>,
  work: (type: CalcType, inputs: InputValues) => Result,
) {
  try {
    const type = calcType(key);
    return work(type, resolveInputs(type, sent, inputValues));
  } catch (error) {
    throw error instanceof RefusedInputs ? refused(error.message, error.fields) : error;
  }
}
