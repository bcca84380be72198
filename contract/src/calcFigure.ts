import { z } from 'zod';

/** What a colour means. The screen and the page each choose their own. */
const INKS = ['line', 'note', 'load', 'support', 'warning'] as const;
export type Ink = (typeof INKS)[number];
export type Wash = 'paper' | 'solid' | 'ground' | 'loadWash';

export interface Pen {
  stroke?: Ink;
  width?: number;
  dash?: [on: number, off: number];
  fill?: Ink | Wash;
}

const pens = {
  outline: { stroke: 'line', width: 1.2 },
  member: { stroke: 'line', width: 1.2, fill: 'solid' },
  hollow: { stroke: 'line', width: 1, fill: 'paper' },
  steel: { fill: 'line' },
  thin: { stroke: 'note', width: 0.6 },
  hatch: { stroke: 'note', width: 0.3 },
  hidden: { stroke: 'note', width: 0.7, dash: [4, 3] },
  soil: { fill: 'ground' },
  load: { stroke: 'load', width: 1.1, fill: 'load' },
  diagram: { stroke: 'load', width: 1, fill: 'loadWash' },
  curve: { stroke: 'load', width: 1.5 },
  guide: { stroke: 'load', width: 1, dash: [4, 3] },
  reaction: { stroke: 'support', width: 1.1, fill: 'support' },
  limit: { stroke: 'warning', width: 1, dash: [4, 3] },
} satisfies Record<string, Pen>;

export type PenName = keyof typeof pens;
/** Stored revisions name these, so none may be dropped. */
export const PENS: Record<PenName, Pen> = pens;

/** Labels are set in JetBrains Mono, whose fixed width lets the engine place them clear. */
export const LABEL_SIZE = 11;
export const LETTER_WIDTH = 0.6 * LABEL_SIZE;

/** A drawing, laid out in full, with y downwards. Shapes are painted in order, then labels. */
export const figureSchema = z.object({
  key: z.string(),
  title: z.string(),
  /** Says what the drawing shows, for whoever cannot see it. */
  description: z.string(),
  width: z.number(),
  height: z.number(),
  /** Each `path` is SVG path data. */
  shapes: z.array(z.object({ pen: z.enum(Object.keys(pens) as PenName[]), path: z.string() })),
  /** `x` and `y` give the left end of the baseline. */
  labels: z.array(z.object({ text: z.string(), x: z.number(), y: z.number(), ink: z.enum(INKS) })),
});
export type Figure = z.infer<typeof figureSchema>;
