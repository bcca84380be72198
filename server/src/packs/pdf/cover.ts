import { groupWarnings, packName } from '@quoin/contract/packRules';
import { gap, put, stacked, words } from '../../calculations/report/blocks';
import { drawLetterhead } from '../../pdf/letterhead';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES, small } from '../../pdf/style';
import { drawTable } from '../../pdf/table';
import { projectTitle, writeTime } from '../../pdf/titleBlock';
import type { Text } from '../../pdf/typesetter';
import type { Entry, PackContent } from './content';

const PADDING = 12;
/** More are given by their places alone, so that the cover stays one page. */
const MOST_TITLES = 4;

const everyone = (names: (string | null)[]) => [...new Set(names)].filter(Boolean).join(', ');

function naming(concerned: Entry[], all: Entry[]) {
  if (concerned.length <= MOST_TITLES) {
    return concerned.flatMap(({ place, title }, index) => [
      `${index ? '; ' : ''}${place}. `,
      title,
    ]);
  }
  return concerned.length === all.length
    ? [`all ${all.length} calculations`]
    : [`calculations ${concerned.map(({ place }) => place).join(', ')}`];
}

function drawWarnings(pages: Pages, entries: Entry[]) {
  const groups = groupWarnings(entries);
  const [heading, colour, band] =
    groups.length > 0
      ? ['Issued with warnings', COLOURS.warning, COLOURS.warningBand]
      : ['Checked', COLOURS.pass, COLOURS.passBand];
  const lines: Text[] =
    groups.length > 0
      ? groups.map(({ warning, label, concerned }) => [
          {
            text: `${label}: `,
            font: 'semibold',
            colour: warning === 'failing' ? COLOURS.fail : COLOURS.ink,
          },
          ...naming(concerned, entries),
        ])
      : ['A second person has checked each calculation. At issue, none failed or was out of date.'];

  const title: Text = { text: heading, font: 'semibold', size: SIZES.heading, colour };
  const set = (text: Text) => [words(pages, text)(pages.width - 2 * PADDING), gap(2)];
  const block = stacked(gap(PADDING), ...[title, ...lines].flatMap(set), gap(PADDING));
  pages.reserve(block.height);
  pages.band(block.height, band);
  put(pages, { ...block, draw: (x, y) => block.draw(x + PADDING, y) });
}

function drawIssues(pages: Pages, { pack, earlierIssues }: PackContent) {
  pages.heading('Issues of this pack');
  drawTable(
    pages,
    [
      { title: 'Issue', width: 56 },
      { title: 'Date', width: 156 },
      { title: 'Issued to' },
      { title: 'By', width: 110 },
    ],
    [...earlierIssues, pack].map((one) => ({
      cells: [
        [String(one.issue), small(one !== pack && one.withdrawnAt ? '\nWithdrawn' : '')],
        writeTime(one.issuedAt),
        [one.issuedTo, small('\n'), small(one.purpose)],
        one.issuedByName,
      ],
    })),
  );
}

export function drawCover(pages: Pages, content: PackContent) {
  const { firm, project, pack, earlierIssues, entries } = content;
  const facts = {
    Project: projectTitle(project),
    'Issued to': pack.issuedTo,
    Purpose: pack.purpose,
    'Issued by': pack.issuedByName,
    'Issued on': writeTime(pack.issuedAt),
    'Prepared by': everyone(entries.map(({ revision }) => revision.authorName)),
    'Checked by': everyone(entries.map(({ checkedByName }) => checkedByName)) || 'Nobody',
  };
  const checked = entries.filter(({ checkedAt }) => checkedAt).length;
  if (checked > 0 && checked < entries.length) {
    facts['Checked by'] += ` (${checked} of the ${entries.length} calculations)`;
  }

  drawLetterhead(pages, firm);
  pages.space(70);
  const kind = { font: 'semibold', size: SIZES.heading, colour: COLOURS.accent } as const;
  pages.paragraph({ text: packName(pack), ...kind });
  pages.paragraph({ text: pack.title.replace(/\s+/g, ' '), font: 'semibold', size: 26 });
  pages.paragraph({ text: project.name, size: 15, colour: COLOURS.muted });
  pages.space(28);
  pages.rule();
  drawTable(
    pages,
    [{ width: 80 }, {}],
    Object.entries(facts).map(([text, value]) => ({
      cells: [{ text, colour: COLOURS.muted }, value],
    })),
  );
  pages.space(20);
  drawWarnings(pages, entries);
  if (earlierIssues.length > 0) drawIssues(pages, content);
}
