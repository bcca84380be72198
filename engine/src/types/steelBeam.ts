import { caseAt } from '../beams/combinations';
import { layoutMisfits } from '../beams/layout';
import * as analyses from '../beams/steelAnalyses';
import * as beam from '../clauses/beam';
import * as steel from '../clauses/steel';
import { choice, national, quantity } from '../declareInputs';
import {
  check,
  detailingCheck,
  found,
  foundBy,
  onlyIf,
  result,
  serviceCheck,
  step,
} from '../declareSteps';
import { defineType } from '../defineType';
import { beamFigures } from '../drawing/beams';
import { steelSection } from '../drawing/sections';

const { ec3 } = steel;
const { HELD, ONE_SPAN, SIMPLE } = beam;

const SPAN_RATIO = { range: [100, 1000], step: 10 } as const;

const buckled = beam.readBuckling(analyses.buckling);

const buckledAtCentre = foundBy(beam.EIGENVALUE, analyses.buckling, ({ atCentre }) => ({
  value: atCentre,
  says: () => 'The same loads, moved to the shear centre',
}));

const momentWithShear = foundBy(beam.ELASTIC, analyses.bendingWithShear, (worst) => ({
  value: worst.moment,
  says: () => caseAt(worst.beam, worst.combination, worst.x),
}));

const shearWithMoment = foundBy(beam.ELASTIC, analyses.bendingWithShear, ({ shear }) => ({
  value: shear,
  says: () => 'At the same place, under the same loads',
}));

