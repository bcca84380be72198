import { z } from 'zod';
import { archiveQuerySchema, blankable, idField, textField, timeSchema } from './common';
import { linkChangeSchema, subjectSchema } from './evidence';
import { pointSchema } from './points';
import { pyramidSchema } from './tiles';

export const MAX_DOCUMENT_MB = 250;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MB * 2 ** 20;
export const MAX_DOCUMENT_PAGES = 1000;

export const documentTitleField = textField('Title', { max: 200 });
export const documentNumberField = textField('Number', { min: 0, max: 60 });
export const documentRevisionField = textField('Revision', { min: 0, max: 20 });

const PAGE_MESSAGE = 'A page number must be a whole number, counted from 1.';
export const pageNumberField = z.coerce
  .number<number>(PAGE_MESSAGE)
  .int(PAGE_MESSAGE)
  .min(1, PAGE_MESSAGE)
  .max(1e6, PAGE_MESSAGE);

export const pageRefSchema = z.object({
  documentId: idField('The document id'),
  page: pageNumberField,
});
export type PageRef = z.infer<typeof pageRefSchema>;

/** Where a photo was taken. */
export const pinSchema = pageRefSchema.extend({ point: pointSchema });
export type Pin = z.infer<typeof pinSchema>;

/** Its size is in 1/72 inch, as it is shown: cropped and turned. An image's pixel counts as one. */
export const documentPageSchema = z.object({
  width: z.number(),
  height: z.number(),
  /** Null until the page can be shown. After that its tiles never change. */
  tiles: pyramidSchema.nullable(),
  /** Why this page cannot be shown, though others can. */
  failure: z.string().optional(),
});
export type DocumentPage = z.infer<typeof documentPageSchema>;

export const documentSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  title: z.string(),
  number: z.string(),
  revision: z.string(),
  fileName: z.string(),
  fileBytes: z.number(),
  /** An `other` file is kept as it was sent, and has no pages. */
  format: z.enum(['pdf', 'image', 'other']),
  state: z.enum(['preparing', 'ready', 'failed']),
  failure: z.string().nullable(),
  /** Empty until the file has been opened. Pages can be used while others are being prepared. */
  pages: z.array(documentPageSchema),
  supersedes: z.string().nullable(),
  /** The next revision. One that has failed or is archived supersedes nothing. */
  supersededBy: z.string().nullable(),
  archived: z.boolean(),
  links: z.array(subjectSchema),
  uploadedBy: z.string(),
  uploaderName: z.string(),
  uploadedAt: timeSchema,
});
export type ProjectDocument = z.infer<typeof documentSchema>;

/** "A-101 Ground floor plan, rev. C" */
export function documentName(document: Pick<ProjectDocument, 'title' | 'number' | 'revision'>) {
  const { number, title, revision } = document;
  const name = number === title ? title : `${number} ${title}`.trim();
  return name + (revision && `, rev. ${revision}`);
}

/** How the phone and the office's script read a file's name such as "A-101 Ground floor Rev C". */
export const FILE_NAME_PATTERNS = {
  restAndRevision: /^(.+?)[ ,-]+(?:rev|Rev|REV)[ .-]*([A-Za-z]?\d{1,3}|[A-Za-z])$/.source,
  numberAndTitle: /^((?=\S*[A-Z])[A-Z\d.-]*\d)(?:$| [ -]*(.+))/.source,
};

export const newDocumentSchema = z.object({
  id: blankable(idField('The document id')),
  /** Left out, it is that of the revision before, or else the file's name. */
  title: blankable(documentTitleField),
  /** Left out, it is that of the revision before. */
  number: blankable(documentNumberField),
  revision: blankable(documentRevisionField),
  supersedes: blankable(idField('supersedes')),
  /** Takes the place of the name that the file was sent under. */
  fileName: blankable(textField('The file’s name', { max: 255 })),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

/** Only what is given changes. */
export const documentChangeSchema = linkChangeSchema.extend({
  title: documentTitleField.optional(),
  number: documentNumberField.optional(),
  revision: documentRevisionField.optional(),
  supersedes: idField('supersedes').nullable().optional(),
  archived: z.boolean('archived must be true or false.').optional(),
});
export type DocumentChange = z.infer<typeof documentChangeSchema>;

export const documentsQuerySchema = archiveQuerySchema.extend({
  /** Words that a title and number, or one page's text, must all hold. */
  q: blankable(textField('The search', { min: 0, max: 200 })),
});
export type DocumentsQuery = z.infer<typeof documentsQuerySchema>;

export const foundDocumentSchema = documentSchema.extend({
  /** The first pages whose text holds the words searched for. */
  matches: z.array(z.object({ page: z.int(), excerpt: z.string() })),
  matchingPages: z.int(),
});
export type FoundDocument = z.infer<typeof foundDocumentSchema>;
