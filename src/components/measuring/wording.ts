import { ratioOf, type MeasurementKind } from '@quoin/contract/measurements';
import { formatDecimal } from '@/lib/numbers';
import type { ShownMeasurement } from '@/measuring/takeOff';
import { KIND_NAMES } from '@/measuring/writes';
import type { IconName } from '../Icon';

const UNIT_SIGNS = { length: 'm', area: 'm²', count: 'nr' };

export const KIND_ICONS: Record<MeasurementKind, IconName> = {
  length: 'analytics-outline',
  area: 'crop-outline',
  count: 'keypad-outline',
};

export const figureOf = ({ kind, quantity }: Pick<ShownMeasurement, 'kind' | 'quantity'>) =>
  quantity === null ? undefined : `${formatDecimal(quantity)}\u00a0${UNIT_SIGNS[kind]}`;

export const nameOf = ({ kind, label }: Pick<ShownMeasurement, 'kind' | 'label'>) =>
  label || KIND_NAMES[kind];

/** "1:50". It means something only on a PDF, whose pages have a size. */
export const ratioText = (metresPerPoint: number) =>
  `1:${formatDecimal(Number(ratioOf(metresPerPoint).toPrecision(4)))}`;
