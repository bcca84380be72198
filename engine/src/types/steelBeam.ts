import { loads, LOAD_COMBINATION, RECOMMENDED_VALUES, simpleSpanActions } from '../clauses/actions';
import * as steel from '../clauses/steel';
import { choice, national, quantity } from '../declareInputs';
import { check, detailingCheck, onlyIf, result, serviceCheck, step } from '../declareSteps';
import { defineType } from '../defineType';

const { ec3 } = steel;

const SPAN_RATIO = { range: [100, 1000], step: 10 } as const;

export const steelBeam = defineType({
  type: 'steel-beam',
  version: 1,
  name: 'Steel beam',
  discipline: 'Steel',
  summary: 'Bending, shear, lateral-torsional buckling and deflection of a rolled beam.',
  standard: steel.EN_1993,
  assumptions: [
    'Simply supported rolled I or H section under uniform downward load, bent about its major axis, with no axial force or holes.',
    LOAD_COMBINATION,
    'Either the compression flange is held all along, or the beam is held only at its supports against sideways movement and twist, free to warp and to rotate on plan.',
    'Bending with shear (6.2.8) needs no check of its own: under uniform load it cannot fail while bending and shear both pass.',
    `${RECOMMENDED_VALUES} The UK’s curve d for h/b > 3.1 is not modelled.`,
  ],
  notChecked: ['Web bearing', 'Vibration', 'Fire', 'Connections'],

  inputs: {
    Beam: { section: steel.section('IPE360'), grade: steel.grade },
    'Span and loads': {
      span: quantity('Span', 'L', 6, 'm', { range: [1, 25], step: 0.05 }),
      ...loads('kN/m', 500, 8, 8),
    },
    Buckling: {
      restraint: choice(
        'Lateral restraint',
        'ends',
        { ends: 'Ends only', full: 'Full length' },
        'Full length means that the compression flange is held all along.',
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
  member: (sheet) => sheet.text('{section}, {L} m span'),
  refuse: [
    {
      when: 'Class > 3',
      fields: ['section', 'grade'],
      message: 'This section is class 4 in bending in this grade. Choose one of class 1 to 3.',
    },
  ],

  steps: {
    Section: [...steel.sectionDimensions, steel.area, steel.majorInertia],
    'Material and class': [...steel.steelMaterial, ...steel.classification([72, 83, 124])],
    Actions: [
      step('Self-weight', 'kN/m', 'Steel at 78.5 kN/m³')`
        g_sw = 78.5·A/10⁶`,
      ...simpleSpanActions,
    ],
    'Section resistance': [
      step('Section modulus', 'cm³', ec3('6.2.5(2)'))`
        W_y = (t_w·h²/4 + (b − t_w)·(h − t_f)·t_f + (4 − π)·r²·h_w/2 + (3·π − 10)·r³/3)/10³
          if Class ≤ 2   ; Plastic modulus
        W_y = 2·I_y/(h/10)
          if Class > 2   ; Elastic modulus`,
      result('mcRd', 'Moment resistance', 'kNm', ec3('(6.13), (6.14)'))`
        M_c,Rd = W_y·f_y/γ_M0/10³`,
      result('av', 'Shear area', 'mm²', ec3('6.2.6(3)'))`
        A_v = max(A − 2·b·t_f + (t_w + 2·r)·t_f, η·h_w·t_w)`,
      result('vplRd', 'Shear resistance', 'kN', ec3('(6.18)'))`
        V_pl,Rd = A_v·f_y/(√3·γ_M0)/10³`,
    ],
    'Lateral-torsional buckling': [
      ...onlyIf('restraint is ends', [
        steel.minorInertia,
        step('Warping constant', 'cm⁶', 'Geometry')`
          I_w = t_f·b³·(h − t_f)²/24/10⁶`,
        step('Junction coefficient', '', 'Geometry')`
          a = −0.042 + 0.2204·t_w/t_f + 0.1355·r/t_f − 0.0865·r·t_w/t_f² − 0.0725·t_w²/t_f²`,
        step('Circle inscribed in the junction', 'mm', 'Geometry')`
          D = ((t_f + r)² + (r + t_w/4)·t_w)/(2·r + t_f)`,
        step('Torsion constant', 'cm⁴', 'Geometry')`
          I_t = (2·b·t_f³/3 + h_w·t_w³/3 + 2·a·D⁴ − 0.42·t_f⁴)/10⁴`,
        step('Shear modulus', 'MPa', ec3('3.2.6(1)'))`
          G = 81000`,
        step('Height of the load above the shear centre', 'mm', 'NCCI SN003')`
          z_g = h/2    if loadLevel is top
          z_g = 0      if loadLevel is centre
          z_g = −h/2   if loadLevel is bottom`,
        step('Euler load, minor axis', 'N', 'NCCI SN003')`
          P = π²·E·I_z·10⁴/(L·10³)²`,
        result('mCr', 'Elastic critical moment', 'kNm', 'NCCI SN003')`
          M_cr = 1.127·P·(√(10²·I_w/I_z + G·I_t·10⁴/P + (0.454·z_g)²) − 0.454·z_g)/10⁶
            ; C₁ = 1.127 and C₂ = 0.454, for uniform load`,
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
        step('Moment distribution factor', '', ec3('6.3.2.3(2), Table 6.6'))`
          f = min(1, 1 − 0.5·(1 − 0.94)·(1 − 2·(λ_LT − 0.8)²))   if ltbMethod is rolled`,
        result('chiLT', 'Reduction factor', '', ec3('(6.56) to (6.58)'))`
          χ_LT = min(1, 1/(Φ_LT + √(Φ_LT² − λ_LT²)))                   if ltbMethod is general
          χ_LT = min(1, 1/λ_LT², 1/(Φ_LT + √(Φ_LT² − 0.75·λ_LT²))/f)   if ltbMethod is rolled`,
      ]),
      result('mbRd', 'Buckling resistance', 'kNm', ec3('(6.55)'))`
        M_b,Rd = M_c,Rd                  if restraint is full
        M_b,Rd = χ_LT·W_y·f_y/γ_M1/10³   if restraint is ends
          ; Quoin’s choice: the waiver for small moments in 6.3.2.2(4) is not applied`,
    ],
    Deflection: [
      result('deflectionQ', 'Deflection under variable load', 'mm', ec3('7.2.1'))`
        δ_Q = 5·q_k·(L·10³)⁴/(384·E·I_y·10⁴)`,
      result('deflectionTotal', 'Deflection under total load', 'mm', ec3('7.2.1'))`
        δ_tot = 5·(g_k + g_sw + q_k)·(L·10³)⁴/(384·E·I_y·10⁴)`,
    ],
  },

  checks: [
    check('bending', 'Bending', ec3('(6.12)'))`M_Ed/M_c,Rd`,
    check('shear', 'Shear', ec3('(6.17)'))`V_Ed/V_pl,Rd`,
    detailingCheck('webSlenderness', 'Web slenderness', ec3('(6.22)'))`
      (h_w/t_w)/(72·ε/η)   ; Above 1, the web needs a shear buckling check to EN 1993-1-5`,
    check('ltb', 'Lateral-torsional buckling', ec3('(6.54)'))`M_Ed/M_b,Rd`,
    serviceCheck('variableDeflection', 'Variable-load deflection', ec3('7.2.1'))`δ_Q/(L·10³/n_Q)`,
    serviceCheck('totalDeflection', 'Total deflection', ec3('7.2.1'))`δ_tot/(L·10³/n_tot)`,
  ],
});
