import {
  ALL_SHEETS,
  ENCODING_NAMES,
  IMPORT_FIELD_NAMES,
  NO_COLUMN,
  type ImportField,
  type ImportQuestion,
  type ImportReading,
} from '@quoin/contract/imports';
import type { SupplierColumn } from '../../imports/types';
import type { Texts } from '../forms';
import type { Answers } from '../models';
import { columnField, fingerprint, tickedSuppliers } from './answers';

type Choice = [value: string, label: string];

const MARKS: Choice[] = [
  ['.', 'Point, as in 1,250.50'],
  [',', 'Comma, as in 1.250,50'],
];
const DATE_ORDERS: Choice[] = [
  ['dmy', 'Day first'],
  ['mdy', 'Month first'],
];

const CODE_PAGES: Choice[] = Object.entries(ENCODING_NAMES).map(([value, name]) => [
  value,
  `${name} (${value})`,
]);

/** What a dry run found, or what it asked. */
interface Trial {
  reading?: ImportReading;
  candidates?: SupplierColumn[];
  question?: ImportQuestion;
  /** The columns of a file that was refused at a row, perhaps for one taken wrongly. */
  letters?: string[];
}

const asChoice = (value: string): Choice => [value, value];

/** A list whose first choice leaves the matter to the importer, and shows what that made of it. */
function list(name: string, label: string, choices: Choice[], given?: string, found?: string) {
  const labelOf = (value: string) => choices.find(([each]) => each === value)?.[1];
  const automatic: Choice = ['', (!given && found && labelOf(found)) || 'Work it out'];
  const own = given && !labelOf(given) ? [asChoice(given)] : [];
  const others = choices.filter(([value]) => given || value !== found);
  return { name, label, options: [automatic, ...own, ...others] };
}

function readingLists(fields: readonly ImportField[], answers: Answers, trial: Trial) {
  const { reading, letters = [] } = trial;
  const { sheet, decimal, dateOrder, encoding, supplierName } = answers.options;
  const { tables = [], sheets = [] } = reading ?? {};
  const [table] = tables;
  const sheetChoices: Choice[] = [...sheets.map(asChoice), [ALL_SHEETS, 'Every sheet']];
  const sheetRead = tables.length > 1 ? ALL_SHEETS : (table?.sheet ?? undefined);
  const columns = table?.headings ?? letters.map((letter) => `Column ${letter}`);
  const headings: Choice[] = [...columns.map(asChoice), [NO_COLUMN, 'None']];

  const columnList = (field: ImportField) => {
    const label = IMPORT_FIELD_NAMES[field].replace(/^./, (first) => first.toUpperCase());
    const found = table && (table.columns[field] ?? NO_COLUMN);
    return list(columnField(field), `${label} column`, headings, answers.columns[field], found);
  };
  // A file that was refused has no reading, but each answer given so far can be taken back.
  return [
    sheets.length > 1 || sheet ? [list('sheet', 'Sheet', sheetChoices, sheet, sheetRead)] : [],
    fields.filter((field) => columns.length > 0 || answers.columns[field]).map(columnList),
    table || decimal ? [list('decimal', 'Decimal mark', MARKS, decimal, reading?.decimal)] : [],
    dateOrder ? [list('dateOrder', 'Dates', DATE_ORDERS, dateOrder)] : [],
    encoding || reading?.codePage
      ? [list('encoding', 'Letters', CODE_PAGES, encoding, reading?.codePage)]
      : [],
    supplierName && !table ? [{ name: 'supplierName', label: 'Supplier' }] : [],
  ].flat();
}

function supplierTicks({ suppliers = [] }: Answers, { candidates, question }: Trial) {
  const asked = question?.field === 'suppliers' ? question.choices : [];
  const offered: (Partial<SupplierColumn> & { column: string; label?: string })[] =
    candidates ?? asked.map(({ value, label }) => ({ column: value, label }));
  const ticks = new Map(offered.map((tick) => [tick.column, tick]));
  for (const { column, name } of suppliers) {
    const tick = ticks.get(column);
    ticks.set(column, { ...tick, column, name: tick?.name ?? name, chosen: true });
  }
  return [...ticks.values()];
}

function questionField({ option, field, prompt, choices }: ImportQuestion) {
  if (field === 'suppliers') return undefined;
  const [only] = choices;
  if (option === 'rows') return { name: option, type: 'checkbox', ...only };
  const radios = choices.length > 0 && choices.map(({ value, label }) => [value, label]);
  return { name: field ? columnField(field) : option, label: prompt, radios, required: true };
}

/** The fields with which a user answers the importer, or overrules it, and what they hold. */
export function answerForm(fields: readonly ImportField[], answers: Answers, trial: Trial) {
  const asked = trial.question && questionField(trial.question);
  const lists = readingLists(fields, answers, trial);
  const ticks = supplierTicks(answers, trial);

  const values: Texts = { ...answers.options, previewed: fingerprint(answers) };
  for (const [field, column] of Object.entries(answers.columns))
    values[columnField(field)] = column;
  ticks.forEach(({ column, name, chosen }, index) => {
    values[`supplier.${index}`] = chosen ? column : undefined;
    values[`named.${index}`] = name ?? undefined;
  });
  if (ticks.length > 0) values.suppliersShown = fingerprint(tickedSuppliers(values));
  return { asked, lists: lists.filter(({ name }) => name !== asked?.name), ticks, values };
}
