import { LETTER_WIDTH, type Figure } from '@quoin/contract/calcFigure';
import { loadLetter, type CalcLink } from '@quoin/contract/calcLinks';
import { sourceIds } from '@quoin/contract/loadPath';
import { lanesIn, layOutPaths, type PathRow } from '@quoin/contract/loadPathLayout';
import { WIDTH } from './geometry';
import { brief, Sketch } from './sketch';

const ROW_HEIGHT = 34;
const DOT_RADIUS = 3.5;
const LANE_WIDTH = 14;
const WIDEST_LANES = 84;
/** A figure is never split between pages. */
const ROWS_TO_A_FIGURE = 14;

interface Member {
  id: string;
  title: string;
  links: CalcLink[];
}

/** `G 12.3 kN, Q 4 kN + G 2 kN/m`: what it takes, source by source. */
function taken({ links }: Member) {
  const figure = ({ load, value, unit }: CalcLink) => `${loadLetter(load)}${brief(value)} ${unit}`;
  return sourceIds({ links })
    .map((id) => links.filter(({ calculationId }) => calculationId === id).map(figure))
    .map((figures) => figures.join(', '))
    .join(' + ');
}

function inWords(member: Member) {
  const sources = [...new Set(member.links.map(({ title }) => title))].join(' and ');
  return sources ? [`${member.title} takes ${taken(member)} from ${sources}.`] : [];
}

function draw(rows: PathRow<Member>[], lanes: number) {
  const sketch = new Sketch();
  const xOf = (lane: number) => 2 * DOT_RADIUS + lane * Math.min(LANE_WIDTH, WIDEST_LANES / lanes);
  const wordsAt = xOf(lanes - 1) + 2 * DOT_RADIUS;
  const room = Math.floor((WIDTH - wordsAt) / LETTER_WIDTH) - 2;
  const fitted = (text: string) => (text.length > room ? `${text.slice(0, room - 1)}…` : text);

  rows.forEach(({ member, lane, joins, passing, handsDown }, index) => {
    const [top, y, bottom] = [
      index * ROW_HEIGHT,
      (index + 0.5) * ROW_HEIGHT,
      (index + 1) * ROW_HEIGHT,
    ];
    for (const one of passing) sketch.line('curve', [xOf(one), top], [xOf(one), bottom]);
    for (const one of joins) sketch.line('curve', [xOf(one), top], [xOf(lane), y]);
    if (handsDown) sketch.line('curve', [xOf(lane), y], [xOf(lane), bottom]);
    sketch.circle('steel', [xOf(lane), y], DOT_RADIUS);
    const lines = [member.title, taken(member)].filter(Boolean).map(fitted);
    sketch.label(lines.join('\n'), [wordsAt, y], 'right');
  });
  const description = rows.flatMap(({ member }) => inWords(member)).join(' ');
  return sketch.finish(`loadPath ${rows[0]!.member.id}`, 'Load path', description);
}

/** How calculations hand their loads down, for print. There is none where nothing is linked. */
export function loadPathFigures(members: readonly Member[]): Figure[] {
  return layOutPaths(members).flatMap((path) =>
    Array.from({ length: Math.ceil(path.length / ROWS_TO_A_FIGURE) }, (_, part) =>
      draw(path.slice(part * ROWS_TO_A_FIGURE, (part + 1) * ROWS_TO_A_FIGURE), lanesIn(path)),
    ),
  );
}
