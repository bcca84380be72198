import type { ChatContext } from '@quoin/contract/assistant';
import { isShown } from '@quoin/contract/calcInputs';
import { isTable, type TableInput } from '@quoin/contract/calcTables';
import type { CalcField, CalcInput } from '@quoin/contract/calculations';
import { parseJson } from '@quoin/contract/parseJson';
import { z } from 'zod';

export const TOOL_NAME = 'propose_change';

const text = (description: string) => ({ type: 'string', description });

/** Flat, and all strings: Ollama drops `oneOf`, `$ref` and limits from a schema. */
export function proposalTool(contextType: ChatContext['contextType']) {
  const properties = {
    ...(contextType === 'project' && {
      calculation: text('Which calculation, by its reference in the data, such as C1.'),
    }),
    key: text('The key of the input, as listed under Inputs, such as span.'),
    value: text('The new value: a number in the unit listed, such as 6.5, or an option.'),
  };
  return {
    type: 'function',
    function: {
      name: TOOL_NAME,
      description: 'Suggest a new value for one input of a calculation. Call once for each input.',
      parameters: { type: 'object', properties, required: Object.keys(properties) },
    },
  };
}

const word = z.union([z.string().trim(), z.number()]);

/** Small models rename and nest arguments. Where the meaning is still plain, it is taken. */
const changeSchema = z.union([
  z.object({ key: z.string(), value: word }),
  z.object({ key: z.string(), to: word }).transform(({ key, to }) => ({ key, value: to })),
]);

const changesSchema = z.union([
  changeSchema.transform((change) => [change]),
  z
    .object({ changes: z.preprocess(parseJson, z.array(changeSchema).min(1)) })
    .transform(({ changes }) => changes),
]);

const targetSchema = z.object({ calculation: word.nullish(), calculationId: word.nullish() });

export interface Suggestion {
  /** Blank where the model named none. */
  calculation: string;
  key: string;
  value: string | number;
}

/** What the calls suggest, or undefined if any cannot be read: half a proposal could mislead. */
export function readSuggestions(calls: { name?: unknown; arguments?: unknown }[]) {
  const suggestions: Suggestion[] = [];
  for (const call of calls) {
    const sent = parseJson(call.arguments);
    const target = targetSchema.safeParse(sent).data;
    const changes = changesSchema.safeParse(sent).data;
    if (call.name !== TOOL_NAME || !target || !changes) return undefined;
    const calculation = String(target.calculation ?? target.calculationId ?? '');
    suggestions.push(...changes.map((change) => ({ calculation, ...change })));
  }
  return suggestions;
}

const folded = (name: string) => name.toLowerCase().replace(/\s+/g, '').replaceAll('×', 'x');

/** The one item that goes by this name, whatever the case and spacing. Two are as good as none. */
export function findNamed<Item>(
  name: string,
  items: readonly Item[],
  namesOf: (item: Item) => (string | undefined)[],
) {
  const found = items.filter((item) =>
    namesOf(item).some((it) => it && folded(it) === folded(name)),
  );
  return found.length === 1 ? found[0] : undefined;
}

function readValue({ options, optionLabels, unit }: CalcField, value: Suggestion['value']) {
  const written = String(value);
  if (options) return findNamed(written, options, (it) => [it, optionLabels?.[it]]) ?? value;
  // Another unit or a comma could be out by a thousand times, so neither is read.
  const [, figure, rest] = /^(-?\d*\.?\d+)\s*(.*)$/s.exec(written) ?? [];
  return rest === '' || rest === unit ? Number(figure) : value;
}

/** A suggestion as an input's key and value. What cannot be read stays, for the engine to refuse. */
export function toInputEntry(inputs: CalcInput[], { key, value }: Omit<Suggestion, 'calculation'>) {
  const input =
    inputs.find((it) => it.key === key) ?? findNamed(key, inputs, (it) => [it.key, it.label]);
  return input ? ([input.key, readValue(input, value)] as const) : ([key, value] as const);
}

type Row = Record<string, unknown>;

function withCell({ table }: TableInput, row: Row, column: string, value: Suggestion['value']) {
  const named = table.columns.filter(({ key }) => key === column);
  // Until a new row has its kind, the unit is not known, and only a bare figure is read.
  const field = named.find((it) => isShown(it, row)) ?? (named[0] && { ...named[0], unit: '' });
  return { ...row, [column]: field ? readValue(field, value) : value };
}

/** Gathers cells, such as `loads.2.gk`, into their whole tables. The next row's number adds a row. */
export function toSentInputs(inputs: CalcInput[], values: Record<string, Suggestion['value']>) {
  const plain = new Map<string, unknown>();
  const tables = new Map<string, Row[]>();
  for (const [address, value] of Object.entries(values)) {
    const [, key = '', place, column = ''] = /^(\w+)\.([1-9]\d*)\.(\w+)$/.exec(address) ?? [];
    const input = inputs.filter(isTable).find((it) => it.key === key);
    const rows: Row[] = tables.get(key) ?? [...(input?.rows ?? [])];
    const index = Number(place) - 1;
    if (input && index <= rows.length) {
      rows[index] = withCell(input, rows[index] ?? {}, column, value);
      tables.set(key, rows);
    } else {
      plain.set(address, value);
    }
  }
  return Object.fromEntries([...plain, ...tables]);
}
