import { z } from 'zod';

/**
 * Names a record of a project, as its feed does. Two more types are in no feed: `member`, by user
 * id, and `expenses`, by cost code.
 */
export const recordRefSchema = z.object({ type: z.string(), id: z.string() });
export type RecordRef = z.infer<typeof recordRefSchema>;
