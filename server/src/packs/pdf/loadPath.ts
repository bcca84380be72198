import { withUnit } from '@quoin/contract/calcInputs';
import { sourceIds } from '@quoin/contract/loadPath';
import { loadPathFigures } from '@quoin/engine/drawing/loadPath';
import { put } from '../../calculations/report/blocks';
import { drawingBlock } from '../../calculations/report/figures';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES, small } from '../../pdf/style';
import { drawTable } from '../../pdf/table';
import type { PackContent } from './content';

const SCALE = 0.9;

/** Draws how the loads come down, and lists each with the revision that it was taken from. */
export function drawLoadPath(pages: Pages, { entries }: PackContent) {
  const entryOf = (id: string) => entries.find(({ calculationId }) => calculationId === id);
  const members = entries.map(({ calculationId: id, place, title, revision: { links } }) => ({
    id,
    title: `${place}. ${title}`,
    links,
  }));
  const absent = new Map(
    members
      .flatMap(({ links }) => links)
      .filter(({ calculationId }) => !entryOf(calculationId))
      .map(({ calculationId: id, title }) => [id, { id, title, links: [] }]),
  );

  pages.paragraph(small('Loads run downwards. G is permanent and Q is variable, both unfactored.'));
  pages.space(8);
  for (const figure of loadPathFigures([...absent.values(), ...members])) {
    put(pages, drawingBlock(pages, figure, SCALE));
  }
  pages.space(8);
  drawTable(
    pages,
    [{ title: 'Member', width: 140 }, { title: 'Takes from', width: 150 }, { title: 'Value' }],
    members.flatMap(({ title, links }) =>
      sourceIds({ links }).map((id) => {
        const taken = links.filter(({ calculationId }) => calculationId === id);
        const source = entryOf(id);
        const numbers = [...new Set(taken.map(({ revision }) => revision))].join(' and ');
        const from = [
          source ? `${source.place}. ${source.title}` : taken[0]!.title,
          small(`\nRevision ${numbers}`),
          { ...small(source ? '' : ' · Not in this pack'), colour: COLOURS.warning },
        ];
        const values = taken.map(({ label, value, unit }) => ({
          text: `${label}: ${withUnit(value, unit)}\n`,
          size: SIZES.small,
        }));
        return { cells: [title, from, values] };
      }),
    ),
  );
}
