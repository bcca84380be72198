import { z } from 'zod';
import { blankable, decimalSchema, textField } from './common';
import { LINE_KINDS } from './estimateLines';
import { markupSchema } from './markups';

/** What a client's quote says besides its prices. It is saved with each version. */
export const quoteDetailsSchema = z.object(
  {
    /** A name, with an address on the lines under it. */
    client: blankable(textField('Client', { min: 0, max: 500 })),
    reference: blankable(textField('Reference', { min: 0, max: 100 })),
    validUntil: blankable(z.iso.date('Valid until must be a date such as 2027-03-31.')),
    /** One on each line. */
    exclusions: blankable(textField('Exclusions', { min: 0, max: 10_000 })),
    terms: blankable(textField('Terms', { min: 0, max: 20_000 })),
    /** `lines` unless it is given. */
    detail: blankable(z.enum(['lines', 'sections'], 'detail must be lines or sections.')),
  },
  'quote must be an object.',
);
export type QuoteDetails = z.infer<typeof quoteDetailsSchema>;

const quoteLineSchema = z.object({
  sectionId: z.string().nullable(),
  kind: z.enum(LINE_KINDS),
  description: z.string(),
  /** As measured: its waste is in the rate. */
  quantity: decimalSchema,
  unit: z.string(),
  rate: decimalSchema,
  lineTotal: decimalSchema,
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;

/** An estimate at selling rates. */
export const quoteSchema = quoteDetailsSchema.extend({
  name: z.string(),
  version: z.int(),
  /** The day on which the version was saved. */
  date: z.iso.date(),
  sections: z.array(z.object({ id: z.string(), name: z.string(), subtotal: decimalSchema })),
  lines: z.array(quoteLineSchema),
  subtotal: decimalSchema,
  /** Only discounts and tax. */
  markups: z.array(markupSchema),
  total: decimalSchema,
  /** Its total less the estimate's, which comes of rounding the rates. No file shows it. */
  difference: decimalSchema,
});
export type Quote = z.infer<typeof quoteSchema>;
