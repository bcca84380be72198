import { en1990, handedDown, RECOMMENDED_VALUES } from '../clauses/actions';
import * as vibration from '../clauses/floorVibration';
import * as timber from '../clauses/timber';
import { allShownIf, choice, quantity } from '../declareInputs';
import { cappedAt99, check, onlyIf, result, serviceCheck, step } from '../declareSteps';
import { defineType } from '../defineType';
import { simpleSpanFigure } from '../drawing/beams';
import { joistSection } from '../drawing/sections';

const { ec5, EN_338, SOLID } = timber;
const property = timber.propertyOf(SOLID, EN_338);

/** In bending and in shear, under the line load `p`. */
const deflectionUnder = (p: string) =>
  `5·${p}·(L·10³)⁴/(384·E_mean·I) + 1.2·${p}·(L·10³)²/(8·G_mean·b·h)`;

export const timberJoist = defineType({
  type: 'timber-joist',
  version: 2,
  name: 'Timber joist',
  discipline: 'Timber',
  summary: 'Bending, shear, final deflection and floor vibration of a solid softwood joist.',
  standard: timber.EN_1995,
  assumptions: [
    'Simply supported solid softwood joist under uniform load. Its own weight is added.',
    'The top edge is held by decking, and there are no notches.',
    'Both 1.35 G + 1.5 Q and 1.35 G alone are tried, each with its own modification factor.',
    'Deflection uses unfactored loads and mean moduli, and includes shear and creep.',
    'A floor’s vibration is checked as a home’s (7.3.3), on rigid supports and with no composite action. The code leaves the limits open, and the UK’s are used.',
    `${RECOMMENDED_VALUES} Strength classes are those of ${EN_338}.`,
  ],
  notChecked: [
    'Vibration of a roof, or from machines or dancing',
    'Strength under point loads',
    'Bearing',
    'Fire',
  ],

  inputs: {
    Joist: {
      use: choice(
        'Use',
        'floor',
        { floor: 'Floor', roof: 'Roof' },
        'A floor is also checked for vibration.',
      ),
      strengthClass: timber.strengthClass(SOLID),
      width: quantity('Width', 'b', 47, 'mm', {
        range: [35, 150],
        sizes: [35, 38, 44, 47, 50, 63, 75, 100, 125, 150],
      }),
      depth: quantity('Depth', 'h', 200, 'mm', {
        range: [35, 300],
        step: 25,
        help: 'The finished size: a planed 200 mm joist is about 195 mm.',
      }),
      span: quantity('Span', 'L', 3.8, 'm', {
        range: [0.5, 8],
        step: 0.05,
        help: 'Between the centres of the bearings.',
      }),
      spacing: quantity('Joist centres', 's', 400, 'mm', { range: [200, 1200], step: 25 }),
    },
    Loads: {
      permanentLoad: quantity('Permanent load, without the joist', 'G_k', 0.6, 'kN/m²', {
        range: [0, 10],
        step: 0.05,
      }),
      variableLoad: quantity('Variable load', 'Q_k', 1.5, 'kN/m²', { range: [0, 25], step: 0.05 }),
      loadDuration: timber.loadDuration,
      psi2: timber.psi2,
    },
    Conditions: {
      serviceClass: timber.serviceClass('1'),
      loadSharing: timber.loadSharing('yes'),
      deflectionRatio: quantity('Deflection limit, span over', 'n', 250, '', {
        range: [100, 500],
        step: 10,
      }),
    },
    Vibration: allShownIf('use', 'floor', vibration.inputs),
  },
  design: ['depth', 'width', 'strengthClass', 'spacing'],
  pairs: [['depth', 'width']],
  figures: (sheet) => [
    simpleSpanFigure(sheet, { gk: sheet.value('g_k'), qk: sheet.value('q_k') }),
    joistSection(sheet),
  ],
  member: (sheet) => sheet.text('{b} × {h} {strengthClass} at {s} mm, {L} m span'),

  steps: {
    Actions: [
      property('ρ_mean'),
      step('Permanent line load', 'kN/m', 'Statics, with self-weight')`
        g_k = G_k·s/10³ + 9.81·ρ_mean·b·h/10⁹`,
      step('Variable line load', 'kN/m', 'Statics')`
        q_k = Q_k·s/10³`,
      step('Design load with the variable load', 'kN/m', en1990('(6.10)'))`
        w_Q = 1.35·g_k + 1.5·q_k`,
      timber.variableModification,
      step('Design load, permanent alone', 'kN/m', en1990('(6.10)'))`
        w_G = 1.35·g_k`,
      timber.permanentModification,
      ...timber.governingLoad('designLoad', 'Governing design load', 'kN/m', 'w'),
      result('designMoment', 'Design moment', 'kNm', 'Statics, at midspan')`
        M_d = w·L²/8`,
      result('designShear', 'Design shear', 'kN', 'Statics, at the support')`
        V_d = w·L/2`,
      ...handedDown('along each support', 'kN/m', 'g_k·L·10³/(2·s)', 'Q_k·L/2'),
    ],
    Bending: [
      result('bendingStress', 'Bending stress', 'MPa', ec5('6.1.6'))`
        σ_md = 6·M_d·10⁶/(b·h²)`,
      result('kh', 'Depth factor', '', ec5('3.2(3)'))`
        ${timber.depthFactor('k_h', 'h')}`,
      timber.systemFactor,
      timber.solidPartialFactor,
      property('f_mk'),
      timber.bendingStrength,
    ],
    Shear: [property('f_vk'), ...timber.shearSteps('k_mod')],
    Deflection: [
      property('E_mean'),
      property('G_mean'),
      step('Second moment of area', 'mm⁴', 'Geometry')`
        I = b·h³/12`,
      step('Deflection under permanent load', 'mm', ec5('2.2.3'))`
        u_G = ${deflectionUnder('g_k')}`,
      step('Deflection under variable load', 'mm', ec5('2.2.3'))`
        u_Q = ${deflectionUnder('q_k')}`,
      result('instantDeflection', 'Instantaneous deflection', 'mm', ec5('2.2.3'))`
        u_inst = u_G + u_Q`,
      timber.creepFactor,
      result('finalDeflection', 'Final deflection', 'mm', ec5('2.2.3'))`
        u_fin = u_G·(1 + k_def) + u_Q·(1 + ψ_2·k_def)`,
      result('deflectionLimit', 'Deflection limit', 'mm', ec5('7.2'))`
        u_lim = L·10³/n`,
    ],
    Vibration: onlyIf('use is floor', vibration.steps),
  },

  checks: cappedAt99([
    check('bending', 'Bending', ec5('6.1.6'))`σ_md/f_md`,
    check('shear', 'Shear', ec5('6.1.7'))`τ_d/f_vd`,
    serviceCheck('deflection', 'Deflection', ec5('7.2'))`u_fin/u_lim`,
    ...onlyIf('use is floor', vibration.checks),
  ]),
});
