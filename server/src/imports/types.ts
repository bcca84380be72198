import type { BoqItem } from '@quoin/contract/boq';
import type { ImportOptions, ImportReport } from '@quoin/contract/imports';

/** What the user said of a file, and the currency that its prices must be in. */
export type ReadOptions = ImportOptions & { currency: string };

export type QuotationOptions = ReadOptions & {
  supplierName?: string;
  /** Asks for the file's rows as a bill too. */
  withBill?: boolean;
};

/** Where a record stands in its file. Rows count from 1, as a spreadsheet shows them. */
export interface Place {
  sheet: string | null;
  row: number;
}

export interface FileCostItem extends Place {
  /** Unique in the file. */
  code: string;
  description: string;
  /** Empty where the file gives none. */
  unit: string;
  category: string | null;
  rate: string;
  /** YYYY-MM-DD. */
  rateDate: string | null;
}

export interface CostBookFile {
  items: FileCostItem[];
  /** Rows with a code, and with words such as "POA" or nothing for a rate. None is in `items`. */
  unpriced: Pick<FileCostItem, 'code' | 'description' | 'unit'>[];
  /** The codes of rows that were left out for any other cause. */
  otherCodes: string[];
  /** Its total is the sum of the rates. */
  report: ImportReport;
}

export type BillRowKind = BoqItem['kind'];

/** What bills and quotations both say of a piece of work. */
export interface WorkItem {
  ref: string;
  section: string | null;
  description: string;
  /** Empty where the file gives none. */
  unit: string;
  quantity: string | null;
}

export interface FileBillRow extends WorkItem, Place {
  kind: BillRowKind;
  rate: string | null;
  /** The file's own amount, unrounded; quantity × rate where the file leaves it out. */
  amount: string | null;
}

export interface BillFile {
  rows: FileBillRow[];
  /** Its total is the sum of the amounts, rounded once, as the file's own total is. */
  report: ImportReport;
}

export interface SupplierColumn {
  /** The name that `columns.suppliers` takes for it. */
  column: string;
  /** Null where the file does not say whose rates these are. */
  name: string | null;
  isEstimate: boolean;
  chosen: boolean;
}

/** A sum beside the measured work: preliminaries, delivery or, below zero, a discount. */
export interface FileAdjustment {
  label: string;
  amount: string;
}

export interface FileSupplier {
  column: string;
  name: string;
  pricedRows: number;
  adjustments: FileAdjustment[];
  /** The sum of its lines, at the file's quantities, and of its adjustments. */
  total: string;
  /** The total that the file gives it, before tax. */
  statedTotal: string | null;
}

export interface FileQuotationRow extends WorkItem, Place {
  /** One for each supplier, in their order. Each is for one unit. Null where there is at most an amount. */
  rates: (string | null)[];
  /** Each supplier's own amount for the file's quantity, where the file gives one. */
  amounts: (string | null)[];
  /** What each supplier wrote in place of a price. */
  said: ('included' | 'excluded' | null)[];
}

export interface QuotationFile {
  /** Every column that could be a supplier's rates. */
  candidates: SupplierColumn[];
  suppliers: FileSupplier[];
  rows: FileQuotationRow[];
  /** Options and alternates: priced, and in no total. */
  alternates: FileQuotationRow[];
  /** With `withBill`: the rows as a bill, at the engineer's estimate and never at a bid. */
  asBill: BillFile | null;
  /** It counts the rows; its total is the lowest among the suppliers who priced most of them. */
  report: ImportReport;
}

export interface RowDifference {
  field: 'ref' | 'description' | 'unit' | 'quantity';
  file: string | null;
  bill: string | null;
}

export interface BillMatch<FileRow, BillRow> {
  matches: { fileRow: FileRow; billRow: BillRow; differences: RowDifference[] }[];
  /** Rows of the file that the bill does not have. */
  unmatched: FileRow[];
}

export interface BudgetFile {
  /** A code that the file repeats is here as often. */
  lines: (Place & { costCode: string; name: string; budget: string })[];
  report: ImportReport;
}
