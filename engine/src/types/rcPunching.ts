import * as concrete from '../clauses/concrete';
import { national, quantity } from '../declareInputs';
import { check, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { punchingPlan } from '../drawing/concreteDetails';

const { ec2 } = concrete;

const SIDE = { range: [150, 2000], step: 25 } as const;
const DEPTH = { range: [80, 1500], step: 5, help: 'From the soffit to the bars’ centre.' } as const;
const TOP_STEEL = {
  range: [100, 20000],
  step: 50,
  help: 'Averaged over the column width plus 3d each side.',
} as const;

export const rcPunching = defineType({
  type: 'rc-punching',
  version: 1,
  name: 'Punching shear',
  discipline: 'Concrete',
  summary: 'A flat slab without shear reinforcement, at an interior column.',
  standard: concrete.EN_1992,
  assumptions: [
    'Interior rectangular column under a solid flat slab with no shear reinforcement.',
    'No column head, drop, prestress or in-plane force.',
    'No opening within 6d, and no free edge nearby.',
    'The shear is already factored. Load inside the perimeter is not deducted.',
    'β = 1.15 holds only for a braced structure whose adjacent spans differ by no more than 25%.',
    'Recommended values. Several national annexes change more than these inputs can express.',
  ],
  notChecked: [
    'Edge and corner columns',
    'Foundations',
    'Design of shear reinforcement',
    'Bending and deflection of the slab',
  ],

  inputs: {
    Load: {
      vEd: {
        load: 'design',
        ...quantity('Design shear from slab to column', 'V_Ed', 500, 'kN', {
          range: [1, 20000],
          step: 1,
          help: 'Already factored.',
        }),
      },
      beta: quantity('Eccentricity factor', 'β', 1.15, '', {
        range: [1, 2],
        step: 0.01,
        help: '1.15 for a braced frame whose adjacent spans are within 25%.',
      }),
    },
    Column: {
      c1: quantity('First column side', 'c_1', 400, 'mm', SIDE),
      c2: quantity('Second column side', 'c_2', 400, 'mm', SIDE),
    },
    Slab: {
      dy: quantity('Effective depth, y bars', 'd_y', 217, 'mm', DEPTH),
      dz: quantity('Effective depth, z bars', 'd_z', 201, 'mm', DEPTH),
      asy: quantity('Top steel in y', 'A_sy', 1800, 'mm²/m', TOP_STEEL),
      asz: quantity('Top steel in z', 'A_sz', 1800, 'mm²/m', TOP_STEEL),
    },
    'Concrete and factors': {
      fck: concrete.fck,
      alphaCc: concrete.alphaCc,
      vRdMaxFactor: national(
        quantity('Face limit factor', 'k_max', 0.4, '', {
          range: [0.4, 0.5],
          step: 0.01,
          help: '0.4 as amended; 0.5 in the 2004 text and the UK.',
        }),
        0.4,
        0.5,
      ),
    },
  },
  design: ['asy', 'asz', 'fck', 'c1', 'c2', 'dy', 'dz'],
  pairs: [
    ['asy', 'asz'],
    ['dy', 'dz'],
  ],
  figures: (sheet) => [punchingPlan(sheet)],
  member: (sheet) => sheet.text('Slab at a {c_1} × {c_2} column'),

  steps: {
    Perimeters: [
      result('d', 'Mean effective depth', 'mm', ec2('(6.32)'))`
        d = (d_y + d_z)/2`,
      result('u0', 'Column perimeter', 'mm', ec2('6.4.5(3)'))`
        u_0 = 2·(c_1 + c_2)`,
      result('u1', 'Basic control perimeter', 'mm', ec2('6.4.2'))`
        u_1 = u_0 + 4·π·d   ; At 2d from the column, with rounded corners`,
    ],
    Resistance: [
      { key: 'k', ...concrete.sizeFactor },
      step('Steel ratio in y', '', ec2('6.4.4(1)'))`
        ρ_y = A_sy/(1000·d_y)`,
      step('Steel ratio in z', '', ec2('6.4.4(1)'))`
        ρ_z = A_sz/(1000·d_z)`,
      result('rhoL', 'Mean steel ratio', '', ec2('6.4.4(1)'))`
        ρ_l = min(0.02, √(ρ_y·ρ_z))`,
      { key: 'vMin', ...concrete.leastShearStrength },
      result('vRdC', 'Punching resistance', 'MPa', ec2('(6.47)'))`
        v_Rd,c = ${concrete.CONCRETE_SHEAR_STRENGTH}`,
      concrete.designCompressiveStrength,
      concrete.crackedStrengthFactor,
      result('vRdMax', 'Limit at the column face', 'MPa', ec2('6.4.5(3)'))`
        v_Rd,max = k_max·ν·f_cd`,
    ],
    'Shear stress': [
      result('vEd0', 'Stress at the column face', 'MPa', ec2('(6.53)'))`
        v_Ed,0 = β·V_Ed·10³/(u_0·d)`,
      result('vEd1', 'Stress at the control perimeter', 'MPa', ec2('(6.38)'))`
        v_Ed,1 = β·V_Ed·10³/(u_1·d)`,
    ],
  },

  checks: [
    check('columnFace', 'Shear at the column face', ec2('6.4.3(2)(a)'))`v_Ed,0/v_Rd,max`,
    check('punching', 'Punching', ec2('6.4.3(2)(b)'))`v_Ed,1/v_Rd,c`,
  ],
});
