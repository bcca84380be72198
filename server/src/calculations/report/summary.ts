import { formatUtilisation, governingFirst } from '@quoin/contract/calcChecks';
import { describeValue, inputValues, isShown, withUnit } from '@quoin/contract/calcInputs';
import { loadLetter } from '@quoin/contract/calcLinks';
import { describeRow, isTable, rowTitle, type TableInput } from '@quoin/contract/calcTables';
import type { CalcCheck, CalcInput, CalcRevision } from '@quoin/contract/calculations';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES, small } from '../../pdf/style';
import type { Span, Text } from '../../pdf/typesetter';
import { across, gap, put, ruled, stacked, words, type Block, type Cell } from './blocks';
import { figuresBlock } from './figures';
import { signed, unitsKept } from './notation';
import { verdictStyle } from './verdict';

const PADDING = 1.2;
const GUTTER = 20;
const MOST_ROWS = 5;
const AMPLE_FOR_FIGURES = 240;

const plain = (text: string): Span => ({ text, size: SIZES.small });
const strong = (text: string, colour?: string): Span => ({
  ...plain(text),
  font: 'semibold',
  colour,
});

function list(pages: Pages, title: string, rows: Block[], width: number): Block {
  if (rows.length === 0) return gap(0);
  const heading = words(pages, { text: title, font: 'semibold', colour: COLOURS.accent })(width);
  return stacked(gap(6), ruled(pages, heading, width, PADDING, COLOURS.ink), ...rows);
}

function pair(pages: Pages, label: Text, value: string): Cell {
  return (width) =>
    across([width - 76, 76], [words(pages, label), words(pages, strong(value), 'right')], 0);
}

/** Leaves out what is nil, and the national choices. The next page has every input. */
function isMain({ value, rows, group }: CalcInput) {
  return value !== 0 && rows?.length !== 0 && group !== 'National choices';
}

function inputRows(pages: Pages, { inputs, links }: CalcRevision) {
  const values = inputValues(inputs);
  function sourcesOf(key: string) {
    const own = links.filter(({ input }) => input === key || input.startsWith(`${key}.`));
    const titles = [...new Set(own.map(({ title }) => title))];
    if (titles.length === 0) return [];
    return [
      small('\nFrom '),
      small(titles.length > 2 ? `${titles.length} calculations` : titles.join(' and ')),
    ];
  }
  const rowsOf = (input: TableInput) =>
    input.rows.map((row) =>
      words(pages, [
        strong(rowTitle(input, row)),
        plain(`: ${unitsKept(describeRow(input, row))}`),
        ...sourcesOf(`${input.key}.${row.id}`),
      ]),
    );
  return inputs
    .filter((input) => isMain(input) && isShown(input, values))
    .flatMap((input) =>
      isTable(input) && input.rows.length <= MOST_ROWS
        ? rowsOf(input)
        : pair(pages, [plain(input.label), ...sourcesOf(input.key)], describeValue(input)),
    );
}

function checkRow(
  pages: Pages,
  { label, utilisation, pass }: CalcCheck,
  isOutOfDate: boolean,
): Cell {
  const { word, colour } = verdictStyle(pass, isOutOfDate);
  const bar: Cell = (width) => ({
    height: 0,
    draw: (x, y) =>
      pages.paint((doc) => {
        doc.rect(x, y + 3.5, width, 3.5).fill(COLOURS.rule);
        doc.rect(x, y + 3.5, width * Math.min(1, utilisation), 3.5).fill(colour);
      }),
  });
  const cells = [
    words(pages, plain(label)),
    bar,
    words(pages, strong(formatUtilisation(utilisation)), 'right'),
    words(pages, strong(word, colour), 'right'),
  ];
  return (width) => across([width - 124, 44, 34, 46], cells, 0);
}

/** The results that others need. A support's reactions share a line. */
function answerRows(pages: Pages, { results }: CalcRevision) {
  const answers = results.filter(({ load, isAnswer }) => load || isAnswer);
  return answers.flatMap(({ key, label, display, unit }) => {
    const [, support, kind] = /^reaction(\d)(\w+)/.exec(key) ?? [];
    if (!support) return pair(pages, plain(label), withUnit(signed(display), unit));
    if (kind !== 'G') return [];
    const forces = answers
      .filter((each) => each.key.startsWith(`reaction${support}`))
      .flatMap((each) => [
        small(`   ${loadLetter(each.load) || 'Design '}`),
        strong(signed(each.display)),
      ]);
    const cells = [
      words(pages, plain(`Reaction ${support}`)),
      words(pages, [...forces, strong(` ${unit}`)], 'right'),
    ];
    return (width: number) => across([50, width - 50], cells, 0);
  });
}

/** Fills the rest of page 1: the figures, over the main inputs, the checks and the answers. */
export function drawSummary(pages: Pages, revision: CalcRevision, isOutOfDate: boolean) {
  const width = (pages.width - GUTTER) / 2;
  const set = (rows: Cell[]) => rows.map((row) => ruled(pages, row(width), width, PADDING));
  const inputs = set(inputRows(pages, revision));
  // Detailing stands apart, since it can read higher than the check that governs.
  const checks = (isDetailing: boolean) =>
    governingFirst(revision.checks)
      .filter(({ kind }) => (kind === 'detailing') === isDetailing)
      .map((check) => checkRow(pages, check, isOutOfDate));
  const outcome = stacked(
    list(pages, 'Checks', set(checks(false)), width),
    list(pages, 'Detailing checks', set(checks(true)), width),
    list(pages, 'Main results', set(answerRows(pages, revision)), width),
  );
  // A long list of inputs runs on under the outcome, which leaves the figures more room.
  const listsWith = (onTheLeft: number) =>
    across(
      [width + GUTTER, width],
      [
        () => list(pages, 'Main inputs', inputs.slice(0, onTheLeft), width),
        () =>
          stacked(outcome, list(pages, 'Main inputs, continued', inputs.slice(onTheLeft), width)),
      ],
    );
  const roomBeside = ({ height }: Block) => pages.bottom - pages.y - height - 1;
  let lists = listsWith(inputs.length);
  for (let count = inputs.length - 2; count > 0 && roomBeside(lists) < AMPLE_FOR_FIGURES; count--) {
    const other = listsWith(count);
    if (other.height < lists.height) lists = other;
  }

  pages.space(8);
  const room = roomBeside(lists);
  const figures = figuresBlock(pages, revision.figures, room);
  for (const block of figures.height <= room + 0.5 ? [figures, lists] : [lists, figures])
    put(pages, block);
}
