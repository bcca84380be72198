import type { Point } from '@quoin/contract/assistant';
import { documentName } from '@quoin/contract/documents';
import type { Passage } from '../../documents/passages';
import { point } from '../answer';
import { quoted } from './briefing';
import type { Section } from './fitting';

const placeOf = ({ page, isSuperseded }: Passage) =>
  `page ${page}${isSuperseded ? ' (superseded)' : ''}`;

export function passageSections(passages: Passage[]): Section[] {
  const heading = 'Documents with words from the question. If you use one, name it and its page';
  const lines = passages.map(
    (it) => `${quoted(documentName(it))}, ${placeOf(it)}: ${quoted(it.excerpt)}`,
  );
  return lines.length > 0 ? [{ heading, lines, share: 0.25 }] : [];
}

/** Each page that the model's words name, with its own text, so that the reader can check it. */
export function citedPages(passages: Passage[], words: string): Point[] {
  const said = words.toLowerCase();
  return passages
    .filter(({ page }) => new RegExp(`\\bpage ${page}\\b`).test(said))
    .filter(({ title, number }) =>
      [title, number].some((name) => name && said.includes(name.toLowerCase())),
    )
    .map((passage) => ({
      ...point(`${documentName(passage)}, ${placeOf(passage)}`, passage.excerpt),
      source: { documentId: passage.documentId, page: passage.page },
    }));
}
