import type { Project } from '@quoin/contract/projects';
import type { Pages } from './pages';
import { COLOURS } from './style';
import { drawTable } from './table';
import type { Text } from './typesetter';

interface TitleBlock {
  /** What sort of document it is, above the title. */
  kind: string;
  title: string;
  subtitle?: string;
  facts: Record<string, Text>;
}

const TIME = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export const writeTime = (time: string) => `${TIME.format(new Date(time))} UTC`;

export const projectTitle = ({ code, name }: Project) => [code, ' · ', name];

export function drawTitleBlock(pages: Pages, { kind, title, subtitle, facts }: TitleBlock) {
  pages.paragraph({ text: kind, font: 'semibold', colour: COLOURS.accent });
  pages.title(title);
  if (subtitle) pages.paragraph({ text: subtitle, colour: COLOURS.muted });
  pages.space(10);
  pages.rule();
  const rows = Object.entries(facts).map(([label, value]) => ({
    cells: [{ text: label, colour: COLOURS.muted }, value],
  }));
  drawTable(pages, [{ width: 80 }, {}], rows);
}
