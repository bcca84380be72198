import * as concrete from '../clauses/concrete';
import { choice, quantity } from '../declareInputs';
import { check, detailingCheck, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { strengthGraph } from '../drawing/graphs';

const { ec2 } = concrete;

export const concreteEarlyStrength = defineType({
  type: 'concrete-early-strength',
  version: 1,
  name: 'Early concrete strength',
  discipline: 'Concrete',
  summary: 'Strength at a given age and temperature, and the earliest age to strike.',
  standard: concrete.EN_1992,
  assumptions: [
    'This is a planning estimate and does not replace site tests.',
    'Moist-cured concrete at a constant mean temperature.',
    'The temperature-adjusted age of (B.10) replaces the age throughout. The standard gives it for creep and heat curing.',
    'The strength needed to strike comes from the temporary works designer.',
  ],
  notChecked: [
    'Frost',
    'Heat curing',
    'Mixes rich in slag or fly ash, which can be slower than predicted',
  ],

  inputs: {
    Mix: {
      fck: { ...concrete.fck, label: '28-day cylinder strength' },
      cementClass: choice(
        'Cement class',
        'N',
        { S: 'S, slow', N: 'N, normal', R: 'R, rapid' },
        'Not the letter on the bag: 32.5 N is S; 32.5 R and 42.5 N are N; 42.5 R and all 52.5 are R.',
      ),
    },
    Curing: {
      age: quantity('Age since casting', 't', 7, 'days', { range: [1, 90], step: 0.5 }),
      meanTemp: quantity('Mean concrete temperature', 'T', 15, '°C', {
        range: [0, 40],
        step: 0.5,
        help: 'Of the concrete, not the air.',
      }),
    },
    Striking: {
      requiredStrength: quantity('Strength needed to strike', 'f_req', 15, 'MPa', {
        range: [2, 90],
        step: 0.5,
        help: 'A characteristic cylinder strength. Cube strengths are about 25% higher.',
      }),
    },
  },
  design: ['age', 'fck', 'cementClass'],
  figures: (sheet) => [strengthGraph(sheet)],
  member: (sheet) => sheet.text('C{f_ck} at {t} days and {T} °C'),
  refuse: [
    {
      when: 'f_req > f_ck',
      fields: ['requiredStrength', 'fck'],
      message: 'Strength needed to strike must be at most the 28-day cylinder strength.',
    },
  ],

  steps: {
    Maturity: [
      step('Temperature factor', '', ec2('(B.10)'))`
        m = exp(13.65 − 4000/(273 + T))`,
      result('adjustedAge', 'Temperature-adjusted age', 'days', ec2('(B.10)'))`
        t_T = m·t   ; Quoin’s choice: it replaces the age throughout`,
      step('Cement coefficient', '', ec2('3.1.2(6)'))`
        s = 0.38   if cementClass is S
        s = 0.25   if cementClass is N
        s = 0.2    if cementClass is R`,
      result('betaCc', 'Strength development factor', '', ec2('(3.2)'))`
        β_cc = exp(s·(1 − √(28/t_T)))`,
    ],
    'Properties at this age': [
      concrete.meanStrength,
      result('fcmT', 'Mean strength at this age', 'MPa', ec2('(3.1)'))`
        f_cm,t = β_cc·f_cm`,
      result('fckT', 'Characteristic strength at this age', 'MPa', ec2('3.1.2(5)'))`
        f_ck,t = min(max(f_cm,t − 8, 0), f_ck)`,
      concrete.meanTensileStrength(),
      result('fctmT', 'Tensile strength at this age', 'MPa', ec2('(3.4)'))`
        f_ctm,t = β_cc·f_ctm         if t_T < 28
        f_ctm,t = β_cc^(2/3)·f_ctm   if t_T ≥ 28`,
      result('ecmT', 'Modulus at this age', 'GPa', ec2('(3.5), Table 3.1'))`
        E_cm,t = β_cc^0.3·22·(f_cm/10)^0.3`,
    ],
    Striking: [
      step('Adjusted age at the strength needed', 'days', ec2('(3.2), inverted'))`
        t_req = 28/(1 − ln((f_req + 8)/f_cm)/s)²`,
      result('earliestAge', 'Earliest age to strike', 'days', ec2('(3.2)'), {
        roundUp: 1,
        isAnswer: true,
      })`
        t_min = max(3, 3/m, t_req/m)   ; Both checks pass from this age, which is rounded up`,
    ],
  },

  checks: [
    check('strength', 'Strength to strike', ec2('3.1.2(5)'))`f_req/max(f_ck,t, 0.1)`,
    detailingCheck('minAge', 'Minimum age', ec2('3.1.2(5)'))`
      3/min(t, t_T)   ; Quoin’s choice: under 3 days it is too young to estimate, so test it`,
  ],
});
