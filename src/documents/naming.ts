import {
  documentNumberField,
  documentRevisionField,
  documentTitleField,
  type ProjectDocument,
} from '@quoin/contract/documents';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { startReading } from '@/lib/reading';

export type Naming = Pick<ProjectDocument, 'title' | 'number' | 'revision'>;

export function splitFileName(name: string) {
  const [, stem = name, extension] = /^(.+)\.(\w{1,10})$/.exec(name) ?? [];
  return { stem, extension };
}

/** A new revision goes by the name of the one before, and anything else by its file's. */
export function firstNaming(fileName: string, before?: Naming): Naming {
  const title = before?.title ?? documentTitleField.safeParse(splitFileName(fileName).stem).data;
  return { title: title ?? 'Untitled', number: before?.number ?? '', revision: '' };
}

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
