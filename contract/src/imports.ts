import { z } from 'zod';

import { blankable, decimalSchema, textField } from './common';
import { parseJson } from './parseJson';

/** As `sheet`, reads every sheet that holds a table. No sheet can have this name. */
export const ALL_SHEETS = '*';

/** As a field's column, says that the file has none. */
export const NO_COLUMN = '(none)';

export const MAX_IMPORT_BYTES = 120 * 2 ** 20;

export const MAX_FILE_SUPPLIERS = 100;

/** The encodings that are offered by name. `encoding` takes any other too. */
export const ENCODING_NAMES: Record<string, string> = {
  'Windows-1252': 'Western European',
  'Windows-1250': 'Central European',
  'Windows-1257': 'Baltic',
  'Windows-1254': 'Turkish',
  'Windows-1251': 'Cyrillic',
  'UTF-8': 'Unicode',
};

export const IMPORT_FIELD_NAMES = {
  ref: 'ref',
  code: 'code',
  section: 'section',
  category: 'category',
  description: 'description',
  quantity: 'quantity',
  unit: 'unit',
  rate: 'rate',
  per: 'per 100 or 1000',
  amount: 'amount',
  rateDate: 'rate date',
} as const;
export type ImportField = keyof typeof IMPORT_FIELD_NAMES;

const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_NAMES) as ImportField[];

/** A column's heading, or its letter. */
const columnSchema = textField('A column', { max: 500 });
const fieldColumnSchema = z
  .preprocess((value) => (value === null || value === '' ? NO_COLUMN : value), columnSchema)
  .optional();

const supplierColumnSchema = z.preprocess(
  (value) => (typeof value === 'string' ? { column: value } : value),
  z.object(
    { column: columnSchema, name: textField("A supplier's name", { max: 200 }).optional() },
    'Give each supplier as a heading, or as {"column", "name"}.',
  ),
);

const columnsSchema = z.strictObject(
  {
    ...(Object.fromEntries(IMPORT_FIELDS.map((field) => [field, fieldColumnSchema])) as Record<
      ImportField,
      typeof fieldColumnSchema
    >),
    suppliers: z
      .array(supplierColumnSchema, 'suppliers must be a list of columns.')
      .min(1, 'Choose at least one supplier.')
      .max(MAX_FILE_SUPPLIERS, `Choose at most ${MAX_FILE_SUPPLIERS} suppliers.`)
      .optional(),
  },
  `columns must be JSON from our field to the file's heading, such as {"rate": "Net price"}. ` +
    `The fields are ${IMPORT_FIELDS.join(', ')} and suppliers.`,
);

const decimalMarkSchema = z.enum(['.', ','], 'decimal must be "." or ",".');
export type DecimalMark = z.infer<typeof decimalMarkSchema>;

/** A row's number, or `Sheet!12` where several sheets are read. */
export type RowKey = number | string;

const ROWS_RULE = 'rows must be JSON such as {"keep": [12], "skip": [40, "Sheet 2!7"]}.';
const rowKeysSchema = z
  .array(z.union([z.int().positive(), z.string().regex(/^(.{1,200}!)?\d{1,9}$/s)], ROWS_RULE))
  .optional();
const rowsSchema = z.strictObject({ keep: rowKeysSchema, skip: rowKeysSchema }, ROWS_RULE);

const acceptanceSchema = z.union(
  [decimalSchema, z.stringbool()],
  'acceptDifference must be the difference that was reported, or true.',
);

/** The form fields beside `file`. */
export const importOptionsSchema = z.object({
  sheet: blankable(z.string('sheet must be given once.').max(200)),
  columns: blankable(z.preprocess(parseJson, columnsSchema)),
  decimal: blankable(decimalMarkSchema),
  dateOrder: blankable(z.enum(['dmy', 'mdy'], 'dateOrder must be "dmy" or "mdy".')),
  encoding: blankable(z.string('encoding must be given once.').max(40)),
  /** Rows to count, or to leave out, whatever the importer makes of them. */
  rows: blankable(z.preprocess(parseJson, rowsSchema)),
  acceptDifference: blankable(acceptanceSchema),
  /** From a dry run. With it, the import stops if its effect has changed since. */
  confirm: blankable(z.string('confirm must be given once.').max(200)),
  /** For a cost book or a budget: the file holds every item, so those that it lacks are dropped. */
  wholeEdition: blankable(z.stringbool('wholeEdition must be true or false.')),
  /** For a cost book: whether a code such as 10 is the book's 0010. */
  alikeCodes: blankable(z.enum(['same', 'new'], 'alikeCodes must be "same" or "new".')),
  dryRun: blankable(z.stringbool('dryRun must be true or false.')),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const listedRowSchema = z.object({
  /** Null in a CSV file. */
  sheet: z.string().nullable(),
  row: z.int(),
  description: z.string(),
  /** What the row comes to; in a cost book its rate, and in a tabulation the lowest supplier's. */
  amount: decimalSchema.nullable(),
  /** The highest supplier's, where they differ. */
  highest: decimalSchema.optional(),
});
export type ListedRow = z.infer<typeof listedRowSchema>;

export const skippedRowSchema = listedRowSchema.extend({ reason: z.string() });
export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const importReadingSchema = z.object({
  /** One table, unless every sheet was asked for. */
  tables: z.array(
    z.object({
      sheet: z.string().nullable(),
      /** 0 where the table has none. */
      headerRow: z.int(),
      /** Our field to the file's heading. */
      columns: z.partialRecord(z.enum(IMPORT_FIELDS), z.string()),
      /** Every column of the table, by the name that `columns` takes for it. */
      headings: z.array(z.string()),
    }),
  ),
  /** Every sheet of the workbook; empty for a CSV file. */
  sheets: z.array(z.string()),
  decimal: decimalMarkSchema,
  /** The encoding of a CSV file that is not Unicode. */
  codePage: z.string().optional(),
  /** Sentences on whatever was not taken just as it stood. */
  notes: z.array(z.string()),
});
export type ImportReading = z.infer<typeof importReadingSchema>;

export const importReportSchema = z.object({
  imported: z.int(),
  total: decimalSchema,
  /** The file's own total, before tax. */
  statedTotal: decimalSchema.nullable(),
  /** The stated total less what is counted. Of several suppliers' differences, the largest. */
  difference: decimalSchema.nullable(),
  /** Says so, where the difference is more than rounding and has to be accepted. */
  mismatch: z.string().nullable(),
  /** In a dry run, a token for the import's effect. */
  confirm: z.string().optional(),
  /** The first 1,000 of the rows that are counted. */
  counted: z.array(listedRowSchema),
  skipped: z.array(skippedRowSchema),
  reading: importReadingSchema,
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** In a 422, what to send with the file so that it can be read. */
export const importQuestionSchema = z.object({
  option: z.enum([
    'sheet',
    'columns',
    'decimal',
    'dateOrder',
    'supplierName',
    'encoding',
    'rows',
    'acceptDifference',
    'alikeCodes',
  ]),
  /** For `columns`, the key to set. */
  field: z.enum([...IMPORT_FIELDS, 'suppliers']).optional(),
  prompt: z.string(),
  /** Empty where the answer is typed. */
  choices: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;