export const steelBeam = defineType({
  type: 'steel-beam',
  version: 2,
  name: 'Steel beam',
  discipline: 'Steel',
  summary: 'A rolled beam of up to five spans, under uniform, point and partial loads.',
  standard: steel.EN_1993,
  assumptions: [
    'Rolled I or H section, bent about its major axis, with no holes.',
    ...beam.assumptions,
    'National choices are those among the inputs. The UK’s curve d for h/b > 3.1 is not modelled.',
  ],
  notChecked: [
    'Web bearing and buckling, at supports and under point loads',
    'Web distortion',
    ...beam.notChecked,
  ],

  inputs: {
    Beam: { section: steel.section('IPE360'), grade: steel.grade },
    Spans: beam.spanInputs(6, [1, 25]),
    Loads: beam.loadInputs(500, 8, 8),
    Buckling: {
      restraint: choice(
        'Lateral restraint',
        'ends',
        { ends: 'Supports only', full: 'Top flange held' },
        'Held means sideways, all along. That does not stop buckling where the beam hogs.',
      ),
      loadLevel: choice(
        'Load applied at',
        'top',
        { top: 'Top flange', centre: 'Shear centre', bottom: 'Bottom flange' },
        'Load on the top flange makes buckling more likely.',
      ),
      ltbMethod: choice('Buckling method', 'rolled', {
        rolled: 'Rolled (6.3.2.3)',
        general: 'General (6.3.2.2)',
      }),
    },
    'Deflection limits': {
      limitQ: quantity('Variable-load deflection limit, span over', 'n_Q', 360, '', SPAN_RATIO),
      limitTotal: quantity('Total deflection limit, span over', 'n_tot', 250, '', SPAN_RATIO),
    },
    'National choices': {
      ...steel.steelFactors,
      eta: national(
        quantity('Shear factor', 'η', 1.2, '', {
          range: [1, 1.2],
          step: 0.01,
          help: '1.2 is recommended; 1 in the UK.',
        }),
        1.2,
        1,
      ),
    },
  },
  design: ['section', 'grade'],
  figures: (sheet) => [
    ...beamFigures(sheet, 'Total deflection', analyses.totalDeflections),
    steelSection(sheet),
  ],
  member: (sheet) => `${sheet.option('section')}, ${beam.spansText(sheet)}`,
  situations: beam.situations,
  misfits: layoutMisfits,
  refuse: [
    {
      when: 'Class > 3',
      fields: ['section', 'grade'],
      message: 'This section is class 4 in bending in this grade. Choose one of class 1 to 3.',
    },
  ],

  properties: 'Section',
  steps: {
    Section: [
      ...steel.sectionDimensions,
      steel.area,
      steel.majorInertia,
      step('Plastic modulus', 'cm³', 'Geometry')`
        W_pl = (t_w·h²/4 + (b − t_w)·(h − t_f)·t_f + (4 − π)·r²·h_w/2 + (3·π − 10)·r³/3)/10³`,
      ...onlyIf(`not ${HELD}`, [
        steel.minorInertia,
        step('Warping constant', 'cm⁶', 'Geometry')`
          I_w = t_f·b³·(h − t_f)²/24/10⁶`,
        step('Junction coefficient', '', 'Geometry')`
          a = −0.042 + 0.2204·t_w/t_f + 0.1355·r/t_f − 0.0865·r·t_w/t_f² − 0.0725·t_w²/t_f²`,
        step('Circle inscribed in the junction', 'mm', 'Geometry')`
          D = ((t_f + r)² + (r + t_w/4)·t_w)/(2·r + t_f)`,
        step('Torsion constant', 'cm⁴', 'Geometry')`
          I_t = (2·b·t_f³/3 + h_w·t_w³/3 + 2·a·D⁴ − 0.42·t_f⁴)/10⁴`,
      ]),
    ],
    'Material and class': [...steel.steelMaterial, ...steel.classification([72, 83, 124])],
    Actions: [
      step('Self-weight', 'kN/m', 'Steel at 78.5 kN/m³')`
        g_sw = 78.5·A/10⁶`,
      ...beam.forceSteps,
    ],
    Reactions: beam.reactionSteps,
    'Section resistance': [
      step('Section modulus', 'cm³', ec3('6.2.5(2)'))`
        W_y = W_pl           if Class ≤ 2
        W_y = 2·I_y/(h/10)   if Class > 2   ; Elastic modulus`,
      result('mcRd', 'Moment resistance', 'kNm', ec3('(6.13), (6.14)'))`
        M_c,Rd = W_y·f_y/γ_M0/10³`,
      result('av', 'Shear area', 'mm²', ec3('6.2.6(3)'))`
        A_v = max(A − 2·b·t_f + (t_w + 2·r)·t_f, η·h_w·t_w)`,
      result('vplRd', 'Shear resistance', 'kN', ec3('(6.18)'))`
        V_pl,Rd = A_v·f_y/(√3·γ_M0)/10³`,
    ],
    'Bending with shear': [
      {
        key: 'mEdV',
        ...found('Moment where the two are worst', 'M_Ed,V', 'kNm', ec3('6.2.8'), momentWithShear),
      },
      found('Shear that accompanies it', 'V_Ed,M', 'kN', ec3('6.2.8'), shearWithMoment),
      step('Reduction for shear', '', ec3('6.2.8(3)'))`
        ρ = 0                                 if V_Ed,M ≤ V_pl,Rd/2
        ρ = min(1, (2·V_Ed,M/V_pl,Rd − 1)²)   if V_Ed,M > V_pl,Rd/2`,
      result('mvRd', 'Moment resistance under that shear', 'kNm', ec3('(6.30)'))`
        M_V,Rd = M_c,Rd   if ρ ≤ 0
        M_V,Rd = min(M_c,Rd, (W_pl·10³ − ρ·h_w²·t_w/4)·f_y/γ_M0/10⁶)`,
    ],
    Deflection: [
      ...beam.deflectionSteps(
        {
          key: 'deflectionQ',
          label: 'Deflection under variable load',
          symbol: 'δ_Q',
          gauge: 'L_Q',
          source: ec3('7.2.1'),
          simple: '5·q_k·(L·10³)⁴/(384·E·I_y·10⁴)',
        },
        analyses.variableDeflections,
      ),
      ...beam.deflectionSteps(
        {
          key: 'deflectionTotal',
          label: 'Deflection under total load',
          symbol: 'δ_tot',
          gauge: 'L_tot',
          source: ec3('7.2.1'),
          simple: '5·(g_k + g_sw + q_k)·(L·10³)⁴/(384·E·I_y·10⁴)',
        },
        analyses.totalDeflections,
      ),
    ],
    // Last, so that the solver spares this work for a section that has failed already.
    'Lateral-torsional buckling': [
      ...onlyIf(`not ${HELD}`, [
        step('Shear modulus', 'MPa', ec3('3.2.6(1)'))`
          G = 81000`,
        beam.loadHeight('NCCI SN003'),
        step('Euler load, minor axis', 'N', 'NCCI SN003')`
          P = π²·E·I_z·10⁴/(L·10³)²   if ${ONE_SPAN}`,
        ...onlyIf(`not ${SIMPLE}`, [
          step('Critical moment under uniform moment', 'kNm', 'NCCI SN003')`
            M_cr,0 = P·√(10²·I_w/I_z + G·I_t·10⁴/P)/10⁶   if ${ONE_SPAN}`,
        ]),
        result('mEdLT', 'Moment that governs buckling', 'kNm', ec3('6.3.2.1'), {
          find: buckled.moment,
        })`
          M_Ed,LT = M_Ed   if ${SIMPLE}`,
        result('mCr', 'Elastic critical moment', 'kNm', ec3('6.3.2.2(2)'), {
          find: buckled.critical,
        })`
          M_cr = 1.127·P·(√(10²·I_w/I_z + G·I_t·10⁴/P + (0.454·z_g)²) − 0.454·z_g)/10⁶
            if ${SIMPLE}   ; NCCI SN003, with C₁ = 1.127 and C₂ = 0.454`,
        ...onlyIf(`${ONE_SPAN} and not ${SIMPLE}`, [
          found(
            'Critical moment with the load at the shear centre',
            'M_cr,c',
            'kNm',
            ec3('6.3.2.2(2)'),
            buckledAtCentre,
          ),
        ]),
        result('lambdaLT', 'Relative slenderness', '', ec3('6.3.2.2(1)'))`
          λ_LT = √(W_y·f_y/(M_cr·10³))`,
        step('Imperfection factor', '', ec3('Tables 6.3 to 6.5'))`
          α_LT = 0.21   if ltbMethod is general and h/b ≤ 2   ; Curve a
          α_LT = 0.34   if ltbMethod is general and h/b > 2   ; Curve b
          α_LT = 0.34   if ltbMethod is rolled and h/b ≤ 2    ; Curve b
          α_LT = 0.49   if ltbMethod is rolled and h/b > 2    ; Curve c`,
        step('Buckling curve value', '', ec3('6.3.2.2(1), 6.3.2.3(1)'))`
          Φ_LT = 0.5·(1 + α_LT·(λ_LT − 0.2) + λ_LT²)        if ltbMethod is general
          Φ_LT = 0.5·(1 + α_LT·(λ_LT − 0.4) + 0.75·λ_LT²)   if ltbMethod is rolled`,
        ...onlyIf('ltbMethod is rolled', [
          step('Correction for the moment diagram', '', ec3('Table 6.6'))`
            k_c = 0.94                        if ${SIMPLE}
            k_c = min(1, √(M_cr,0/M_cr,c))    if ${ONE_SPAN}   ; Quoin’s choice: 1/√C₁
            k_c = 1   ; Quoin’s choice: no credit in a continuous or overhanging beam`,
        ]),
        step('Moment distribution factor', '', ec3('6.3.2.3(2)'))`
          f = min(1, 1 − 0.5·(1 − k_c)·(1 − 2·(λ_LT − 0.8)²))   if ltbMethod is rolled`,
        result('chiLT', 'Reduction factor', '', ec3('(6.56) to (6.58)'))`
          χ_LT = min(1, 1/(Φ_LT + √(Φ_LT² − λ_LT²)))                   if ltbMethod is general
          χ_LT = min(1, 1/λ_LT², 1/(Φ_LT + √(Φ_LT² − 0.75·λ_LT²))/f)   if ltbMethod is rolled`,
      ]),
      result('mbRd', 'Buckling resistance', 'kNm', ec3('(6.55)'))`
        M_b,Rd = M_c,Rd   if ${HELD}
        M_b,Rd = χ_LT·W_y·f_y/γ_M1/10³
          ; Quoin’s choice: the waiver for small moments in 6.3.2.2(4) is not applied`,
    ],
  },

  checks: [
    check('bending', 'Bending', ec3('(6.12)'))`M_Ed/M_c,Rd`,
    check('shear', 'Shear', ec3('(6.17)'))`V_Ed/V_pl,Rd`,
    check('bendingShear', 'Bending with shear', ec3('6.2.8'))`M_Ed,V/M_V,Rd`,
    detailingCheck('webSlenderness', 'Web slenderness', ec3('(6.22)'))`
      (h_w/t_w)/(72·ε/η)   ; Above 1, the web needs a shear buckling check to EN 1993-1-5`,
    check('ltb', 'Lateral-torsional buckling', ec3('(6.54)'))`
      M_Ed/M_b,Rd   if ${HELD}
      M_Ed,LT/M_b,Rd`,
    beam.upliftCheck,
    serviceCheck('variableDeflection', 'Variable-load deflection', ec3('7.2.1'))`δ_Q/(L_Q·10³/n_Q)`,
    serviceCheck('totalDeflection', 'Total deflection', ec3('7.2.1'))`δ_tot/(L_tot·10³/n_tot)`,
  ],
});
