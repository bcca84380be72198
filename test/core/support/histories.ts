import fc from 'fast-check';
import { FATES } from './fates';
import { CALCULATIONS, FIRST_VALUES } from './modelServer';

const calculation = fc.constantFrom(CALCULATIONS[0], ...CALCULATIONS);
const input = fc.constantFrom(...Object.keys(FIRST_VALUES));
const step = (weight: number, type: string, values = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...values }),
});

const always = [
  step(10, 'edit', { calculation, input }),
  step(2, 'openForm', { calculation }),
  step(2, 'network', { fates: fc.constantFrom(['clear'], ['dropped'], ['portal'], ['busy']) }),
  step(3, 'network', { fates: fc.array(fc.constantFrom(...FATES), { minLength: 1 }) }),
  step(5, 'wait', { ms: fc.constantFrom(500, 5000, 30_000, 150_000, 800_000) }),
  step(1, 'foreground'),
  step(2, 'restart'),
  step(3, 'killSoon', { steps: fc.integer({ min: 1, max: 16 }) }),
  step(2, 'mend', { byForm: fc.boolean() }),
  step(1, 'expireToken'),
  step(1, 'endSession'),
];

/** Each of these gives a fair reason for a conflict, so many histories go without them. */
const sometimes = [
  step(3, 'rival', { calculation, input }),
  step(1, 'discard', { index: fc.nat(3) }),
  step(1, 'fillStore', { room: fc.constantFrom(-1e6, 0, 1500, Infinity) }),
];

export const histories = fc
  .subarray(sometimes)
  .chain((more) => fc.array(fc.oneof(...always, ...more), { maxLength: 60, size: 'max' }));
