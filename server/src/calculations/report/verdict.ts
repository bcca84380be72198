import { formatUtilisation, governingCheck } from '@quoin/contract/calcChecks';
import type { CalcCheck } from '@quoin/contract/calculations';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES } from '../../pdf/style';

const VERDICT_HEIGHT = 40;

const OUT_OF_DATE = { word: 'OUT OF DATE', colour: COLOURS.warning, band: COLOURS.warningBand };

/** What passed on values that have since changed shows no pass. */
export function verdictStyle(pass: boolean, isOutOfDate = false) {
  if (pass && isOutOfDate) return { ...OUT_OF_DATE, word: 'Out of date' };
  return pass
    ? { word: 'PASS', colour: COLOURS.pass, band: COLOURS.passBand }
    : { word: 'FAIL', colour: COLOURS.fail, band: COLOURS.failBand };
}

export function drawVerdict(pages: Pages, checks: CalcCheck[], isOutOfDate: boolean) {
  const governing = governingCheck(checks);
  if (!governing) return;
  const { label, utilisation, pass } = governing;
  const { word, colour, band } = isOutOfDate ? OUT_OF_DATE : verdictStyle(pass);
  const failing = checks.filter((check) => !check.pass).length;
  const tally = pass ? 'Every check passes' : `Failing checks: ${failing} of ${checks.length}`;
  const count = isOutOfDate ? `${tally}, on values that have since changed.` : `${tally}.`;
  const governs = `Governing check: ${label}, at a utilisation of ${formatUtilisation(utilisation)}.`;

  pages.space(8);
  pages.reserve(VERDICT_HEIGHT);
  pages.band(VERDICT_HEIGHT, band);
  const { typesetter, left, width, y } = pages;
  const verdict = typesetter.lines(
    { text: word, font: 'semibold', size: SIZES.heading, colour },
    width,
  );
  pages.place(verdict, { x: left + 18, y: y + 11.5, width });
  const summary = typesetter.lines([{ text: `${count}\n`, font: 'semibold' }, governs], width);
  pages.place(summary, { x: left + (isOutOfDate ? 120 : 74), y: y + 7, width });
  pages.space(VERDICT_HEIGHT);
}
