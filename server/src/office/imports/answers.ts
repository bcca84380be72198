import { IMPORT_FIELD_NAMES } from '@quoin/contract/imports';
import { stringify } from 'safe-stable-stringify';
import { hashSecret } from '../../auth/secrets';
import { refused } from '../../http/errors';
import type { Texts } from '../forms';
import type { Answers, Supplier } from '../models';
import { tickedRows } from './rowTicks';

const NO_ANSWERS: Answers = { options: {}, columns: {} };

const OPTIONS = [
  'name',
  'packageName',
  'supplierName',
  'bill',
  'sheet',
  'decimal',
  'dateOrder',
  'encoding',
  'rows',
  'keepRates',
  'wholeEdition',
  'alikeCodes',
];

export const columnField = (field: string) => `column.${field}`;

export function fingerprint(value: object) {
  return hashSecret(stringify(value));
}

/** A field that the form lacks keeps its earlier answer, and one left blank drops it. */
function updated(earlier: Texts, names: string[], typedFor: (name: string) => string | undefined) {
  return Object.fromEntries(
    names.map((name) => [name, typedFor(name) ?? earlier[name]]).filter(([, answer]) => answer),
  ) as Texts;
}

export function tickedSuppliers(typed: Texts): Supplier[] {
  return Object.entries(typed).flatMap(([field, column]) => {
    const [, index] = /^supplier\.(\d+)$/.exec(field) ?? [];
    return index && column ? { column, name: typed[`named.${index}`]?.trim() || undefined } : [];
  });
}

/** What a bill's preview asks: which bill the file replaces, and which rows keep their rates. */
export function billAnswers(typed: Texts): Texts {
  const refs = Object.keys(typed).flatMap((name) =>
    name.startsWith('keepRates.') ? typed[name] : [],
  );
  return {
    ...(typed.keepRatesShown && { keepRates: refs.length > 0 ? JSON.stringify(refs) : '' }),
    ...(typed.replace && { name: typed.replace, keepRates: '' }),
  };
}

export function readAnswers(typed: Texts, earlier = NO_ANSWERS): Answers {
  const said: Texts = {
    ...typed,
    ...billAnswers(typed),
    rows: tickedRows(typed, earlier.options.rows),
  };
  const options = updated(earlier.options, OPTIONS, (name) => said[name]);
  // Another sheet has other columns and rows.
  if (options.sheet !== earlier.options.sheet)
    return { options: { ...options, rows: undefined }, columns: {} };

  const fields = Object.keys(IMPORT_FIELD_NAMES);
  const columns = updated(earlier.columns, fields, (field) => typed[columnField(field)]);
  const suppliers = tickedSuppliers(typed);
  if (typed.suppliersShown && suppliers.length === 0) throw refused('Tick at least one supplier.');
  return typed.suppliersShown && typed.suppliersShown !== fingerprint(suppliers)
    ? { options: { ...options, supplierName: undefined }, columns, suppliers }
    : { options, columns, suppliers: earlier.suppliers };
}

/** The answers as an import route takes them. */
export function toImportFields({ options, columns, suppliers }: Answers) {
  return { ...options, columns: { ...columns, ...(suppliers && { suppliers }) } };
}
