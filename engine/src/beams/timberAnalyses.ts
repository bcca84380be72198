/** Timber is weaker under lasting load, so each check looks for its own worst combination. */

import type { Sheet } from '../sheet';
import { worstBuckling } from './buckling';
import { actions, type Combination, greatest, VARIABLE_FACTOR } from './combinations';
import { deflectedShapes, deflectionsUnder } from './deflection';
import { heightsOn } from './layout';
import { stabilityOf } from './stability';
import { type Beam, pointLoadAt } from './statics';

function modificationOn(sheet: Sheet) {
  const [withVariable, permanent] = sheet.read('k_mod,Q', 'k_mod,G');
  return ({ loaded }: Combination, variableOnSupport = 0) =>
    loaded.length > 0 || variableOnSupport > 0 ? withVariable : permanent;
}

export function* bending(sheet: Sheet) {
  const worked = yield* sheet.run(actions);
  const { beam, combinations } = worked;
  const kmodOf = modificationOn(sheet);
  const [lateral, torsion, W, fmk] = sheet.read('EI_z', 'GI_t', 'W', 'f_mk');
  const cap = (25 * W * fmk) / 1e6;
  const utilisationAt = sheet.checkFrom('bending', 'M_d', 'k_mod', 'M_crit');
  const atMost = (each: Combination, critical: number) =>
    utilisationAt(each.moment.value, kmodOf(each), critical);

  function* judge(combination: Combination, critical: number) {
    const utilisation = atMost(combination, critical);
    return { beam, cap, combination, critical, utilisation, kmod: kmodOf(combination) };
  }
  // The stiffnesses are left out where nothing can buckle.
  if (Number.isNaN(lateral))
    return yield* judge(
      greatest(combinations, (each) => atMost(each, cap)),
      cap,
    );
  const stands = yield* stabilityOf(worked, { lateral, torsion, warping: 0, ...heightsOn(sheet) });
  return yield* worstBuckling({ combinations, stands, cap, atMost, judge });
}

export function* shear(sheet: Sheet) {
  const { beam, combinations } = yield* sheet.run(actions);
  const kmodOf = modificationOn(sheet);
  const combination = greatest(combinations, (each) => each.shear.value / kmodOf(each));
  return { beam, combination, kmod: kmodOf(combination) };
}

/** What lies beside a support, with lengths in metres. */
function surroundings({ supports, loads, length }: Beam, support: number) {
  const x = supports[support]!;
  const ends = [support === 0 && x, support === supports.length - 1 && length - x];
  const overhangs = ends.filter((overhang) => overhang !== false);
  const others = [
    ...supports.filter((other) => other !== x),
    ...loads.filter(({ isPoint }) => isPoint).map(({ from }) => from),
  ];
  return {
    spans: 2 - overhangs.length,
    overhang: overhangs[0] ?? 0,
    nearest: Math.min(...others.map((other) => Math.abs(other - x))),
  };
}

export function* bearing(sheet: Sheet) {
  const { beam, combinations } = yield* sheet.run(actions);
  const kmodOf = modificationOn(sheet);
  const utilisationAt = sheet.checkFrom('bearing', 'R_d', 'k_mod,c', 'n_s', 'a', 'l_1');

  const worstAtEach = beam.supports.map((x, support) => {
    const permanent = pointLoadAt(beam, x, 'gk');
    const onOrOff = [...new Set([0, pointLoadAt(beam, x, 'qk')])];
    const cases = onOrOff.flatMap((variable) =>
      combinations.map((combination) => ({
        combination,
        variable,
        kmod: kmodOf(combination, variable),
        reaction:
          combination.response.reactions[support]! +
          combination.permanentFactor * permanent +
          VARIABLE_FACTOR * variable,
      })),
    );
    return {
      support,
      ...surroundings(beam, support),
      ...greatest(cases, ({ reaction, kmod }) => reaction / kmod),
    };
  });
  const worst = greatest(worstAtEach, ({ reaction, kmod, spans, overhang, nearest }) =>
    utilisationAt(reaction, kmod, spans, overhang, nearest),
  );
  return { beam, ...worst };
}

function* shapes(sheet: Sheet) {
  return deflectedShapes(yield* sheet.run(actions), ...sheet.read('EI', 'GA_s'));
}

export function* instantDeflections(sheet: Sheet) {
  return deflectionsUnder(yield* sheet.run(shapes), 1, 1);
}

export function* finalDeflections(sheet: Sheet) {
  return deflectionsUnder(yield* sheet.run(shapes), ...sheet.read('c_G', 'c_Q'));
}
