import { z } from 'zod';

const typedSchema = z.object({
  title: z.string(),
  issuedTo: z.string(),
  purpose: z.string(),
  withPhotos: z.boolean(),
  /** The ids of its calculations. Their revisions are those of the day that it is issued. */
  order: z.array(z.string()),
});
export type TypedPack = z.infer<typeof typedSchema>;

export const packDraftSchema = z.object({ id: z.string(), typed: typedSchema });
export type PackDraft = z.infer<typeof packDraftSchema>;

/** `from` is the pack that it reissues, or the queue item that it reopens. */
export const packDraftName = (projectId: string, from = 'new') => `${projectId}/packs/${from}`;
