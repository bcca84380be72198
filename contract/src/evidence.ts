import { z } from 'zod';
import { idField } from './common';

export const MAX_SUBJECTS = 50;

export const SUBJECT_TYPES = ['calculation', 'estimate', 'boqRow', 'quotation'] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

export const SUBJECT_NAMES: Record<SubjectType, string> = {
  calculation: 'Calculation',
  estimate: 'Estimate',
  boqRow: 'Bill row',
  quotation: 'Quotation',
};

/** What a photo or a document is evidence for. */
export const subjectSchema = z.object(
  {
    type: z.enum(
      SUBJECT_TYPES,
      'A link’s type must be calculation, estimate, boqRow or quotation.',
    ),
    id: idField('A link’s id'),
  },
  'A link must be an object with a type and an id.',
);
export type Subject = z.infer<typeof subjectSchema>;

const subjectsField = z
  .array(subjectSchema, 'Links must be a list.')
  .max(MAX_SUBJECTS, `Give at most ${MAX_SUBJECTS} links.`);

/** Links are added and taken away singly, so that two people's changes both stand. */
export const linkChangeSchema = z.object({
  link: subjectsField.optional(),
  unlink: subjectsField.optional(),
});
export type LinkChange = z.infer<typeof linkChangeSchema>;

export const hasSubject = (links: Subject[], { type, id }: Subject) =>
  links.some((link) => link.type === type && link.id === id);

export function changedLinks(links: Subject[], { link = [], unlink = [] }: LinkChange) {
  return [...links, ...link].filter(
    (subject, index, all) =>
      !hasSubject(unlink, subject) && !hasSubject(all.slice(0, index), subject),
  );
}
