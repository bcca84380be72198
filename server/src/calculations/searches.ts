import { sectionChoices } from '@quoin/engine/sectionChoices';
import { passingChanges, solve } from '@quoin/engine/solve';
import { withInputs, type Start } from './engine';

// Each works a calculation many times over, and so runs as one of the tasks.

interface Search {
  start: Start;
  inputs: Record<string, unknown>;
}

export function findValue({ start, inputs: sent, vary }: Search & { vary: string }) {
  return withInputs(start, sent, (type, inputs) => solve(type, inputs, vary));
}

export const findSections = ({ start, inputs }: Search) =>
  withInputs(start, inputs, sectionChoices);

export const findRemedies = (start: Start) => withInputs(start, {}, passingChanges);
