import { formatUtilisation, governingFirst } from '@quoin/contract/calcChecks';
import { setFormula, type Part } from '@quoin/contract/calcFormula';
import { withUnit } from '@quoin/contract/calcInputs';
import { calculationSheet, intermediateForms, type SheetStep } from '@quoin/contract/calcTrace';
import type { CalcCheck, CalcRevision, Derivation } from '@quoin/contract/calculations';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES, small, SMALL } from '../../pdf/style';
import type { Span } from '../../pdf/typesetter';
import { across, gap, put, ruled, section, stacked, words, type Block, type Cell } from './blocks';
import { formulaBlock } from './formula';
import { notation, signed } from './notation';
import { verdictStyle } from './verdict';

const [DESCRIPTION_WIDTH, VALUE_WIDTH] = [148, 70];
const REMARK_HEIGHT = 14;
const SIZE = { size: SIZES.working };

function workingOf(pages: Pages, derivation: Derivation, symbol?: string): Cell {
  const { numerical, formula: method, substitution, condition } = derivation;
  if (numerical) {
    return words(pages, [...notation(`${symbol}: ${substitution}.\n`, SIZE), small(method)]);
  }
  const parts = [symbol ?? [], intermediateForms(derivation).map(setFormula)]
    .flat()
    .map((part, index): Part =>
      index ? { kind: 'row', parts: [' =\u00a0', part], wraps: false } : part,
    );
  const remark = notation(condition ? `Given ${condition}` : '', SMALL);
  return (width) => stacked(formulaBlock(pages, parts, width), words(pages, remark)(width));
}

function workedRow(
  pages: Pages,
  line: Derivation & { label: string; symbol?: string },
  value: Span[],
) {
  const widths = [DESCRIPTION_WIDTH, pages.width - DESCRIPTION_WIDTH - VALUE_WIDTH, VALUE_WIDTH];
  const description = words(pages, [{ text: `${line.label}\n`, ...SIZE }, small(line.source)]);
  const cells = [description, workingOf(pages, line, line.symbol), words(pages, value, 'right')];
  return ruled(pages, across(widths, cells), pages.width, 2);
}

function valueOf({ display, unit, resultKey }: SheetStep): Span {
  return {
    text: withUnit(signed(display), unit),
    font: resultKey ? 'semibold' : 'regular',
    ...SIZE,
  };
}

/** Values alone, in two columns. */
function propertyTable(pages: Pages, steps: SheetStep[]): Block {
  const row = (step: SheetStep, width: number) => {
    const cells = [
      words(pages, { text: step.label, ...SIZE }),
      words(pages, notation(step.symbol, SIZE)),
      words(pages, valueOf(step), 'right'),
    ];
    return ruled(pages, across([width - 88, 30, 58], cells, 4), width, 1.5);
  };
  const middle = Math.ceil(steps.length / 2);
  const columns = [steps.slice(0, middle), steps.slice(middle)].map(
    (column): Cell =>
      (width) =>
        stacked(...column.map((step) => row(step, width))),
  );
  return across([pages.width / 2 + 6, pages.width / 2 - 6], columns, 12);
}

export function drawWorking(pages: Pages, revision: CalcRevision) {
  pages.heading('Calculation');
  pages.paragraph(small('Results are in bold. Values are carried unrounded from line to line.'));
  for (const { title, steps } of calculationSheet(revision)) {
    const rows = steps.every(({ isProperty }) => isProperty)
      ? [propertyTable(pages, steps)]
      : steps.map((step) => workedRow(pages, step, [valueOf(step)]));
    put(pages, ...section(pages, title, rows));
  }
}

export function drawChecks(pages: Pages, checks: CalcCheck[], isOutOfDate = false) {
  if (checks.length === 0) return;
  const rows = governingFirst(checks).map((check) => {
    const { word, colour } = verdictStyle(check.pass, isOutOfDate);
    const text = `${formatUtilisation(check.utilisation)}  ${word}`;
    return workedRow(pages, check, [{ text, font: 'semibold', colour, ...SIZE }]);
  });
  pages.heading('Checks', stacked(gap(REMARK_HEIGHT), ...rows).height);
  pages.paragraph(
    small('A check passes at a utilisation of 1 or less. Utilisations are rounded up.'),
  );
  pages.space(3);
  pages.rule(COLOURS.ink);
  put(pages, ...rows);
}
