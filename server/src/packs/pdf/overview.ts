import { formatUtilisation, governingCheck } from '@quoin/contract/calcChecks';
import { describeValue } from '@quoin/contract/calcInputs';
import type { CheckSummary } from '@quoin/contract/calculations';
import { describeWarnings } from '@quoin/contract/packRules';
import { verdictStyle } from '../../calculations/report/verdict';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES, small } from '../../pdf/style';
import { drawTable } from '../../pdf/table';
import type { Span } from '../../pdf/typesetter';
import type { Entry, PackContent } from './content';

const strong = (text: string, colour?: string): Span => ({ text, font: 'semibold', colour });

/** Neither old loads nor an old revision may read as a plain pass. */
function resultOf({ governing, warnings }: Entry) {
  const stale = describeWarnings(
    warnings.filter((warning) => warning === 'outOfDate' || warning === 'superseded'),
  );
  const doubt = strong(stale, COLOURS.warning);
  if (stale && governing?.pass !== false) return [doubt];
  if (!governing) return [small('Loads only')];
  const { word, colour } = verdictStyle(governing.pass);
  return [strong(`${word}\n`, colour), doubt];
}

export function drawMembers(pages: Pages, { entries }: PackContent) {
  drawTable(
    pages,
    [
      { title: 'No.', width: 26 },
      { title: 'Member' },
      { title: 'Rev', width: 26, align: 'right' },
      { title: 'Governing check', width: 104 },
      { title: 'Utilisation', width: 48, align: 'right' },
      { title: 'Result', width: 64 },
      { title: 'Checked by', width: 82 },
    ],
    entries.map((entry) => ({
      cells: [
        String(entry.place),
        [strong(entry.title), small(`\n${entry.member || entry.typeName}`)],
        String(entry.number),
        entry.governing?.label ?? '',
        entry.governing ? formatUtilisation(entry.governing.utilisation) : '',
        resultOf(entry),
        entry.checkedByName ?? strong('Unchecked', COLOURS.warning),
      ],
    })),
  );
  pages.space(4);
  pages.paragraph(
    small(
      'A check passes at a utilisation of 1 or less. Each report lists what it assumes, and what it does not check.',
    ),
  );
}

function detailsOf({ revision, previous, changes, notesBetween, governing }: Entry) {
  if (!previous || !changes) return [];
  const reading = ({ label, utilisation }: CheckSummary) =>
    `${label} ${formatUtilisation(utilisation)}`;
  const notes = new Set([...notesBetween, revision.note]);
  const governed = governingCheck(previous.checks);
  const lines = changes.inputs.map(
    ({ input, from, to }) =>
      `${input.label}: ${describeValue(input, from)} → ${describeValue(input, to)}`,
  );
  if (governed && governing) {
    const isSame = governed.label === governing.label;
    const now = isSame ? formatUtilisation(governing.utilisation) : reading(governing);
    lines.push(`Governing check: ${reading(governed)} → ${now}`);
  }
  return [
    ...[...notes].flatMap((note) => [small('\n'), small(note.replace(/\s+/g, ' '))]),
    ...lines.map((line) => ({ text: `\n${line}`, size: SIZES.small })),
  ];
}

export function drawChanges(pages: Pages, { pack: { changes }, entries }: PackContent) {
  drawTable(
    pages,
    [{ title: 'No.', width: 26 }, { title: 'Calculation', width: 160 }, { title: 'Change' }],
    changes.map(({ calculationId, title, summary }) => {
      const entry = entries.find((one) => one.calculationId === calculationId);
      const details = entry ? detailsOf(entry) : [];
      return { cells: [String(entry?.place ?? ''), strong(title), [summary, ...details]] };
    }),
  );
  const same = entries.length - changes.filter(({ to }) => to !== null).length;
  pages.space(4);
  pages.paragraph(small(`Unchanged: ${same} of the ${entries.length} in this issue.`));
}
