import { LETTER_WIDTH, type Figure } from '@quoin/contract/calcFigure';
import { loadLetter, type CalcLink } from '@quoin/contract/calcLinks';
import { sourceIds } from '@quoin/contract/loadPath';
import { lanesIn, layOutPaths, type PathRow } from '@quoin/contract/loadPathLayout';
import { WIDTH } from './geometry';
import { LINE_HEIGHT } from './labels';
import { brief, Sketch } from './sketch';

const ROW_GAP = 10;
const DOT_RADIUS = 3.5;
const LANE_WIDTH = 14;
const WIDEST_LANES = 84;
/** A figure is never split between pages. */
const ROWS_TO_A_FIGURE = 10;

interface Member {
  id: string;
  title: string;
  links: CalcLink[];
}

function inGroupsOf<Item>(size: number, items: Item[]) {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, group) => items.slice(group * size, (group + 1) * size));
}

/** `G 12.3 kN, Q 4 kN`: what it takes from each source, two figures to a line. */
function taken({ links }: Member) {
  const figure = ({ load, value, unit }: CalcLink) => `${loadLetter(load)}${brief(value)} ${unit}`;
  return sourceIds({ links })
    .flatMap((id) =>
      inGroupsOf(
        2,
        links.filter(({ calculationId }) => calculationId === id),
      ),
    )
    .map((pair) => pair.map(figure).join(', '));
}

function inWords(member: Member) {
  const sources = [...new Set(member.links.map(({ title }) => title))].join(' and ');
  return sources ? [`${member.title} takes ${taken(member).join(', ')} from ${sources}.`] : [];
}

function draw(rows: PathRow<Member>[], lanes: number) {
  const sketch = new Sketch();
  const xOf = (lane: number) => 2 * DOT_RADIUS + lane * Math.min(LANE_WIDTH, WIDEST_LANES / lanes);
  const wordsAt = xOf(lanes - 1) + 2 * DOT_RADIUS;
  const room = Math.floor((WIDTH - wordsAt) / LETTER_WIDTH) - 2;
  const fitted = (text: string) => (text.length > room ? `${text.slice(0, room - 1)}…` : text);

  let bottom = 0;
  for (const { member, lane, joins, passing, handsDown } of rows) {
    const lines = [fitted(member.title), ...taken(member)];
    const top = bottom;
    bottom += lines.length * LINE_HEIGHT + ROW_GAP;
    const y = (top + bottom) / 2;
    for (const one of passing) sketch.line('curve', [xOf(one), top], [xOf(one), bottom]);
    for (const one of joins) sketch.line('curve', [xOf(one), top], [xOf(lane), y]);
    if (handsDown) sketch.line('curve', [xOf(lane), y], [xOf(lane), bottom]);
    sketch.circle('steel', [xOf(lane), y], DOT_RADIUS);
    sketch.label(lines.join('\n'), [wordsAt, y], 'right');
  }
  const description = rows.flatMap(({ member }) => inWords(member)).join(' ');
  return sketch.finish(`loadPath ${rows[0]!.member.id}`, 'Load path', description);
}

/** How calculations hand their loads down, for print. There is none where nothing is linked. */
export function loadPathFigures(members: readonly Member[]): Figure[] {
  return layOutPaths(members).flatMap((path) =>
    inGroupsOf(ROWS_TO_A_FIGURE, path).map((rows) => draw(rows, lanesIn(path))),
  );
}
