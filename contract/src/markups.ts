import { z } from 'zod';
import { blankable, decimalSchema, textField } from './common';
import { decimalField } from './decimals';

export const MAX_MARKUPS = 50;

/** A `markup` is a share of the cost, and a `margin` a share of the price that it makes. */
export const MARKUP_KINDS = ['markup', 'margin', 'discount', 'tax'] as const;
export type MarkupKind = (typeof MARKUP_KINDS)[number];

function percentFault(kind: MarkupKind | undefined, percent: number) {
  if (percent < -100 || (kind === 'discount' && percent > 100)) {
    return 'A discount cannot be more than 100%.';
  }
  if (kind === 'margin' && percent >= 100) return 'A margin must be less than 100%.';
  if (kind && kind !== 'discount' && percent < 0) return 'Only a discount can lower the price.';
  return undefined;
}

export const markupRequestSchema = z
  .object(
    {
      label: textField('Mark-up name', { max: 120 }),
      /** A discount lowers the price whichever sign this has. */
      percent: decimalField('Percentage', { places: 4, digits: 4, sign: 'any' }),
      /** Without one it adds its percentage, sign and all, and the estimate cannot be quoted. */
      kind: blankable(z.enum(MARKUP_KINDS, `kind must be one of ${MARKUP_KINDS.join(', ')}.`)),
    },
    'A mark-up must have a label and a percent.',
  )
  .superRefine(({ kind, percent }, context) => {
    const message = percentFault(kind, Number(percent));
    if (message) context.addIssue({ code: 'custom', path: ['percent'], message });
  });
export type MarkupRequest = z.infer<typeof markupRequestSchema>;

export const markupSchema = z.object({
  label: z.string(),
  /** Below 0 for a discount. */
  percent: decimalSchema,
  kind: z.enum(MARKUP_KINDS).optional(),
  amount: decimalSchema,
});
export type Markup = z.infer<typeof markupSchema>;

/** Discounts and tax. The others are spread into the rates of a client's quote. */
export function isShownToClient({ kind }: MarkupRequest) {
  return kind === 'discount' || kind === 'tax';
}
