import { changedParts } from '@quoin/contract/calcParts';
import { z } from 'zod';
import { startSchema, type Start } from './edits';
import { formSchema, typedSchema, type Form } from '@quoin/contract/calcForm';

const openingSchema = z.object({ calculationId: z.string(), start: startSchema, form: formSchema });

/** A form, with what it was opened on. */
export interface Opening {
  calculationId: string;
  start: Start;
  form: Form;
}

/** Release 1.1.0 kept only the text that had been changed. */
export const draftSchema = z.union([
  z.object({ kept: openingSchema }),
  typedSchema.transform((changed) => ({ changed })),
]);
export type Draft = z.infer<typeof draftSchema>;

/** Stored names: drafts made by every release are found by them. */
export const editDraftName = (projectId: string, id: string) => `${projectId}/calculations/${id}`;

export const newDraftName = (projectId: string, type: string, copyOf?: string) =>
  `${projectId}/calculation-types/${type}${copyOf ? `/${copyOf}` : ''}`;

/**
 * What a form opens with. A draft stays on the revision that it was typed on, and so meets as a
 * conflict whatever has been changed since.
 */
export function withDraft(fresh: Opening, draft: Draft | undefined): Opening {
  if (!draft) return fresh;
  if ('changed' in draft) {
    return { ...fresh, form: { ...fresh.form, typed: { ...fresh.form.typed, ...draft.changed } } };
  }
  const { calculationId, start, form } = draft.kept;
  const hasMoved = changedParts(start.shown, fresh.start.shown).length > 0;
  // Its type may have gained inputs.
  const typed = { ...fresh.form.typed, ...form.typed };
  return { calculationId, start: hasMoved ? start : fresh.start, form: { ...form, typed } };
}
