import type { InputValue } from '@quoin/contract/calcTypes';
import { choice, type InputDeclaration, named, national, quantity } from '../declareInputs';
import { clausesOf, result, step, tabulated } from '../declareSteps';
import { compileExpression } from '../notation/expression';
import { STEEL_SECTIONS } from './steelSections';

export const EN_1993 = 'EN 1993-1-1:2005';
export const ec3 = clausesOf('EN 1993-1-1');

const AREA = '2·b·t_f + (h − 2·t_f)·t_w + (4 − π)·r²';
const DIMENSIONS = [
  ['h', 'Depth'],
  ['b', 'Flange width'],
  ['t_w', 'Web thickness'],
  ['t_f', 'Flange thickness'],
  ['r', 'Root radius'],
] as const;

const KG_PER_M_MM2 = 7850 / 1e6;

function sectionsByWeight() {
  const area = compileExpression(
    AREA,
    new Map(DIMENSIONS.map(([symbol], slot) => [symbol, { slot, unit: 'mm', given: true }])),
  );
  return Object.entries(STEEL_SECTIONS)
    .map(([name, row]) => ({
      name,
      area: area.evaluate(DIMENSIONS.map(([symbol]) => row[symbol])),
    }))
    .sort((a, b) => a.area - b.area)
    .map(({ name, area }) => ({ section: name, weight: Number((area * KG_PER_M_MM2).toFixed(1)) }));
}

/** With each one's weight in kg/m. */
export const SECTIONS_BY_WEIGHT = sectionsByWeight();
const LIGHTEST_FIRST = SECTIONS_BY_WEIGHT.map((each) => each.section);
const familyOf = (name: InputValue) => String(name).replace(/\d.*/, '');

export function section(value: string): InputDeclaration {
  return {
    label: 'Section',
    value,
    unit: '',
    options: Object.keys(STEEL_SECTIONS),
    help: 'IPE, HEA, HEB, UB or UC.',
    candidates: (given) => LIGHTEST_FIRST.filter((name) => familyOf(name) === familyOf(given)),
  };
}

export const grade = choice('Steel grade', 'S355', named(['S235', 'S275', 'S355']));

export const steelFactors = {
  fyRule: national(
    choice(
      'Yield strength from',
      'EN1993',
      { EN1993: 'Table 3.1', EN10025: 'EN 10025' },
      'The UK uses the product standard, EN 10025.',
    ),
    'EN1993',
    'EN10025',
  ),
  gammaM0: quantity('Partial factor for sections', 'γ_M0', 1, '', { range: [1, 1.2], step: 0.01 }),
  gammaM1: quantity('Partial factor for buckling', 'γ_M1', 1, '', { range: [1, 1.2], step: 0.01 }),
};

export const sectionDimensions = [
  ...DIMENSIONS.map(
    ([symbol, label]) => step(label, 'mm', 'Nominal dimensions')`
      ${tabulated(symbol, 'section', STEEL_SECTIONS)}`,
  ),
  step('Web depth between flanges', 'mm', 'Geometry')`
    h_w = h − 2·t_f`,
  step('Web depth between fillets', 'mm', ec3('Table 5.2'))`
    c = h_w − 2·r`,
];

export const area = step('Area', 'mm²', 'Geometry')`
  A = ${AREA}`;

export const majorInertia = step('Second moment of area, major axis', 'cm⁴', 'Geometry')`
  I_y = ((b·h³ − (b − t_w)·h_w³)/12 + 0.03·r⁴ + 0.2146·r²·(h_w − 0.4468·r)²)/10⁴`;

export const minorInertia = step('Second moment of area, minor axis', 'cm⁴', 'Geometry')`
  I_z = ((2·t_f·b³ + h_w·t_w³)/12 + 0.03·r⁴ + 0.2146·r²·(t_w + 0.4468·r)²)/10⁴`;

/** Each row holds up to its flange thickness in mm. */
const YIELD_STRENGTHS = [
  { rule: 'EN1993', upTo: 40, S235: 235, S275: 275, S355: 355 },
  { rule: 'EN1993', upTo: 80, S235: 215, S275: 255, S355: 335 },
  { rule: 'EN10025', upTo: 16, S235: 235, S275: 275, S355: 355 },
  { rule: 'EN10025', upTo: 40, S235: 225, S275: 265, S355: 345 },
  { rule: 'EN10025', upTo: 63, S235: 215, S275: 255, S355: 335 },
  { rule: 'EN10025', upTo: 80, S235: 215, S275: 245, S355: 325 },
];

const yieldCases = YIELD_STRENGTHS.flatMap(({ rule, upTo, ...byGrade }) =>
  Object.entries(byGrade).map(
    ([name, fy]) => `f_y = ${fy} if grade is ${name} and fyRule is ${rule} and t_f ≤ ${upTo}`,
  ),
);

export const steelMaterial = [
  result('fy', 'Yield strength', 'MPa', ec3('3.2.1'))`
    ${yieldCases.join('\n')}`,
  step('Modulus of elasticity', 'MPa', ec3('3.2.6(1)'))`
    E = 210000`,
  step('Strength factor', '', ec3('Table 5.2'))`
    ε = √(235/f_y)`,
];

type ClassLimits = [class1: number, class2: number, class3: number];

function classOfPart(label: string, symbol: string, ratio: string, [one, two, three]: ClassLimits) {
  return step(label, '', ec3('Table 5.2'))`
    ${symbol} = 1   if ${ratio} ≤ ${one}·ε
    ${symbol} = 2   if ${ratio} ≤ ${two}·ε
    ${symbol} = 3   if ${ratio} ≤ ${three}·ε
    ${symbol} = 4   if ${ratio} > ${three}·ε`;
}

/** The web's limits on c/t, in multiples of ε, depend on whether it is bent or compressed. */
export function classification(webLimits: ClassLimits) {
  return [
    step('Flange outstand', 'mm', ec3('Table 5.2'))`
      c_f = (b − t_w − 2·r)/2`,
    classOfPart('Flange class', 'Class_f', 'c_f/t_f', [9, 10, 14]),
    classOfPart('Web class', 'Class_w', 'c/t_w', webLimits),
    result('sectionClass', 'Section class', '', ec3('Table 5.2'))`
      Class = max(Class_f, Class_w)`,
  ];
}
