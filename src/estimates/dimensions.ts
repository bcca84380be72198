import {
  dimensionRequestSchema,
  DIMENSIONS,
  netQuantity,
  type Dimension,
  type DimensionRow,
} from '@quoin/contract/dimensions';
import type { Line } from './line';

/** For each unit of length, the ways that it, its square and its cube are written. */
const SPELLINGS = {
  m: [/^(m|lm|linm|rm|met(re|er)s?)$/, /^(m2|sqm|sm|qm)$/, /^(m3|cum|cbm)$/],
  ft: [/^(ft|lf|linft|feet|foot)$/, /^(ft2|sf|sqft)$/, /^(ft3|cf|cuft)$/],
  yd: [/^(yd|ly|yards?)$/, /^(yd2|sy|sqyd)$/, /^(yd3|cy|cuyd)$/],
};
const COUNTED = /^(nr|no|ea|each|items?|pcs?|sets?|pairs?|units?)$/;

type Labels = Partial<Record<Dimension, string>>;

const ALL_LENGTHS = { length: 'Length', width: 'Width', depth: 'Depth' };

/** The ways to hold a length, an area and a volume. */
const LAYOUTS: Labels[][] = [
  [{ length: 'Length' }],
  [
    { length: 'Length', width: 'Height or width' },
    { length: 'Length', depth: 'Height or width' },
  ],
  [ALL_LENGTHS],
];

export interface DimensionField {
  key: Dimension;
  label: string;
  /** Where the line's unit tells it. The fields that have one are filled in together. */
  unit?: string;
  isNeeded?: boolean;
}

function layoutsOf(lineUnit: string): { labels: Labels; unit?: string }[] {
  const plain = lineUnit
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.^]/g, '');
  for (const [unit, powers] of Object.entries(SPELLINGS)) {
    const layouts = LAYOUTS[powers.findIndex((spelling) => spelling.test(plain))];
    if (layouts) return layouts.map((labels) => ({ labels, unit }));
  }
  return COUNTED.test(plain) ? [{ labels: {} }] : [];
}

/** How many lengths a measured figure holds already. */
const POWERS = { nr: 0, m: 1, m2: 2 };

/** What a measured figure must be multiplied by to be in the line's unit. */
function lackingFields(lineUnit: string, measuredUnit: keyof typeof POWERS): DimensionField[] {
  const [layout] = layoutsOf(lineUnit);
  const lengths = Object.entries(layout?.labels ?? {}) as [Dimension, string][];
  const power = POWERS[measuredUnit];
  if (!layout || lengths.length < power || (power > 0 && layout.unit !== 'm')) {
    return [{ key: 'count', label: `${lineUnit} per ${measuredUnit}` }];
  }
  return lengths.slice(power).map(([key, label]) => ({ key, label, unit: layout.unit }));
}

function measuredFields(lineUnit: string, row: DimensionRow, measuredUnit: keyof typeof POWERS) {
  const lacking = lackingFields(lineUnit, measuredUnit);
  // Another program may have put a wall's height under another name.
  const held = DIMENSIONS.filter((key) => row[key] && (key !== 'count' || lacking[0]?.key === key));
  const added = lacking
    .filter(({ key }) => !row[key])
    .slice(0, Math.max(lacking.length - held.length, 0));
  return DIMENSIONS.flatMap((key): DimensionField | [] => {
    const isNeeded =
      added.some((field) => field.key === key) ||
      (held.includes(key) && held.length <= lacking.length);
    if (!isNeeded && !row[key] && key !== 'count') return [];
    const label = key === 'count' ? 'Number' : ALL_LENGTHS[key];
    return { key, label, ...lacking.find((field) => field.key === key), isNeeded };
  });
}

/** A wall's length in a line of square metres would pass for its area. */
export const lackingField = (lineUnit: string, row: DimensionRow) =>
  dimensionFields(lineUnit, row).find(({ key, isNeeded }) => isNeeded && !row[key]);

/** The fields that fit a unit. A row that holds other figures shows them all, so none is lost. */
export function dimensionFields(lineUnit: string, row: DimensionRow = {}): DimensionField[] {
  if (row.measuredUnit) return measuredFields(lineUnit, row, row.measuredUnit);
  const holdsRow = ({ labels }: { labels: Labels }) =>
    DIMENSIONS.every((key) => key === 'count' || !row[key] || key in labels);
  const { labels, unit } = layoutsOf(lineUnit).find(holdsRow) ?? { labels: ALL_LENGTHS };
  const lengths = Object.entries(labels) as [Dimension, string][];
  return [
    { key: 'count', label: 'Number' },
    ...lengths.map(([key, label]) => ({ key, label, unit })),
  ];
}

const NOTE_WORDS: Record<string, Dimension> = {
  nr: 'count',
  long: 'length',
  wide: 'width',
  deep: 'depth',
};

/**
 * Release 1.1.0 kept one row in the note, as "2 nr × 4.5 long · North wall". This makes it a row
 * again, provided that its figures still give the line's quantity.
 */
export function withRowFromNote(line: Line): Line {
  if (!line.note || line.dimensions.length > 0) return line;
  const [figures = '', ...remark] = line.note.split(' · ');
  const entries = figures.split(' × ').map((part) => {
    const [, figure, word = ''] = /^(\S+) (nr|long|wide|deep)$/.exec(part) ?? [];
    return [NOTE_WORDS[word], figure];
  });
  if (entries.some(([key]) => !key)) return line;
  const row = dimensionRequestSchema.safeParse(Object.fromEntries(entries)).data;
  return row && netQuantity([row]) === line.quantity
    ? { ...line, dimensions: [row], note: remark.join(' · ') || null }
    : line;
}
