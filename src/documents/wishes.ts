import type { ProjectDocument } from '@quoin/contract/documents';
import { revisionsFrom, standingOf } from './listing';

/** Among the ids of documents to keep, it stands for every current one, now and later. */
export const ALL_CURRENT = 'current';

/** What one project keeps offline. */
export interface Keeping {
  wishes: string[];
  /** By document. Undefined until the disk has been counted. */
  heldBytes?: Partial<Record<string, number>>;
  isFetching?: boolean;
  /** What stopped the last download. */
  error?: Error;
}

export const KEEPING_NOTHING: Keeping = { wishes: [], heldBytes: {} };

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

/** A drawing is kept as its tiles, and any other file as it is. */
export const offlineBytes = ({ format, fileBytes, pages }: ProjectDocument) =>
  format === 'other' ? fileBytes : sum(pages.map(({ tiles }) => tiles?.bytes ?? 0));

/** The wishes that keep a document. Whoever keeps a drawing also gets its latest revision. */
export function wishesFor(document: ProjectDocument, all: ProjectDocument[], wishes: string[]) {
  if (wishes.length === 0 || document.state === 'failed') return [];
  const inherited =
    standingOf(document) === 'current'
      ? [ALL_CURRENT, ...revisionsFrom(document, 'supersedes', all).map(({ id }) => id)]
      : [];
  return [document.id, ...inherited].filter((wish) => wishes.includes(wish));
}

export const wishedDocuments = (all: ProjectDocument[], wishes: string[]) =>
  all.filter((document) => wishesFor(document, all, wishes).length > 0);

/** How much of these documents the phone holds. */
export function progressOf(documents: ProjectDocument[], { heldBytes = {} }: Keeping) {
  const bytes = sum(documents.map(offlineBytes));
  const held = sum(documents.map(({ id }) => heldBytes[id] ?? 0));
  const isWhole = held >= bytes && documents.every(({ state }) => state === 'ready');
  return { bytes, held, isWhole };
}
