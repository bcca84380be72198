import { choice, named, national, quantity, YES_OR_NO } from '../declareInputs';
import { clausesOf, result, step, tabulated } from '../declareSteps';

export const EN_1996 = 'EN 1996-1-1:2005+A1:2012';
export const ec6 = clausesOf('EN 1996-1-1');

const MORTARS = { M2: { f_m: 2 }, M4: { f_m: 4 }, M6: { f_m: 6 }, M12: { f_m: 12 } };

export const UNREINFORCED =
  'Unreinforced masonry in general-purpose mortar. Blocks are not laid flat.';

export const materialInputs = {
  unit: choice('Masonry unit', 'concrete', {
    clay: 'Clay',
    silicate: 'Calcium silicate',
    concrete: 'Aggregate concrete',
    aircrete: 'Aircrete',
  }),
  group: choice(
    'Unit group',
    '1',
    named(['1', '2']),
    'Group 1 is solid, or has at most 25% holes.',
  ),
  fb: quantity('Normalised unit strength', 'f_b', 5, 'MPa', {
    range: [2, 75],
    step: 0.5,
    help: 'The declared strength times a shape factor: about 1.38 for a 100 mm block, 1.3 for a 140 mm block and 0.85 for a brick.',
  }),
  mortar: choice('Mortar', 'M4', named(Object.keys(MORTARS))),
  longJoint: choice(
    'Mortar joint within the thickness',
    'no',
    YES_OR_NO,
    'Yes for a wall that is more than one unit thick.',
  ),
};

export const sizeInputs = {
  thickness: quantity('Thickness of the loaded leaf', 't', 100, 'mm', {
    range: [90, 600],
    sizes: [90, 100, 140, 150, 190, 200, 215, 300, 330, 440, 550],
  }),
  length: quantity('Length of wall or pier', 'l', 3000, 'mm', {
    range: [200, 20000],
    step: 25,
    help: 'Between its ends or openings.',
  }),
};

export const nationalInputs = {
  kRule: national(
    choice('Strength constant K from', 'UK', { UK: 'UK annex', EN: 'Table 3.3' }),
    'EN',
    'UK',
  ),
  gammaM: quantity('Partial factor for masonry', 'γ_M', 3, '', {
    range: [1.5, 3.5],
    step: 0.1,
    help: '3 for category II units and normal site control.',
  }),
};

export const noHollowAircrete = {
  when: 'unit is aircrete and group is 2',
  fields: ['unit', 'group'],
  message: 'Aircrete units are always in group 1.',
};

/** From the units and mortar to the design strength f_d, for a leaf of t by l. */
export const strengthSteps = [
  step('Strength constant', '', ec6('3.6.1.2'))`
    K = 0.5    if kRule is UK and unit is clay or silicate and group is 1
    K = 0.4    if kRule is UK and unit is clay or silicate and group is 2
    K = 0.75   if kRule is UK and unit is concrete or aircrete and group is 1
    K = 0.7    if kRule is UK and unit is concrete and group is 2
    K = 0.55   if kRule is EN and group is 1
    K = 0.45   if kRule is EN and group is 2`,
  step('Mortar strength', 'MPa', ec6('3.2.2'))`
    ${tabulated('f_m', 'mortar', MORTARS)}`,
  result('fk', 'Characteristic strength', 'MPa', ec6('(3.2)'))`
    f_k = K·f_b^0.7·min(f_m, 2·f_b)^0.3       if longJoint is no
    f_k = 0.8·K·f_b^0.7·min(f_m, 2·f_b)^0.3   if longJoint is yes`,
  result('kA', 'Small-area factor', '', ec6('(6.3)'))`
    k_A = min(1, 0.7 + 3·t·l/10⁶)`,
  result('fd', 'Design strength', 'MPa', ec6('2.4.1'))`
    f_d = k_A·f_k/γ_M`,
];
