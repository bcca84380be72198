import { RECOMMENDED_VALUES } from '../clauses/actions';
import * as steel from '../clauses/steel';
import { quantity } from '../declareInputs';
import { check, clausesOf, onlyIf, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { bucklingLengths } from '../drawing/columns';
import { steelSection } from '../drawing/sections';

const { ec3 } = steel;
const plates = clausesOf('EN 1993-1-5');

const BUCKLING_LENGTH = {
  range: [0.5, 30],
  step: 0.05,
  help: 'The length between restraints, times its effective length factor.',
} as const;

/** Table 6.2 gives a tall section with thin flanges the `better` of two imperfection factors. */
function flexuralBuckling(key: 'Y' | 'Z', axis: string, better: number, worse: number) {
  const i = key.toLowerCase();
  return [
    result(`nCr${key}`, `Elastic critical force, ${axis}`, 'kN', ec3('6.3.1.2(1)'))`
      N_cr,${i} = π²·E·I_${i}·10⁴/(L_cr,${i}·10³)²/10³`,
    result(`lambda${key}`, `Relative slenderness, ${axis}`, '', ec3('(6.50), (6.51)'))`
      λ_${i} = √(A_eff·f_y/(N_cr,${i}·10³))`,
    result(`alpha${key}`, `Imperfection factor, ${axis}`, '', ec3('Tables 6.1, 6.2'))`
      α_${i} = ${better}   if h/b > 1.2 and t_f ≤ 40
      α_${i} = ${worse}    if h/b ≤ 1.2
      α_${i} = ${worse}    if t_f > 40`,
    step(`Buckling curve value, ${axis}`, '', ec3('6.3.1.2(1)'))`
      Φ_${i} = 0.5·(1 + α_${i}·(λ_${i} − 0.2) + λ_${i}²)`,
    result(`chi${key}`, `Reduction factor, ${axis}`, '', ec3('(6.49)'))`
      χ_${i} = min(1, 1/(Φ_${i} + √(Φ_${i}² − λ_${i}²)))
        ; Quoin’s choice: the waiver for small forces in 6.3.1.2(4) is not applied`,
    result(`nbRd${key}`, `Buckling resistance, ${axis}`, 'kN', ec3('(6.47), (6.48)'))`
      N_b,Rd,${i} = χ_${i}·A_eff·f_y/γ_M1/10³`,
  ];
}

export const steelColumn = defineType({
  type: 'steel-column',
  version: 1,
  name: 'Steel column',
  discipline: 'Steel',
  summary: 'Compression and flexural buckling of a rolled section about both axes.',
  standard: steel.EN_1993,
  assumptions: [
    'Rolled I or H section in pure axial compression.',
    'The force is already factored, and includes self-weight.',
    'The engineer supplies the buckling lengths.',
    'A class 4 web is allowed for by its effective area, to EN 1993-1-5 §4.4.',
    RECOMMENDED_VALUES,
  ],
  notChecked: [
    'Any moment, including that from eccentric beam reactions',
    'Torsional buckling, which can govern where the restraints that shorten the minor-axis length do not also prevent twist',
  ],

  inputs: {
    Column: { section: steel.section('HEB200'), grade: steel.grade },
    'Load and lengths': {
      nEd: {
        load: 'design',
        ...quantity('Design axial force', 'N_Ed', 1000, 'kN', {
          range: [1, 50000],
          step: 1,
          help: 'Already factored, and including self-weight.',
        }),
      },
      lcrY: quantity('Buckling length, major axis', 'L_cr,y', 4, 'm', BUCKLING_LENGTH),
      lcrZ: quantity('Buckling length, minor axis', 'L_cr,z', 4, 'm', BUCKLING_LENGTH),
    },
    'National choices': steel.steelFactors,
  },
  design: ['section', 'grade'],
  figures: (sheet) => [bucklingLengths(sheet), steelSection(sheet)],
  member: (sheet) => sheet.text('{section}, {L_cr,y} m buckling length'),
  refuse: [
    {
      when: 'Class_f > 3',
      fields: ['section', 'grade'],
      message: 'This section has a class 4 flange in this grade. Choose one of class 1 to 3.',
    },
  ],

  properties: 'Section',
  steps: {
    Section: [
      ...steel.sectionDimensions,
      steel.majorInertia,
      steel.minorInertia,
      { key: 'area', ...steel.area },
    ],
    'Material and class': [...steel.steelMaterial, ...steel.classification([33, 38, 42])],
    'Section resistance': [
      ...onlyIf('Class > 3', [
        step('Plate slenderness of the web', '', plates('4.4(2)'))`
          λ_p = (c/t_w)/(56.8·ε)`,
        step('Effective share of the web', '', plates('(4.2)'))`
          ρ = min(1, (λ_p − 0.22)/λ_p²)`,
      ]),
      result('aEff', 'Effective area', 'mm²', plates('4.4'))`
        A_eff = A                   if Class ≤ 3
        A_eff = A − (1 − ρ)·c·t_w   if Class > 3`,
      result('ncRd', 'Compression resistance', 'kN', ec3('(6.10), (6.11)'))`
        N_c,Rd = A_eff·f_y/γ_M0/10³`,
    ],
    'Buckling about the major axis': flexuralBuckling('Y', 'major axis', 0.21, 0.34),
    'Buckling about the minor axis': flexuralBuckling('Z', 'minor axis', 0.34, 0.49),
  },

  checks: [
    check('compression', 'Compression', ec3('(6.9)'))`N_Ed/N_c,Rd`,
    check('bucklingY', 'Buckling, major axis', ec3('(6.46)'))`N_Ed/N_b,Rd,y`,
    check('bucklingZ', 'Buckling, minor axis', ec3('(6.46)'))`N_Ed/N_b,Rd,z`,
  ],
});
