import type { CalculationType, InputValues } from '@quoin/contract/calcTypes';
import type { CalcType } from './defineType';
import { RefusedInputs } from './evaluate';
import { Sheet } from './sheet';
import { cableVoltageDrop } from './types/cableVoltageDrop';
import { concreteEarlyStrength } from './types/concreteEarlyStrength';
import { gravityDrain } from './types/gravityDrain';
import { loadTakedown } from './types/loadTakedown';
import { masonryBearing } from './types/masonryBearing';
import { masonryWall } from './types/masonryWall';
import { padFooting } from './types/padFooting';
import { pipePressureLoss } from './types/pipePressureLoss';
import { rcBeam } from './types/rcBeam';
import { rcColumn } from './types/rcColumn';
import { rcPunching } from './types/rcPunching';
import { rcSlab } from './types/rcSlab';
import { rebarLap } from './types/rebarLap';
import { retainingWall } from './types/retainingWall';
import { steelBeam } from './types/steelBeam';
import { steelColumn } from './types/steelColumn';
import { stripFooting } from './types/stripFooting';
import { timberBeam } from './types/timberBeam';
import { timberJoist } from './types/timberJoist';
import { timberPost } from './types/timberPost';

/** In the order in which the phone offers them. */
export const CALC_TYPES: readonly CalcType[] = [
  loadTakedown,
  rcBeam,
  rcSlab,
  rcColumn,
  rcPunching,
  rebarLap,
  concreteEarlyStrength,
  steelBeam,
  steelColumn,
  masonryBearing,
  masonryWall,
  stripFooting,
  padFooting,
  retainingWall,
  timberJoist,
  timberBeam,
  timberPost,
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
  version,
  discipline,
  summary,
  scope,
  inputs,
}: CalcType): CalculationType {
  const takesUplift = inputs
    .flatMap((input) => input.table?.columns ?? input)
    .some(({ load, min = 0 }) => load && min < 0);
  return { type, version, ...scope, discipline, summary, takesUplift, inputs };
}

/** Names a calculation's member for a list: `IPE360, 6 m span`. No step is worked. */
export function memberOf(type: CalcType, inputs: InputValues) {
  return type.member(new Sheet(type, inputs));
}
