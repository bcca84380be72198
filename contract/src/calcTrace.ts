import type { CalcRevision, Derivation, WorkedStep } from './calculations';

/** An underscore, then letters and digits, with commas between them: `M_Ed`, `V_Rd,max`. */
export const SUBSCRIPT = /_([A-Za-zΑ-ω\d]+(?:,[A-Za-zΑ-ω\d]+)*)/;

export interface NotationRun {
  text: string;
  subscript: boolean;
}

/** Splits a symbol, formula or condition into the runs that are set on and below the line. */
export function splitSubscripts(notation: string): NotationRun[] {
  return notation
    .split(SUBSCRIPT)
    .map((text, index) => ({ text, subscript: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

export interface SheetStep extends WorkedStep {
  /** Left out for an intermediate value. */
  resultKey?: string;
}

export interface SheetSection {
  title: string;
  steps: SheetStep[];
}

/** A revision's working as it would be written by hand: every step in order, under headings. */
export function calculationSheet({ results, trace }: Pick<CalcRevision, 'results' | 'trace'>) {
  const steps = trace.flatMap(({ working, ...line }): SheetStep[] => {
    const result = results.find(({ key }) => key === line.resultKey);
    if (!result) return working;
    const { label, symbol, display, unit } = result;
    return [...working, { ...line, label, symbol, display, unit }];
  });
  const titles = new Set(steps.map(({ section }) => section));
  return [...titles].map((title): SheetSection => ({
    title,
    steps: steps.filter(({ section }) => section === title),
  }));
}

/** The formulas between a step's symbol and its value. What is looked up or analysed has none. */
export function intermediateForms({ formula, substitution, numerical }: Derivation) {
  if (numerical) return [];
  return [...new Set([formula, substitution])].filter((form) => !/^[\d.]+$/.test(form));
}
