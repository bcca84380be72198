import { inputChanges } from '@quoin/contract/calcChanges';
import {
  describeValue,
  inputGroups,
  inputValues,
  isShown,
  withUnit,
} from '@quoin/contract/calcInputs';
import { isTable, rowFields, rowTitle, type TableInput } from '@quoin/contract/calcTables';
import type { CalcInput, CalcRevision } from '@quoin/contract/calculations';
import type { Pages } from '../../pdf/pages';
import { SIZES, small } from '../../pdf/style';
import type { Span } from '../../pdf/typesetter';
import { across, put, ruled, section, words } from './blocks';
import { notation, unitsKept } from './notation';

interface Line {
  label: string[];
  symbol?: string;
  value: Span[];
  /** Each goes under the value. */
  remarks: string[][];
}

const [LABEL_WIDTH, SYMBOL_WIDTH] = [180, 40];
const SIZE = { size: SIZES.working };

const strong = (text: string): Span => ({ text: unitsKept(text), font: 'semibold', ...SIZE });

function setLine(pages: Pages, { label, symbol = '', value, remarks }: Line) {
  const cells = [
    label.map((text) => ({ text, ...SIZE })),
    notation(symbol, SIZE),
    [...value, ...remarks.flatMap((parts) => ['\n', ...parts]).map(small)],
  ].map((text) => words(pages, text));
  const widths = [LABEL_WIDTH, SYMBOL_WIDTH, pages.width - LABEL_WIDTH - SYMBOL_WIDTH];
  return ruled(pages, across(widths, cells), pages.width, 1.5);
}

/** Every input that counts, with the source of each that is linked, and what it was before. */
export function drawInputs(pages: Pages, { inputs, links }: CalcRevision, previous?: CalcRevision) {
  const changes = previous ? inputChanges(previous.inputs, inputs) : [];
  const changesAt = (key: string) => changes.filter(({ input }) => input.key === key);
  const was = (text: string, lead = '') => [
    `${lead}was `,
    text,
    ` in revision ${previous?.number}`,
  ];

  const remarksOn = (field: CalcInput, lead = '') => [
    ...changesAt(field.key).map(({ from }) => was(describeValue(field, from), lead)),
    ...links
      .filter(({ input }) => input === field.key)
      .map(({ title, revision, label, value, unit }) => [
        `${lead}from `,
        title,
        `, revision ${revision}: ${label}, ${unitsKept(withUnit(value, unit))}`,
      ]),
  ];

  function tableLines(input: TableInput): Line[] {
    const rows = input.rows.map((row, index): Line => {
      const cells = rowFields(input, row).filter(({ value }) => typeof value === 'number');
      const preset = input.table.presets?.find((each) =>
        Object.entries(each.cells).every(([key, value]) => row[key] === value),
      );
      return {
        label: [`${index + 1}. `, rowTitle(input, row)],
        value: cells.flatMap((cell, place) => [
          ...notation(
            `${place ? ', ' : ''}${cell.symbol ? `${cell.symbol}\u00a0=\u00a0` : ''}`,
            SIZE,
          ),
          strong(describeValue(cell)),
        ]),
        remarks: [
          ...changesAt(`${input.key}.${row.id}`).map(({ from }) => was(String(from))),
          ...cells.flatMap((cell) => remarksOn(cell, `${cell.label} `)),
          ...(preset ? [[preset.source]] : []),
        ],
      };
    });
    const dropped = changes
      .filter(
        ({ input: { key } }) =>
          key.startsWith(`${input.key}.`) && !input.rows.some(({ id }) => id === key.split('.')[1]),
      )
      .map(({ input: { label }, from }) => ({
        label: [label],
        value: [strong('Removed')],
        remarks: [was(String(from))],
      }));
    return [...rows, ...dropped];
  }

  function linesOf(input: CalcInput): Line[] {
    const { label, symbol } = input;
    const value = [strong(describeValue(input))];
    const own = { label: [label], symbol, value, remarks: remarksOn(input) };
    return isTable(input) ? [own, ...tableLines(input)] : [own];
  }

  const values = inputValues(inputs);
  pages.heading('Inputs');
  for (const group of inputGroups(inputs.filter((input) => isShown(input, values)))) {
    const rows = group.inputs.flatMap(linesOf).map((line) => setLine(pages, line));
    put(pages, ...section(pages, group.title, rows));
  }
}
