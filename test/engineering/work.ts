import { calculationSheet } from '@quoin/contract/calcTrace';
import { calculate } from '@quoin/engine/calculate';
import { resolveInputs } from '@quoin/engine/evaluate';
import { calcType } from '@quoin/engine/library';

export function work(key, sent) {
  const type = calcType(key);
  const revision = calculate(type, resolveInputs(type, sent));
  const by = (list, name, field) =>
    Object.fromEntries(list.map((each) => [each[name], each[field]]));
  const steps = calculationSheet(revision).flatMap((section) => section.steps);
  return {
    results: by(revision.results, 'key', 'value'),
    utilisations: by(revision.checks, 'key', 'utilisation'),
    shown: by(steps, 'symbol', 'display'),
    trace: JSON.stringify(revision.trace),
  };
}
