import { z } from 'zod';
import { decimalSchema, textField, timeSchema } from './common';
import { amountField } from './decimals';
import { reviewSchema } from './decisions';

/** An addition to a purchase order, or an omission from it. */
export const variationSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  purchaseOrderId: z.string(),
  purchaseOrderNumber: z.int(),
  supplierName: z.string(),
  /** Counts from 1 in each project. */
  number: z.int(),
  description: z.string(),
  /** Below 0 for an omission. */
  amount: decimalSchema,
  /** One that is pending when its order is closed or voided is withdrawn. */
  status: z.enum(['pending', 'accepted', 'rejected', 'withdrawn']),
  version: z.int(),
  createdByName: z.string(),
  createdAt: timeSchema,
  ...reviewSchema.shape,
});
export type Variation = z.infer<typeof variationSchema>;

export const newVariationSchema = z.object({
  description: textField('Description', { max: 500 }),
  amount: amountField().refine((amount) => Number(amount) !== 0, 'Amount cannot be 0.'),
});
export type NewVariation = z.infer<typeof newVariationSchema>;
