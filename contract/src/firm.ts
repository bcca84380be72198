import { z } from 'zod';
import { textField } from './common';

export const MAX_LOGO_BYTES = 5 * 1024 * 1024;

const MOST_LINES = 8;

/** A letterhead has room for only a few lines. */
function linesField(label: string) {
  return textField(label, { min: 0, max: 500 })
    .overwrite((text) => text.replace(/\s*\n\s*/g, '\n'))
    .refine(
      (text) => text.split('\n').length <= MOST_LINES,
      `${label} can have at most ${MOST_LINES} lines.`,
    );
}

export const firmChangeSchema = z.object({
  name: textField('Name', { max: 200 }),
  address: linesField('Address').default(''),
  contact: linesField('Contact details').default(''),
});
export type FirmChange = z.infer<typeof firmChangeSchema>;

/** Each text is empty until an administrator has given it. */
export const firmSchema = z.object({
  name: z.string(),
  address: z.string(),
  contact: z.string(),
  hasLogo: z.boolean(),
});
export type Firm = z.infer<typeof firmSchema>;
