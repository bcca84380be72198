import { actions, actionsOn } from '../beams/combinations';
import type { Deflections } from '../beams/deflection';
import { oneSpan } from '../beams/layout';
import type { Analysis, Sheet } from '../sheet';
import { finish } from '../work';
import { loadsFigure } from './beamLoads';
import { deflectionFigure, forceFigures } from './envelopes';

const uniformOn = (sheet: Sheet) => ({
  gk: sheet.value('g_k') + sheet.value('g_sw'),
  qk: sheet.value('q_k'),
});

/** Loads and reactions, then the envelopes, of a beam with any spans. */
export function beamFigures(sheet: Sheet, deflection: string, deflections: Analysis<Deflections>) {
  const worked = sheet.resultOf(actions);
  const reactions = worked.beam.supports.map((_, index) => ({
    gk: sheet.value(`R_${index + 1},G`),
    qk: sheet.value(`R_${index + 1},Q`),
  }));
  return [
    loadsFigure(worked.beam, uniformOn(sheet), reactions),
    ...forceFigures(worked),
    deflectionFigure(`${deflection} envelope`, worked.beam, sheet.resultOf(deflections)),
  ];
}

/** One span L under uniform load. */
export function simpleSpanFigure(sheet: Sheet, uniform = uniformOn(sheet)) {
  const span = sheet.value('L');
  const reaction = { gk: (uniform.gk * span) / 2, qk: (uniform.qk * span) / 2 };
  return loadsFigure(oneSpan(span), uniform, [reaction, reaction]);
}

export function simpleSpanForces(sheet: Sheet) {
  const { gk, qk } = uniformOn(sheet);
  return forceFigures(finish(actionsOn(oneSpan(sheet.value('L')), gk, qk)));
}
