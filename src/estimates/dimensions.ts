import Big from 'big.js';

export const DIMENSIONS = [
  { key: 'number', label: 'Number', word: 'nr' },
  { key: 'length', label: 'Length', word: 'long' },
  { key: 'width', label: 'Width', word: 'wide' },
  { key: 'depth', label: 'Depth', word: 'deep' },
] as const;

export type DimensionKey = (typeof DIMENSIONS)[number]['key'];

/** Exact decimals. One that is left out does not count. */
export type Dimensions = Partial<Record<DimensionKey, string>>;

const BEFORE_REMARK = ' · ';

export function multiply(dimensions: Dimensions) {
  const product = Object.values(dimensions).reduce((all, figure) => all.times(figure), Big(1));
  return product.round(3, Big.roundHalfUp).toFixed();
}

/** "2 nr × 4.5 long × 0.6 wide · North wall" */
export function writeNote(dimensions: Dimensions, remark: string) {
  const figures = DIMENSIONS.filter(({ key }) => dimensions[key])
    .map(({ key, word }) => `${dimensions[key]} ${word}`)
    .join(' × ');
  return [figures, remark].filter(Boolean).join(BEFORE_REMARK);
}

/** Takes a note apart again, provided that its figures still give the line's quantity. */
export function readNote(
  note: string,
  quantity: string,
): { dimensions?: Dimensions; remark: string } {
  const [figures = '', ...rest] = note.split(BEFORE_REMARK);
  const remark = rest.join(BEFORE_REMARK);
  const dimensions: Dimensions = {};
  for (const { key, word } of DIMENSIONS) {
    const [, figure] = new RegExp(`(?:^| )(\\d+(?:\\.\\d+)?) ${word}`).exec(figures) ?? [];
    if (figure) dimensions[key] = figure;
  }
  const isMeasured =
    figures !== '' && writeNote(dimensions, remark) === note && multiply(dimensions) === quantity;
  return isMeasured ? { dimensions, remark } : { remark: note };
}
