import { setImmediate } from 'node:timers/promises';
import type { InputValues } from '@quoin/contract/calculations';
import type { CalcType } from '@quoin/engine/defineType';
import { RefusedInputs, resolveInputs } from '@quoin/engine/evaluate';
import { calcType } from '@quoin/engine/library';
import { inSlices, type Work } from '@quoin/engine/work';
import { refused } from '../http/errors';

/** A calculation's inputs, or a type's defaults where there are none yet. */
export interface Start {
  type: string;
  inputValues?: InputValues;
}

/** Lets other requests in as it goes. Whatever the engine refuses becomes a 422 at its fields. */
export async function runEngine<Result>(work: Work<Result>) {
  try {
    return await inSlices(work, setImmediate);
  } catch (error) {
    throw error instanceof RefusedInputs ? refused(error.message, error.fields) : error;
  }
}

/** Runs `work` on the inputs of `start` with `sent` laid over them. */
export function withInputs<Result>(
  start: Start,
  sent: Record<string, unknown>,
  work: (type: CalcType, inputs: InputValues) => Work<Result>,
) {
  function* resolveAndWork() {
    const type = calcType(start.type);
    return yield* work(type, resolveInputs(type, sent, start.inputValues));
  }
  return runEngine(resolveAndWork());
}
