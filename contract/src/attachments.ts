import { z } from 'zod';
import { idField, textField, timeSchema } from './common';
import { pinSchema } from './documents';
import { linkChangeSchema, subjectSchema } from './evidence';

export const PHOTO_LONG_EDGE_PX = 2048;
export const PHOTO_QUALITY = 0.8;
export const MAX_PHOTO_MB = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 2 ** 20;

export const CATEGORIES = ['progress', 'quotation', 'document'] as const;
export const categorySchema = z.enum(
  CATEGORIES,
  'Category must be progress, quotation or document.',
);
export type Category = z.infer<typeof categorySchema>;

export const captionField = textField('Caption', { min: 0, max: 500 });

export const defectSchema = z.enum(['open', 'closed'], 'defect must be open, closed or null.');
export type Defect = z.infer<typeof defectSchema>;

export const DEFECT_NAMES: Record<Defect, string> = {
  open: 'Open defect',
  closed: 'Closed defect',
};

export const attachmentSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  category: categorySchema,
  caption: z.string(),
  blobKey: z.string(),
  width: z.number(),
  height: z.number(),
  takenAt: timeSchema,
  /** A user's id. */
  uploadedBy: z.string(),
  uploaderName: z.string(),
  uploadedAt: timeSchema,
  /** The other states exist only on the phone. */
  uploadState: z.literal('done'),
  defect: defectSchema.nullable().default(null),
  pin: pinSchema.nullable().default(null),
  links: z.array(subjectSchema).default([]),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const TAKEN_AT_MESSAGE = 'takenAt must be a time with its zone, such as 2026-03-14T09:30:00Z.';

export const newAttachmentSchema = z.object({
  id: idField('The photo id').optional(),
  category: categorySchema,
  caption: captionField.default(''),
  // The range is wide, because a camera's wrong clock is no reason to refuse its photo.
  takenAt: z
    .union(
      [
        z.iso.datetime({ offset: true }),
        z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
      ],
      TAKEN_AT_MESSAGE,
    )
    .refine((time) => /^[12]/.test(time), TAKEN_AT_MESSAGE),
});
export type NewAttachment = z.infer<typeof newAttachmentSchema>;

/** Only what is given changes. */
export const attachmentChangeSchema = linkChangeSchema.extend({
  caption: captionField.optional(),
  /** The caption that the caller saw. If it has been changed since, the answer is 409. */
  captionWas: captionField.optional(),
  category: categorySchema.optional(),
  defect: defectSchema.nullable().optional(),
  pin: pinSchema.nullable().optional(),
});
export type AttachmentChange = z.infer<typeof attachmentChangeSchema>;

export const MAX_REPORT_PHOTOS = 100;

const IDS_MESSAGE = `A report takes 1–${MAX_REPORT_PHOTOS} photos, as ids with commas between.`;

export const photoReportQuerySchema = z.object({
  ids: z
    .string(IDS_MESSAGE)
    .transform((ids) => [...new Set(ids.split(','))])
    .pipe(z.array(idField('A photo id')).max(MAX_REPORT_PHOTOS, IDS_MESSAGE)),
});

export const IMAGE_SIZES = ['thumb', 'full'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

export const imageQuerySchema = z.object({
  size: z.enum(IMAGE_SIZES, 'size must be thumb or full.').default('full'),
});
