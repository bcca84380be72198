import { z } from 'zod';
import { ignore } from '@/lib/tasks';
import type { Documents } from './documents';
import { draftPrefix } from './keys';

const DRAFT_FORMAT = 1;

const storedSchema = z.object({ format: z.literal(DRAFT_FORMAT), value: z.unknown() });

export type Drafts = ReturnType<typeof createDrafts>;

/** What one user has typed and not yet saved, by a name that the form chooses. */
export function createDrafts(documents: Documents, userId: string) {
  const prefix = draftPrefix(userId);
  return {
    names: (start: string) =>
      documents.names(prefix + start).map((name) => name.slice(prefix.length)),

    async read<Value>(name: string, schema: z.ZodType<Value>) {
      const stored = storedSchema.safeParse(await documents.read(prefix + name).catch(ignore));
      return stored.success ? schema.safeParse(stored.data.value).data : undefined;
    },

    /** Rejects, with a message fit to show, when the phone is full. */
    write: (name: string, value: unknown) =>
      documents.write(prefix + name, JSON.stringify({ format: DRAFT_FORMAT, value })),

    remove: (name: string) => documents.remove(prefix + name).catch(ignore),
  };
}
