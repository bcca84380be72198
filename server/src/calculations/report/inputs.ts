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
import { small } from '../../pdf/style';
import { drawTable, type Row } from '../../pdf/table';
import { notation } from './notation';

/** Every input that counts, with the source of each that is linked, and what it was before. */
export function drawInputs(pages: Pages, { inputs, links }: CalcRevision, previous?: CalcRevision) {
  const changes = previous ? inputChanges(previous.inputs, inputs) : [];
  const changeAt = (key: string) => changes.find(({ input }) => input.key === key);

  function remarksOn(field: CalcInput, lead = '') {
    const change = changeAt(field.key);
    const sources = links
      .filter(({ input }) => input === field.key)
      .flatMap(({ title, revision, label, value, unit }) => [
        `${lead}from `,
        title,
        `, revision ${revision}: ${label}, ${withUnit(value, unit)}\n`,
      ]);
    return [
      ...(change ? [`${lead}was ${describeValue(field, change.from)}\n`] : []),
      ...sources,
    ].map(small);
  }

  function tableRows(input: TableInput): Row[] {
    const rows = input.rows.map((row, index): Row => {
      const cells = rowFields(input, row).filter(({ value }) => typeof value === 'number');
      const came = changeAt(`${input.key}.${row.id}`);
      const values = cells.flatMap((cell, place) => [
        ...notation(`${place ? ', ' : ''}${cell.symbol ? `${cell.symbol}\u00a0=\u00a0` : ''}`),
        { text: describeValue(cell).replace(' ', '\u00a0'), font: 'semibold' } as const,
      ]);
      const remarks = cells.flatMap((cell) => remarksOn(cell, `${cell.label} `));
      const preset = input.table.presets?.find((each) =>
        Object.entries(each.cells).every(([key, value]) => row[key] === value),
      );
      if (preset) remarks.push(small(preset.source));
      return {
        cells: [
          [`${index + 1}. `, rowTitle(input, row)],
          '',
          values,
          [...(came ? [small(`was: ${came.from}\n`)] : []), ...remarks],
        ],
      };
    });
    const dropped = changes
      .filter(
        ({ input: { key } }) =>
          key.startsWith(`${input.key}.`) && !input.rows.some(({ id }) => id === key.split('.')[1]),
      )
      .map(({ input: { label }, from }): Row => ({
        cells: [label, '', 'Removed', small(`was: ${from}`)],
      }));
    return [...rows, ...dropped];
  }

  function inputRows(input: CalcInput): Row[] {
    const value = { text: describeValue(input), font: 'semibold' } as const;
    const own = { cells: [input.label, notation(input.symbol ?? ''), value, remarksOn(input)] };
    return isTable(input) ? [own, ...tableRows(input)] : [own];
  }

  const values = inputValues(inputs);
  const remarks = [
    (links.length > 0 || inputs.some(({ table }) => table?.presets)) && 'Source',
    previous && `Since revision ${previous.number}`,
  ];
  pages.heading('Inputs');
  drawTable(
    pages,
    [
      { title: 'Input' },
      { title: 'Symbol', width: 38 },
      { title: 'Value', width: 150 },
      { title: remarks.filter(Boolean).join(' · '), width: 130 },
    ],
    inputGroups(inputs.filter((input) => isShown(input, values))).flatMap((group) => [
      { heading: group.title },
      ...group.inputs.flatMap(inputRows),
    ]),
  );
}
