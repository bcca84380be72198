import { categorySchema } from '@quoin/contract/attachments';
import { z } from 'zod';

export const photoDetailsName = (projectId: string) => `photo-details/${projectId}`;

/** What has been typed about the photos that wait to be added. */
export const photoDetailsSchema = z.object({
  category: categorySchema,
  /** By photo id. */
  captions: z.record(z.string(), z.string()),
});
export type Details = z.infer<typeof photoDetailsSchema>;
