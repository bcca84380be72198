import type { CalculationType } from '@quoin/contract/calcTypes';
import type { CalcType } from './defineType';
import { RefusedInputs } from './evaluate';
import { cableVoltageDrop } from './types/cableVoltageDrop';
import { concreteEarlyStrength } from './types/concreteEarlyStrength';
import { gravityDrain } from './types/gravityDrain';
import { padFooting } from './types/padFooting';
import { pipePressureLoss } from './types/pipePressureLoss';
import { rcBeam } from './types/rcBeam';
import { rcPunching } from './types/rcPunching';
import { rebarLap } from './types/rebarLap';
import { retainingWall } from './types/retainingWall';
import { steelBeam } from './types/steelBeam';
import { steelColumn } from './types/steelColumn';
import { timberJoist } from './types/timberJoist';

/** In the order in which the phone offers them. */
export const CALC_TYPES: readonly CalcType[] = [
  rcBeam,
  rcPunching,
  rebarLap,
  concreteEarlyStrength,
  steelBeam,
  steelColumn,
  padFooting,
  retainingWall,
  timberJoist,
  pipePressureLoss,
  gravityDrain,
  cableVoltageDrop,
];

export function calcType(key: string): CalcType {
  const found = CALC_TYPES.find(({ type }) => type === key);
  if (found) return found;
  const keys = CALC_TYPES.map(({ type }) => type).join(', ');
  throw new RefusedInputs({ type: `The type must be one of ${keys}.` });
}

export function describeType({
  type,
  discipline,
  summary,
  scope,
  inputs,
}: CalcType): CalculationType {
  return { type, ...scope, discipline, summary, inputs };
}
