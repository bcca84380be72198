import { inputValues } from '@quoin/contract/calcInputs';
import { outcomeOf } from '@quoin/engine/calculate';
import { RefusedInputs } from '@quoin/engine/evaluate';
import fc from 'fast-check';

const share = fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((part) => part / 1e6);

/** A share of a beam's length, until `fitted` makes it a position. */
const place = fc.oneof(fc.constantFrom(0, 0.5, 1), share);

/** The limits, and values spread both evenly and by order of magnitude. */
function anyValue({ options, min, max, whole, table, value }) {
  if (table) return anyRows(table);
  if (value === '') return fc.constantFrom('', 'Wall above');
  if (options) return fc.noBias(fc.constantFrom(...options));
  if (whole) return fc.integer({ min, max });
  const least = min > 0 ? min : max / 1e4;
  return fc
    .oneof(
      fc.constantFrom(min, max),
      share.map((part) => min + part * (max - min)),
      share.map((part) => least * (max / least) ** part),
    )
    .map((value) => Number(value.toPrecision(5)));
}

function anyRows({ columns, minRows, maxRows }) {
  const cells = columns.map((column) => [
    column.key,
    ['from', 'to'].includes(column.key) ? place : anyValue(column),
  ]);
  const row = fc.record(Object.fromEntries(cells));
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

/** Mends what chance would seldom get right, so that most of what is drawn can be used. */
function fitted(inputs) {
  if (inputs.loads) {
    const [leftOverhang, rightOverhang] = [inputs.leftOverhang, inputs.rightOverhang].map(
      (length) => (length < 0.1 ? 0 : length),
    );
    const length = inputs.moreSpans.reduce(
      (sum, row) => sum + row.length,
      inputs.span + leftOverhang + rightOverhang,
    );
    const loads = inputs.loads.map((row) => {
      const [from, to] = [row.from, row.to].sort((a, b) => a - b).map((part) => part * length);
      return { ...row, from, to, kind: to - from < 0.01 ? 'point' : row.kind };
    });
    return { ...inputs, leftOverhang, rightOverhang, loads };
  }
  if (inputs.padLength) {
    const padWidth = Math.min(inputs.padWidth, inputs.thickness);
    const length = Math.max(inputs.length, inputs.padLength);
    return {
      ...inputs,
      padWidth,
      length,
      position: Math.min(Math.max(inputs.position, inputs.padLength / 2), length / 2),
      contactLength: Math.min(inputs.contactLength, inputs.padLength),
      contactWidth: Math.min(inputs.contactWidth, padWidth),
    };
  }
  return inputs;
}

function possible(type, arbitrary) {
  return arbitrary.map(fitted).filter((inputs) => verdictOn(type, inputs) !== undefined);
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

/** A beam with many spans takes a hundred times as long as any other type. */
export const runsFor = (type, usual) => (type.misfits ? usual / 5 : usual);
