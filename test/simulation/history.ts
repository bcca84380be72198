import fc from 'fast-check';
import { FATES } from '../core/support/fates';

const step = (weight: number, type: string, values = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    user: fc.nat(1),
    /** The digits from which the step makes its choices. */
    luck: fc.nat(),
    ...values,
  }),
});

const steps = fc.oneof(
  step(16, 'write'),
  step(6, 'rival'),
  step(5, 'look'),
  step(2, 'network', { fates: fc.constantFrom(['clear'], ['dropped'], ['replyLost']) }),
  step(3, 'network', { fates: fc.array(fc.constantFrom(...FATES), { minLength: 1 }) }),
  step(3, 'wait', { ms: fc.constantFrom(5000, 45_000, 800_000) }),
  step(1, 'restart'),
  step(4, 'killSoon'),
  step(1, 'killBetweenPages'),
  step(2, 'mend'),
  step(2, 'fillStore', { room: fc.constantFrom(-20_000, 0, 3000, Infinity) }),
  step(1, 'loseCursor'),
  step(1, 'removeProject'),
);

export const histories = fc.record({
  pageBytes: fc.constantFrom(4000, 15_000, 1_000_000),
  steps: fc.array(steps, { maxLength: 80, size: 'max' }),
});
