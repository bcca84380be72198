import { cellKey } from '@quoin/contract/calcTables';
import { caseAt, type Combination, patternOf } from '../beams/combinations';
import { layoutMisfits, spansOf } from '../beams/layout';
import * as analyses from '../beams/timberAnalyses';
import { RECOMMENDED_VALUES } from '../clauses/actions';
import * as beam from '../clauses/beam';
import * as timber from '../clauses/timber';
import { choice, quantity } from '../declareInputs';
import { check, found, foundBy, onlyIf, result, serviceCheck, step } from '../declareSteps';
import { defineType } from '../defineType';
import { beamFigures } from '../drawing/beams';
import { timberBeamSection } from '../drawing/sections';
import type { Analysis, Sheet } from '../sheet';

const { ec5, GLULAM, SOLID } = timber;
const { ELASTIC, HELD } = beam;

const CLASSES = { ...SOLID, ...GLULAM };
const property = timber.propertyOf(CLASSES, 'EN 338:2016, EN 14080');
const SPAN_RATIO = { range: [100, 1000], step: 10 } as const;
const buckled = beam.readBuckling(analyses.bending);

function modificationFor(
  what: string,
  symbol: string,
  analysis: Analysis<{ kmod: number; combination: Combination; variable?: number }>,
) {
  const find = foundBy(
    'That of the shortest load in the governing combination',
    analysis,
    (worst) => ({
      value: worst.kmod,
      says: () =>
        worst.combination.loaded.length > 0 || worst.variable
          ? 'The variable load acts'
          : 'Permanent load alone governs',
    }),
  );
  return found(`Modification factor for ${what}`, symbol, '', ec5('3.1.3(2)'), find);
}

function besideSupport(
  label: string,
  symbol: string,
  unit: string,
  part: 'spans' | 'overhang' | 'nearest',
) {
  const find = foundBy('From the beam’s layout', analyses.bearing, (worst) => ({
    value: worst[part],
    says: () => `At support ${worst.support + 1}`,
  }));
  return found(label, symbol, unit, 'Geometry', find);
}

function deepSpans(sheet: Sheet) {
  const keys = [
    'span',
    ...sheet.rows('moreSpans').map(({ id }) => cellKey('moreSpans', id, 'length')),
  ];
  const deep = keys[spansOf(sheet).findIndex((span) => span < (3 * sheet.value('h')) / 1000)];
  const message = 'Every span must be at least 3 times the depth.';
  return deep ? { [deep]: message, depth: message } : undefined;
}

/** In bending and in shear, of one span under the uniform load `w`. */
const deflectionUnder = (w: string) => `(${w})·(5·L⁴/(384·EI) + L²/(8·GA_s))·10³`;

