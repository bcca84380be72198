import { inputValues } from '@quoin/contract/calcInputs';
import { outcomeOf } from '@quoin/engine/calculate';
import { RefusedInputs } from '@quoin/engine/evaluate';
import fc from 'fast-check';

const share = fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((part) => part / 1e6);

/** The limits, and values spread both evenly and by order of magnitude. */
function anyValue({ options, min, max, whole, table, value }) {
  if (table) return anyRows(table);
  if (value === '') return fc.constantFrom('', 'Wall above');
  if (options) return fc.noBias(fc.constantFrom(...options));
  if (whole) return fc.integer({ min, max });
  const least = min || max / 1e4;
  return fc
    .oneof(
      fc.constantFrom(min, max),
      share.map((part) => min + part * (max - min)),
      share.map((part) => least * (max / least) ** part),
    )
    .map((value) => Number(value.toPrecision(5)));
}

function anyRows({ columns, minRows, maxRows }) {
  const row = fc.record(
    Object.fromEntries(columns.map((column) => [column.key, anyValue(column)])),
  );
  return fc
    .array(row, { minLength: minRows, maxLength: maxRows })
    .map((rows) => rows.map((cells, index) => ({ id: `row${index}`, ...cells })));
}

/** Undefined where the inputs are impossible together. */
export function verdictOn(type, inputs) {
  try {
    return outcomeOf(type, inputs).checks.every(({ pass }) => pass);
  } catch (error) {
    if (error instanceof RefusedInputs) return undefined;
    throw error;
  }
}

function possible(type, arbitrary) {
  return arbitrary.filter((inputs) => verdictOn(type, inputs) !== undefined);
}

/** Anywhere in the type's whole range. */
export function anyInputs(type) {
  const fields = type.inputs.map((input) => [input.key, anyValue(input)]);
  return possible(type, fc.record(Object.fromEntries(fields)));
}

/** The defaults with one or two changes, which one more change can often mend. */
export function nearDefaults(type) {
  const change = fc.oneof(
    ...type.inputs.map((input) => fc.tuple(fc.constant(input.key), anyValue(input))),
  );
  const changed = fc
    .array(change, { minLength: 1, maxLength: 2 })
    .map((changes) => ({ ...inputValues(type.inputs), ...Object.fromEntries(changes) }));
  return possible(type, changed);
}
