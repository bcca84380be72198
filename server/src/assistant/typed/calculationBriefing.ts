import { inputChanges } from '@quoin/contract/calcChanges';
import { formatUtilisation, governingFirst } from '@quoin/contract/calcChecks';
import { withUnit } from '@quoin/contract/calcInputs';
import type { CalcCheck, CalcRevision } from '@quoin/contract/calculations';
import { clipped } from '@quoin/contract/clipped';
import { findCalculation } from '../../calculations/calculations';
import { listRevisions } from '../../calculations/revisions';
import { notFound } from '../../http/errors';
import type { Subject } from '../answer';
import { type Wording } from '../wording';
import { quoted, type Briefing } from './briefing';
import { inputLines, limitsOf } from './inputLines';

const RECENT_REVISIONS = 3;
const OUT_OF_DATE = ', which is out of date: its linked inputs have changed, so it may not pass';

function checkLine({ label, utilisation, pass, formula, source }: CalcCheck) {
  return `${label}: ${formatUtilisation(utilisation)} ${pass ? 'passes' : 'fails'}, ${formula}, ${source}`;
}

function revisionLine(
  words: Wording,
  { number, authorName, note, inputs }: CalcRevision,
  before?: CalcRevision,
) {
  const changes = before && clipped(words.changes(inputChanges(before.inputs, inputs)), 200);
  return `${number} by ${quoted(authorName)}, note ${quoted(note)}${changes ? `, changed ${changes}` : ''}`;
}

export async function calculationBriefing({ contextId: id, words }: Subject): Promise<Briefing> {
  const [{ title, outOfDate }, { items: revisions }] = await Promise.all([
    findCalculation(id),
    listRevisions(id, { limit: RECENT_REVISIONS + 1 }),
  ]);
  if (!revisions[0]) throw notFound();
  const { number, scope, inputs, links, checks, results, trace } = revisions[0];
  const symbols = new Map(results.map(({ key, symbol }) => [key, symbol]));

  return {
    topic: `the calculation ${quoted(title)} (${scope.name}, ${scope.standard}), at revision ${number}${outOfDate ? OUT_OF_DATE : ''}`,
    calculations: [{ id, title }],
    sections: [
      { heading: 'Inputs', lines: inputLines(inputs, links, limitsOf), share: 0.7 },
      { heading: 'Checks', lines: governingFirst(checks).map(checkLine), share: 0.6 },
      {
        heading: 'Results',
        lines: results.map((it) => `${it.label} ${it.symbol} = ${withUnit(it.display, it.unit)}`),
        share: 0.7,
      },
      { heading: 'Not checked', lines: [scope.notChecked.join('; ')], share: 0.5 },
      {
        heading: 'Latest revisions',
        lines: revisions
          .slice(0, RECENT_REVISIONS)
          .map((revision, index) => revisionLine(words, revision, revisions[index + 1])),
        share: 0.6,
      },
      { heading: 'Assumptions', lines: scope.assumptions, share: 0.6 },
      {
        heading: 'Formulas',
        lines: trace.map((it) => `${symbols.get(it.resultKey)} = ${it.formula}, ${it.source}`),
        share: 1,
      },
    ],
  };
}
