import {
  documentNumberField,
  documentRevisionField,
  documentTitleField,
  FILE_NAME_PATTERNS,
  type ProjectDocument,
} from '@quoin/contract/documents';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { startReading } from '@/lib/reading';
import { canBeRevised } from './listing';

export type Naming = Pick<ProjectDocument, 'title' | 'number' | 'revision'>;

export function splitFileName(name: string) {
  const [, stem = name, extension] = /^(.+)\.(\w{1,10})$/.exec(name) ?? [];
  return { stem, extension };
}

/** A first guess from a file's name. A new revision keeps the title and number of the one before. */
export function firstNaming(fileName: string, before?: Naming): Naming {
  const stem = splitFileName(fileName).stem.replaceAll('_', ' ');
  const [, rest = stem, revision = ''] = stem.match(FILE_NAME_PATTERNS.restAndRevision) ?? [];
  const [, number = '', title = rest] = rest.match(FILE_NAME_PATTERNS.numberAndTitle) ?? [];
  return {
    title: before?.title ?? documentTitleField.safeParse(title).data ?? 'Untitled',
    number: before?.number ?? documentNumberField.safeParse(number).data ?? '',
    revision,
  };
}

/** The current document that has the same number, of which this may be a new revision. */
export const namesakeOf = ({ number }: Naming, documents: ProjectDocument[]) =>
  documents.find(
    (other) => other.number !== '' && other.number === number.trim() && canBeRevised(other),
  );

export const isLaterRevision = ({ revision }: Naming, before: Naming) =>
  revision.localeCompare(before.revision, 'en', { numeric: true, sensitivity: 'base' }) > 0;

export function readNaming({ title, number, revision }: Naming, locale: NumberLocale) {
  const { text, finish } = startReading(locale);
  return finish<Naming>({
    title: text('title', documentTitleField, title),
    number: text('number', documentNumberField, number),
    revision: text('revision', documentRevisionField, revision),
  });
}

/** Only these are sent, so that a colleague's change to another of the three stands. */
export const changedNaming = (before: Naming, after: Naming): Partial<Naming> =>
  Object.fromEntries(
    Object.entries(after).filter(([field, text]) => text !== before[field as keyof Naming]),
  );
