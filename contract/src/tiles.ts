import { z } from 'zod';
import type { Size } from './points';

export const TILE_PX = 512;

/** A page's sharpest image, in pixels. Each level below it has half the one above, rounded up. */
export const pyramidSchema = z.object({
  width: z.int(),
  height: z.int(),
  /** Of all its tiles together. */
  bytes: z.int(),
});
export type Pyramid = z.infer<typeof pyramidSchema>;

export interface Level extends Size {
  /** How many of the sharpest level's pixels one of its own spans: 1, 2, 4, … */
  shrink: number;
  columns: number;
  rows: number;
  /** The number of its top left tile. The others follow row by row. */
  first: number;
}

/** Coarsest first, so tile 0 shows the whole page. Tiles at the right and bottom are cut short. */
export function levelsOf(sharpest: Size): Level[] {
  const longEdge = Math.max(sharpest.width, sharpest.height);
  let shrink = 1;
  while (longEdge > TILE_PX * shrink) shrink *= 2;

  const levels: Level[] = [];
  for (let first = 0; shrink >= 1; shrink /= 2) {
    const width = Math.ceil(sharpest.width / shrink);
    const height = Math.ceil(sharpest.height / shrink);
    const [columns, rows] = [Math.ceil(width / TILE_PX), Math.ceil(height / TILE_PX)];
    levels.push({ width, height, shrink, columns, rows, first });
    first += columns * rows;
  }
  return levels;
}

export const tileNumber = ({ first, columns }: Level, column: number, row: number) =>
  first + row * columns + column;

export const tileCount = (sharpest: Size) =>
  levelsOf(sharpest).reduce((sum, { columns, rows }) => sum + columns * rows, 0);

export const DEFAULT_BUNDLE_BYTES = 500_000;
export const MAX_BUNDLE_BYTES = 8_000_000;

const NUMBERS_MESSAGE = 'numbers must be up to 200 tile numbers or ranges, such as 0-4,9.';
const BYTES_MESSAGE = `maxBytes must be a whole number from 1 to ${MAX_BUNDLE_BYTES}.`;

export const tilesQuerySchema = z.object({
  /** Left out, it means them all. */
  numbers: z
    .string(NUMBERS_MESSAGE)
    .regex(/^\d{1,4}(-\d{1,4})?(,\d{1,4}(-\d{1,4})?){0,199}$/, NUMBERS_MESSAGE)
    .optional(),
  /** Tiles come in the order asked for, and stop before this is passed. There is always one. */
  maxBytes: z.coerce
    .number(BYTES_MESSAGE)
    .int(BYTES_MESSAGE)
    .min(1, BYTES_MESSAGE)
    .max(MAX_BUNDLE_BYTES, BYTES_MESSAGE)
    .default(DEFAULT_BUNDLE_BYTES),
});
export type TilesQuery = z.infer<typeof tilesQuerySchema>;

/** The `numbers` of a query. What 200 ranges cannot hold is left for the next request. */
export function writeTileNumbers(numbers: number[]) {
  const ranges: [number, number][] = [];
  for (const number of numbers) {
    const last = ranges.at(-1);
    if (last?.[1] === number - 1) last[1] = number;
    else ranges.push([number, number]);
  }
  return ranges
    .slice(0, 200)
    .map(([from, to]) => (from === to ? from : `${from}-${to}`))
    .join(',');
}

/** Those of a query's `numbers` that a page of `count` tiles has, each once. */
export function readTileNumbers(numbers: string | undefined, count: number) {
  const found = new Set<number>();
  for (const range of (numbers ?? `0-${count}`).split(',')) {
    const [from = 0, to = from] = range.split('-').map(Number);
    for (let number = from; number <= Math.min(to, count - 1); number++) found.add(number);
  }
  return [...found];
}

export interface Tile {
  number: number;
  bytes: Uint8Array<ArrayBuffer>;
}

const PNG_FIRST_BYTE = 0x89;

export const tileType = ({ bytes }: Tile) =>
  bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/webp';

export const BUNDLE_TYPE = 'application/vnd.quoin.tiles';
/** "QTIL". Each tile follows as its number and its length, both 32 bits and big-endian, and itself. */
export const BUNDLE_SIGNATURE = [0x51, 0x54, 0x49, 0x4c];
const HEAD_BYTES = 8;

export function writeBundle(tiles: Tile[]) {
  let at = BUNDLE_SIGNATURE.length;
  const bundle = new Uint8Array(
    tiles.reduce((sum, tile) => sum + HEAD_BYTES + tile.bytes.length, at),
  );
  const view = new DataView(bundle.buffer);
  bundle.set(BUNDLE_SIGNATURE);
  for (const { number, bytes } of tiles) {
    view.setUint32(at, number);
    view.setUint32(at + 4, bytes.length);
    bundle.set(bytes, at + HEAD_BYTES);
    at += HEAD_BYTES + bytes.length;
  }
  return bundle;
}

/** Gives the whole tiles of a bundle, even of one that was cut short. */
export function readBundle(bundle: Uint8Array) {
  const view = new DataView(bundle.buffer, bundle.byteOffset, bundle.length);
  const tiles: Tile[] = [];
  for (let at = BUNDLE_SIGNATURE.length; at + HEAD_BYTES <= bundle.length;) {
    const end = at + HEAD_BYTES + view.getUint32(at + 4);
    if (end > bundle.length) break;
    const bytes = new Uint8Array(bundle.subarray(at + HEAD_BYTES, end));
    tiles.push({ number: view.getUint32(at), bytes });
    at = end;
  }
  return tiles;
}
