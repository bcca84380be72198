import { inputChanges } from '@quoin/contract/calcChanges';
import { formatUtilisation, governingFirst } from '@quoin/contract/calcChecks';
import { describeValue, inputGroups, withUnit } from '@quoin/contract/calcInputs';
import { fieldsOf } from '@quoin/contract/calcTables';
import { calculationSheet, intermediateForms, type SheetStep } from '@quoin/contract/calcTrace';
import type { CalcCheck, CalcInput, CalcRevision, Derivation } from '@quoin/contract/calculations';
import type { Pages } from '../../pdf/pages';
import { COLOURS, small, SMALL } from '../../pdf/style';
import { drawTable, type Row } from '../../pdf/table';
import { notation, signed } from './notation';
import { verdictStyle } from './verdict';

const DESCRIPTION_WIDTH = 160;
const USUAL_CHECK_HEIGHT = 36;

export function drawInputs(pages: Pages, { inputs }: CalcRevision, previous?: CalcRevision) {
  const changes = inputChanges(previous?.inputs ?? [], inputs);

  function inputRow(input: CalcInput): Row {
    const change = changes.find((each) => each.input === input);
    return {
      cells: [
        input.label,
        notation(input.symbol ?? ''),
        { text: describeValue(input), font: 'semibold' },
        change ? `was ${describeValue(input, change.from)}` : '',
      ],
    };
  }

  pages.heading('Inputs');
  drawTable(
    pages,
    [
      { title: 'Input' },
      { title: 'Symbol', width: 60 },
      { title: 'Value', width: 110 },
      { title: previous && `Since revision ${previous.number}`, width: 110 },
    ],
    inputGroups(inputs).flatMap((group) => [
      { heading: group.title },
      ...group.inputs.map(inputRow),
    ]),
  );
}

export function drawLinks(pages: Pages, { inputs, links }: CalcRevision) {
  if (links.length === 0) return;
  const labels = new Map(fieldsOf(inputs).map(({ key, label }) => [key, label]));
  pages.heading('Linked inputs');
  drawTable(
    pages,
    [
      { title: 'Input', width: DESCRIPTION_WIDTH },
      { title: 'Drawn from' },
      { title: 'Value', width: 84, align: 'right' },
    ],
    links.map(({ input, title, revision, label, value, unit }) => ({
      cells: [
        labels.get(input) ?? input,
        [`${title}, revision ${revision}\n`, small(label)],
        { text: withUnit(value, unit), font: 'semibold' },
      ],
    })),
  );
}

function description(label: string, { source }: Derivation) {
  return [`${label}\n`, small(source)];
}

function reason({ condition }: Derivation) {
  return condition ? notation(condition, SMALL) : [];
}

function stepRow(step: SheetStep): Row {
  const [formula = step.formula, substitution] = intermediateForms(step);
  const working = `${step.symbol} = ${formula}\n${substitution ? `= ${substitution}\n` : ''}`;
  return {
    cells: [
      description(step.label, step),
      [...notation(working), ...reason(step)],
      {
        text: withUnit(signed(step.display), step.unit),
        font: step.resultKey ? 'semibold' : 'regular',
      },
    ],
  };
}

export function drawWorking(pages: Pages, revision: CalcRevision) {
  pages.heading('Calculation');
  pages.paragraph(small('Results are in bold. Values are carried unrounded from line to line.'));
  drawTable(
    pages,
    [
      { title: 'Step and reference', width: DESCRIPTION_WIDTH },
      { title: 'Working' },
      { title: 'Value', width: 84, align: 'right' },
    ],
    calculationSheet(revision).flatMap(({ title, steps }) => [
      { heading: title },
      ...steps.map(stepRow),
    ]),
  );
}

function checkRow(check: CalcCheck): Row {
  const { word, colour, band } = verdictStyle(check.pass);
  const working = intermediateForms(check)
    .map((form) => `${form}\n`)
    .join('= ');
  return {
    cells: [
      description(check.label, check),
      [...notation(working), ...reason(check)],
      { text: formatUtilisation(check.utilisation), font: 'semibold' },
      { text: word, font: 'semibold', colour },
    ],
    band: check.pass ? undefined : band,
    decorate(doc, cells) {
      const { x, y, width } = cells[2]!;
      doc.rect(x, y + 16, width, 3).fill(COLOURS.rule);
      doc.rect(x, y + 16, width * Math.min(1, check.utilisation), 3).fill(colour);
    },
  };
}

export function drawChecks(pages: Pages, checks: CalcCheck[]) {
  // A checker should see all the checks at once. The two extra rows are heading and titles.
  pages.reserve((checks.length + 2) * USUAL_CHECK_HEIGHT);
  pages.heading('Checks');
  pages.paragraph(
    small('A check passes at a utilisation of 1 or less. Utilisations are rounded up.'),
  );
  drawTable(
    pages,
    [
      { title: 'Check and reference', width: DESCRIPTION_WIDTH },
      { title: 'Working' },
      { title: 'Utilisation', width: 66, align: 'right' },
      { title: 'Result', width: 42, align: 'right' },
    ],
    governingFirst(checks).map(checkRow),
  );
}
