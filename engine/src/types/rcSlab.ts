import { handedDown, LOAD_COMBINATION, loads, simpleSpanActions } from '../clauses/actions';
import * as concrete from '../clauses/concrete';
import * as flexure from '../clauses/concreteFlexure';
import { quantity } from '../declareInputs';
import { cappedAt99, check, detailingCheck, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { simpleSpanFigure } from '../drawing/beams';
import { slabSection } from '../drawing/sections';

const { ec2, BAR_SIZES } = concrete;

const BAR = { range: [6, 25], sizes: BAR_SIZES } as const;
const CENTRES = { range: [50, 500], step: 25 } as const;

export const rcSlab = defineType({
  type: 'rc-slab',
  version: 1,
  name: 'Reinforced concrete slab',
  discipline: 'Concrete',
  summary: 'Bending, shear, detailing and span/depth of a simply supported one-way slab.',
  standard: concrete.EN_1992,
  assumptions: [
    'A strip one metre wide, of a simply supported one-way solid slab under uniform load.',
    LOAD_COMBINATION,
    'One layer of main bars, outermost, with no compression steel and no links.',
    'Rectangular stress block. Partial factors are 1.5 for concrete and 1.15 for steel.',
  ],
  notChecked: [
    'Point and line loads',
    'Openings',
    'Top steel for partial fixity',
    'Anchorage',
    'Crack width',
    'Fire',
    'Cover for durability',
  ],

  inputs: {
    'Span and loads': {
      span: quantity('Effective span', 'L', 4, 'm', { range: [1, 10], step: 0.05 }),
      ...loads('kN/m²', 50, 1.5, 1.5),
    },
    Slab: {
      h: quantity('Overall depth', 'h', 175, 'mm', { range: [100, 500], step: 25 }),
      cover: quantity('Cover to main bars', 'c', 25, 'mm', { range: [15, 75], step: 5 }),
    },
    Bars: {
      barDia: quantity('Main bar diameter', 'φ', 10, 'mm', BAR),
      spacing: quantity('Main bar centres', 's', 200, 'mm', CENTRES),
      distDia: quantity('Distribution bar diameter', 'φ_d', 10, 'mm', BAR),
      distSpacing: quantity('Distribution bar centres', 's_d', 300, 'mm', CENTRES),
    },
    Materials: concrete.ordinaryMaterials,
    Deflection: { brittlePartitions: flexure.brittlePartitions },
  },
  design: ['spacing', 'barDia', 'h', 'distSpacing', 'distDia', 'fck'],
  pairs: [
    ['h', 'spacing'],
    ['spacing', 'distSpacing'],
    ['barDia', 'distSpacing'],
  ],
  figures: (sheet) => [slabSection(sheet), simpleSpanFigure(sheet)],
  member: (sheet) => sheet.text('{h} mm slab, {φ} mm bars at {s}, {L} m span'),
  refuse: [
    {
      when: 'L < 5·h/10³',
      fields: ['span', 'h'],
      message: 'Effective span must be at least 5 times the overall depth.',
    },
    {
      when: 'd ≤ h/2',
      fields: ['h', 'cover', 'barDia'],
      message: 'Cover and half a main bar must together take less than half the overall depth.',
    },
  ],

  steps: {
    Section: [
      step('Width of the strip', 'mm', 'Geometry')`
        b = 1000`,
      result('d', 'Effective depth', 'mm', 'Geometry')`
        d = h − c − φ/2`,
      result('asProv', 'Main steel provided', 'mm²/m', 'Geometry')`
        A_s = b·π·φ²/(4·s)`,
      result('asDist', 'Distribution steel provided', 'mm²/m', 'Geometry')`
        A_sd = b·π·φ_d²/(4·s_d)`,
    ],
    'Actions on the strip': [
      step('Self-weight', 'kN/m²', 'Concrete at 25 kN/m³')`
        g_sw = 25·h/10³`,
      ...simpleSpanActions,
      ...handedDown('on each support', 'kN/m', '(g_k + g_sw)·L/2', 'q_k·L/2'),
    ],
    Materials: flexure.materialSteps,
    Bending: flexure.bendingSteps,
    Shear: flexure.concreteShearSteps,
    Deflection: flexure.spanDepthSteps,
  },

  checks: cappedAt99([
    flexure.bendingCheck,
    check('shear', 'Shear', ec2('6.2.2'))`V_Ed/V_Rd,c`,
    flexure.spanDepthCheck,
    flexure.ductilityCheck,
    ...flexure.steelLimitChecks,
    detailingCheck('distSteel', 'Distribution steel', ec2('9.3.1.1(2)'))`0.2·A_s/A_sd`,
    detailingCheck('mainSpacing', 'Main bar spacing', ec2('9.3.1.1(3)'))`s/min(2·h, 250)`,
    detailingCheck('distSpacing', 'Distribution bar spacing', ec2('9.3.1.1(3)'))`s_d/min(3·h, 400)`,
  ]),
});