export const timberBeam = defineType({
  type: 'timber-beam',
  version: 1,
  name: 'Timber beam',
  discipline: 'Timber',
  summary: 'A softwood or glulam beam of up to five spans, under uniform, point and partial loads.',
  standard: timber.EN_1995,
  assumptions: [
    'Rectangular softwood or glulam. Plies share load equally, but buckle separately.',
    ...beam.assumptions,
    'A combination with no variable load takes the permanent modification factor.',
    'Deflection uses unfactored loads and mean moduli, and includes shear.',
    RECOMMENDED_VALUES,
  ],
  notChecked: [
    'Notches, holes and fixings between plies',
    'Crushing under point loads',
    ...beam.notChecked,
  ],

  inputs: {
    Beam: {
      strengthClass: timber.strengthClass(CLASSES),
      width: quantity('Width of one ply', 't', 47, 'mm', {
        range: [35, 300],
        sizes: [38, 44, 47, 63, 75, 90, 100, 115, 140, 150, 165, 190, 200, 215, 240, 250, 300],
      }),
      depth: quantity('Depth', 'h', 225, 'mm', {
        range: [70, 1500],
        step: 25,
        help: 'The finished size.',
      }),
      plies: quantity('Plies side by side', 'n', 2, '', { range: [1, 4], step: 1, whole: true }),
      bearingLength: quantity('Bearing length', 'l', 100, 'mm', {
        range: [40, 400],
        step: 25,
        help: 'At every support.',
      }),
    },
    Spans: beam.spanInputs(3, [0.5, 20]),
    Loads: {
      ...beam.loadInputs(100, 1.5, 2),
      loadDuration: timber.loadDuration,
      psi2: timber.psi2,
    },
    Conditions: {
      serviceClass: timber.serviceClass('1'),
      loadSharing: timber.loadSharing('no'),
      restraint: choice(
        'Lateral restraint',
        'ends',
        { ends: 'Supports only', full: 'Top edge held' },
        'A held top edge does not stop buckling where the beam hogs.',
      ),
      loadLevel: choice('Load applied at', 'top', {
        top: 'Top edge',
        centre: 'Centre',
        bottom: 'Bottom edge',
      }),
    },
    'Deflection limits': {
      limitInstant: quantity(
        'Instantaneous deflection limit, span over',
        'n_inst',
        300,
        '',
        SPAN_RATIO,
      ),
      limitFinal: quantity('Final deflection limit, span over', 'n_fin', 250, '', SPAN_RATIO),
    },
  },
  design: ['depth', 'plies', 'width', 'strengthClass', 'bearingLength'],
  pairs: [['depth', 'plies']],
  figures: (sheet) => [
    ...beamFigures(sheet, 'Final deflection', analyses.finalDeflections),
    timberBeamSection(sheet),
  ],
  member: (sheet) =>
    sheet.text(`${sheet.value('n') > 1 ? '{n} of ' : ''}{t} × {h} {strengthClass}, `) +
    beam.spansText(sheet),
  situations: {
    ...beam.situations,
    'solid timber': `strengthClass is ${Object.keys(SOLID).join(' or ')}`,
    glulam: 'not solid timber',
  },
  misfits: (sheet) => layoutMisfits(sheet) ?? deepSpans(sheet),
  refuse: [
    {
      when: 'solid timber and h > 400',
      fields: ['depth', 'strengthClass'],
      message: 'Solid timber must be at most 400 mm deep. Choose glulam for more.',
    },
  ],

  properties: 'Section and material',
  steps: {
    'Section and material': [
      step('Overall width', 'mm', 'Geometry')`
        b = n·t`,
      step('Section modulus', 'mm³', 'Geometry')`
        W = b·h²/6`,
      ...(['f_mk', 'f_vk', 'f_c90k', 'E_mean', 'E_05', 'G_mean', 'ρ_mean'] as const).map(property),
    ],
    Factors: [
      step('Partial factor', '', ec5('Table 2.3'))`
        γ_M = 1.3    if solid timber
        γ_M = 1.25   if glulam`,
      result('kh', 'Depth factor', '', ec5('3.2(3), 3.3(3)'))`
        k_h = min(max((600/h)^0.1, 1), 1.1)   if glulam
        ${timber.depthFactor('k_h', 'h')}`,
      timber.systemFactor,
      timber.variableModification,
      timber.permanentModification,
    ],
    Actions: [
      step('Self-weight', 'kN/m', 'Mean density')`
        g_sw = 9.81·ρ_mean·b·h/10⁹`,
      ...beam.forceSteps,
    ],
    Reactions: beam.reactionSteps,
    Shear: [
      found(
        'Shear that governs',
        'V_d',
        'kN',
        ec5('6.1.7'),
        foundBy(ELASTIC, analyses.shear, (worst) => ({
          value: worst.combination.shear.value,
          says: () => caseAt(worst.beam, worst.combination, worst.combination.shear.x),
        })),
      ),
      modificationFor('shear', 'k_mod,v', analyses.shear),
      ...timber.shearSteps('k_mod,v'),
    ],
    Bearing: [
      found(
        'Reaction that governs',
        'R_d',
        'kN',
        ec5('6.1.5'),
        foundBy(ELASTIC, analyses.bearing, (worst) => ({
          value: worst.reaction,
          says: () =>
            `At support ${worst.support + 1}, under ${patternOf(worst.beam, worst.combination)}${worst.variable ? ', with Q on the support' : ''}`,
        })),
      ),
      modificationFor('bearing', 'k_mod,c', analyses.bearing),
      besideSupport('Spans that meet there', 'n_s', '', 'spans'),
      besideSupport('Overhang beyond it', 'a', 'm', 'overhang'),
      besideSupport('Nearest other support or point load', 'l_1', 'm', 'nearest'),
      step('Effective bearing length', 'mm', ec5('6.1.5(1)'))`
        l_ef = l + 30·n_s + min(30, max(0, a·10³ − l/2))`,
      step('Bearing factor', '', ec5('6.1.5(4)'))`
        k_c90 = 1      if l_1·10³ < 2·h + l   ; Quoin’s choice: any point load counts
        k_c90 = 1.5    if solid timber
        k_c90 = 1.75   if glulam`,
      result('bearingStress', 'Bearing stress', 'MPa', ec5('(6.4)'))`
        σ_c90d = R_d·10³/(b·l_ef)`,
      result('bearingStrength', 'Design bearing strength', 'MPa', ec5('(6.3)'))`
        f_c90d = k_c90·k_mod,c·k_sys·f_c90k/γ_M`,
    ],
    Deflection: [
      step('Bending stiffness', 'kNm²', ec5('2.2.3'))`
        EI = E_mean·b·h³/12/10⁹`,
      step('Shear stiffness', 'kN', ec5('2.2.3'))`
        GA_s = G_mean·b·h/1.2/10³`,
      ...beam.deflectionSteps(
        {
          key: 'instantDeflection',
          label: 'Instantaneous deflection',
          symbol: 'u_inst',
          gauge: 'L_inst',
          source: ec5('2.2.3'),
          simple: deflectionUnder('g_k + g_sw + q_k'),
        },
        analyses.instantDeflections,
      ),
      timber.creepFactor,
      step('Creep multiplier on permanent load', '', ec5('(2.3)'))`
        c_G = 1 + k_def`,
      step('Creep multiplier on variable load', '', ec5('(2.4)'))`
        c_Q = 1 + ψ_2·k_def`,
      ...beam.deflectionSteps(
        {
          key: 'finalDeflection',
          label: 'Final deflection',
          symbol: 'u_fin',
          gauge: 'L_fin',
          source: ec5('2.2.3'),
          simple: deflectionUnder('c_G·(g_k + g_sw) + c_Q·q_k'),
        },
        analyses.finalDeflections,
      ),
    ],
    // Last, so that the solver spares this work for a size that has failed already.
    'Bending and lateral buckling': [
      ...onlyIf(`not ${HELD}`, [
        step('Lateral stiffness', 'kNm²', 'Quoin’s choice: plies buckle separately')`
          EI_z = n·E_05·h·t³/12/10⁹`,
        step(
          'Fifth-percentile shear modulus',
          'MPa',
          'EN 14080, and Quoin’s choice for solid timber',
        )`
          G_05 = E_05/16   if solid timber
          G_05 = 540       if glulam`,
        step('Torsional stiffness', 'kNm²', 'Geometry')`
          GI_t = n·G_05·h·t³·(1 − 0.63·t/h)/3/10⁹   if h ≥ t
          GI_t = n·G_05·t·h³·(1 − 0.63·h/t)/3/10⁹   if h < t`,
        beam.loadHeight('Geometry'),
      ]),
      found('Moment that governs bending', 'M_d', 'kNm', ec5('6.3.3'), buckled.moment),
      { key: 'kmod', ...modificationFor('bending', 'k_mod', analyses.bending) },
      result('bendingStress', 'Bending stress', 'MPa', ec5('6.1.6'))`
        σ_md = M_d·10⁶/W`,
      timber.bendingStrength,
      ...onlyIf(`not ${HELD}`, [
        found('Elastic critical moment', 'M_crit', 'kNm', ec5('6.3.3(2)'), buckled.critical),
        result('criticalStress', 'Critical bending stress', 'MPa', ec5('(6.31)'))`
          σ_crit = M_crit·10⁶/W`,
        result('lambdaRel', 'Relative slenderness', '', ec5('(6.30)'))`
          λ_m = √(f_mk/σ_crit)`,
      ]),
      result('kcrit', 'Lateral buckling factor', '', ec5('(6.34)'))`
        k_crit = 1   if ${HELD}
        ${timber.LATERAL_BUCKLING}`,
    ],
  },

  checks: [
    check('bending', 'Bending', ec5('(6.33)'))`σ_md/(k_crit·f_md)`,
    check('shear', 'Shear', ec5('6.1.7'))`τ_d/f_vd`,
    check('bearing', 'Bearing', ec5('6.1.5'))`σ_c90d/f_c90d`,
    beam.upliftCheck,
    serviceCheck(
      'instantDeflection',
      'Instantaneous deflection',
      ec5('7.2'),
    )`u_inst/(L_inst·10³/n_inst)`,
    serviceCheck('finalDeflection', 'Final deflection', ec5('7.2'))`u_fin/(L_fin·10³/n_fin)`,
  ],
});
