import { metresField, ratioField } from '@quoin/contract/measurements';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import Big from 'big.js';
import { z } from 'zod';
import { startReading } from '@/lib/reading';

const IN_METRES = { m: '1', mm: '0.001', ft: '0.3048' };
const INCH_IN_METRES = '0.0254';

const unsigned = z.string().regex(/^[^-]/, 'Leave out the minus sign.');

export interface KnownLength {
  length: string;
  unit: keyof typeof IN_METRES;
  /** Counts only beside feet. */
  inches: string;
}

/** In metres. */
export function readKnownLength({ length, unit, inches }: KnownLength, locale: NumberLocale) {
  const { number, optionalNumber, refuse, finish } = startReading(locale);
  const whole = number('length', unsigned, length);
  const rest = unit === 'ft' ? optionalNumber('inches', unsigned, inches) : undefined;
  const metres = Big(whole || 0)
    .times(IN_METRES[unit])
    .plus(Big(rest || 0).times(INCH_IN_METRES))
    .toNumber();
  refuse('length', metresField.safeParse(metres).error?.issues[0]?.message);
  return finish(metres);
}

/** Takes 50, or 1:50 as a drawing prints it. */
export function readRatio(typed: { ratio: string }, locale: NumberLocale) {
  const { number, refuse, finish } = startReading(locale);
  const ratio = Number(number('ratio', unsigned, typed.ratio.replace(/^\s*1\s*:/, '')));
  refuse('ratio', ratioField.safeParse(ratio).error?.issues[0]?.message);
  return finish(ratio);
}
