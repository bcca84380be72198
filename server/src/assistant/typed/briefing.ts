import { clipped } from '@quoin/contract/clipped';
import type { Section } from './fitting';

const MOST_QUOTED_CHARACTERS = 160;

export interface NamedCalculation {
  id: string;
  title: string;
  /** In a project, such as `C12`. An id would cost twenty tokens, and small models miscopy them. */
  ref?: string;
}

/** All that the model is told of a chat's subject. */
export interface Briefing {
  topic: string;
  sections: Section[];
  /** The only ones that a proposal may be for. */
  calculations: NamedCalculation[];
}

/** Sets off what a person wrote. */
export function quoted(text: string) {
  return JSON.stringify(clipped(text, MOST_QUOTED_CHARACTERS));
}
