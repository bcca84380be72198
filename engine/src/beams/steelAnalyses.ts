import type { Sheet } from '../sheet';
import { criticalMoment, worstBuckling } from './buckling';
import { actions } from './combinations';
import { deflectedShapes, deflectionsUnder } from './deflection';
import { heightsOn } from './layout';
import { stabilityOf } from './stability';
import { crestIn, momentIn, shearIn, stationsIn } from './statics';

/** MPa times cm⁴, and times cm⁶, in kN and m. */
const BY_CM4 = 1e-5;
const BY_CM6 = 1e-9;

/** The station, of any combination, where moment is highest against what its own shear leaves. */
export function* bendingWithShear(sheet: Sheet) {
  const { beam, combinations } = yield* sheet.run(actions);
  const utilisationAt = sheet.checkFrom('bendingShear', 'M_Ed,V', 'V_Ed,M');
  let worst = { utilisation: -1, combination: combinations[0]!, x: 0, moment: 0, shear: 0 };

  for (const combination of combinations) {
    if (utilisationAt(combination.moment.value, combination.shear.value) <= worst.utilisation)
      continue;
    const { response } = combination;
    beam.pieces.forEach((piece, index) => {
      const length = piece.to - piece.from;
      const crest = crestIn(response, index, length);
      const momentAt = (run: number) => Math.abs(momentIn(response, index, run));
      const shearAt = (run: number) =>
        run === crest && run > 0 && run < length ? 0 : Math.abs(shearIn(response, index, run));
      const perMoment = utilisationAt(1, Math.max(shearAt(0), shearAt(length)));
      for (const run of [crest, length, ...stationsIn(beam, piece)]) {
        const moment = momentAt(run);
        if (moment * perMoment <= worst.utilisation) continue;
        const shear = shearAt(run);
        const utilisation = utilisationAt(moment, shear);
        if (utilisation > worst.utilisation)
          worst = { utilisation, combination, x: piece.from + run, moment, shear };
      }
    });
    yield;
  }
  return { beam, ...worst };
}

export function* buckling(sheet: Sheet) {
  const worked = yield* sheet.run(actions);
  const { beam, combinations } = worked;
  const [E, G, Iz, It, Iw, W, fy, uniform] = sheet.read(
    'E',
    'G',
    'I_z',
    'I_t',
    'I_w',
    'W_y',
    'f_y',
    'M_cr,0',
  );
  const member = {
    lateral: E * Iz * BY_CM4,
    torsion: G * It * BY_CM4,
    warping: E * Iw * BY_CM6,
    ...heightsOn(sheet),
  };
  const cap = (25 * W * fy) / 1000;
  const utilisationAt = sheet.checkFrom('ltb', 'M_Ed,LT', 'M_cr', 'M_cr,c');

  const stands = yield* stabilityOf(worked, member);
  // Only a single span earns credit for the shape of its moment diagram.
  const centred =
    beam.segments.length === 1 && (yield* stabilityOf(worked, { ...member, loadHeight: 0 }));
  const worst = yield* worstBuckling({
    combinations,
    stands,
    cap,
    atMost: ({ moment }, critical) => utilisationAt(moment.value, critical, uniform),
    *judge(combination, critical) {
      const atCentre = centred ? yield* criticalMoment(centred, combination, cap) : NaN;
      const utilisation = utilisationAt(combination.moment.value, critical, atCentre);
      return { combination, critical, atCentre, utilisation };
    },
  });
  return { beam, cap, ...worst };
}

function* shapes(sheet: Sheet) {
  return deflectedShapes(yield* sheet.run(actions), sheet.value('E') * sheet.value('I_y') * BY_CM4);
}

export function* variableDeflections(sheet: Sheet) {
  return deflectionsUnder(yield* sheet.run(shapes), 0, 1);
}

export function* totalDeflections(sheet: Sheet) {
  return deflectionsUnder(yield* sheet.run(shapes), 1, 1);
}
