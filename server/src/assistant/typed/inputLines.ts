import { inputValues, isShown, withUnit } from '@quoin/contract/calcInputs';
import type { CalcLink } from '@quoin/contract/calcLinks';
import { isTable, rowFields, type TableInput } from '@quoin/contract/calcTables';
import type { CalcInput } from '@quoin/contract/calculations';
import { quoted } from './briefing';

const MOST_OPTIONS = 12;

/** Of a long list, such as the steel sections, only the present value's neighbours. */
function optionsText(options: string[], value: string) {
  if (options.length <= MOST_OPTIONS) return options.join(', ');
  const first = Math.max(0, options.indexOf(value) - MOST_OPTIONS / 3);
  return `${options.slice(first, first + MOST_OPTIONS).join(', ')} and others`;
}

export function limitsOf({ options, value, min, max }: CalcInput) {
  return ` (${options ? optionsText(options, String(value)) : `${min} to ${max}`})`;
}

function valueText({ key, value, unit, options, design }: CalcInput, links: CalcLink[]) {
  const written = typeof value === 'string' && !options ? quoted(value) : withUnit(value, unit);
  const sources = links.filter(({ input }) => input === key).map(({ title }) => quoted(title));
  if (sources.length > 0) return `${written} [fixed by ${sources.join(' and ')}]`;
  return design ? `${written} [design]` : written;
}

/** Rows go by their place, since an id would cost ten tokens and small models miscopy them. */
function tableLines(input: TableInput, links: CalcLink[]) {
  const { key, label, rows, table } = input;
  const columns = new Set(
    table.columns.map((it) => (it.options ? `${it.key} (${it.options.join(', ')})` : it.key)),
  );
  const rowLines = rows.map((row, index) => {
    const cells = rowFields(input, row).map(
      (cell) => `${cell.key.split('.').at(-1)} = ${valueText(cell, links)}`,
    );
    return `${key}.${index + 1}: ${cells.join(', ')}`;
  });
  return [
    `${key}: ${label}, a table of ${[...columns].join(', ')}. ` +
      `A cell's key is ${key}.ROW.COLUMN, and row ${rows.length + 1} adds one`,
    ...rowLines,
  ];
}

/** A calculation's inputs as the model reads them, under the keys by which it may change them. */
export function inputLines(inputs: CalcInput[], links: CalcLink[], more?: typeof limitsOf) {
  const values = inputValues(inputs);
  return inputs
    .filter((input) => isShown(input, values))
    .flatMap((input) =>
      isTable(input)
        ? tableLines(input, links)
        : `${input.key}: ${input.label} = ${valueText(input, links)}${more?.(input) ?? ''}`,
    );
}
