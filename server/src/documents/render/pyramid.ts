import type { Size } from '@quoin/contract/points';
import { levelsOf, TILE_PX, tileNumber, type Level } from '@quoin/contract/tiles';
import sharp from 'sharp';

/** Red, green and blue for each pixel, row by row. */
export interface Raster extends Size {
  pixels: Uint8Array;
}

const BLANK_TILE = Buffer.alloc(3 * TILE_PX * TILE_PX, 255);
const SCREEN_LONG_EDGE_PX = 2048;
/** Line work takes less. What takes more is a scan or a photograph, which can bear some loss. */
const MOST_LOSSLESS_BYTES_A_PIXEL = 0.25;

export const toSharp = ({ pixels, width, height }: Raster) =>
  sharp(pixels, { raw: { width, height, channels: 3 } });

/** Measured on drawings, more effort than this saves a twentieth of the bytes and less doubles them. */
const exactWebp = (raster: Raster) =>
  toSharp(raster).webp({ lossless: true, exact: true, effort: 1, quality: 1 });

/** Undefined for a raster with any colour in it. */
function greyPng({ pixels, width, height }: Raster) {
  const greys = new Uint8Array(width * height);
  for (let to = 0, at = 0; to < greys.length; to++, at += 3) {
    const red = pixels[at]!;
    if (red !== pixels[at + 1] || red !== pixels[at + 2]) return undefined;
    greys[to] = red;
  }
  return sharp(greys, { raw: { width, height, channels: 1 } })
    .toColourspace('b-w')
    .png();
}

async function encode(raster: Raster, lossless = exactWebp(raster)) {
  const exact = await lossless.toBuffer();
  if (exact.length <= MOST_LOSSLESS_BYTES_A_PIXEL * raster.width * raster.height) return exact;
  const lossy = await toSharp(raster).webp({ effort: 0, quality: 80 }).toBuffer();
  return lossy.length < exact.length ? lossy : exact;
}

/**
 * A PNG takes a quarter of a WebP's time. In grey it is about as small, but in colour twice the
 * size, which is borne only at the sharpest level: that has most tiles, and few are ever looked at.
 */
function encodeTile(tile: Raster, { first, shrink }: Level) {
  // Tile 0 is also served alone, as a WebP.
  if (first === 0) return encode(tile);
  return encode(tile, greyPng(tile) ?? (shrink === 1 ? toSharp(tile).png() : exactWebp(tile)));
}

function cutTile(from: Raster, left: number, top: number) {
  const width = Math.min(TILE_PX, from.width - left);
  const height = Math.min(TILE_PX, from.height - top);
  const pixels = Buffer.allocUnsafe(3 * width * height);
  for (let y = 0; y < height; y++) {
    const start = 3 * ((top + y) * from.width + left);
    pixels.set(from.pixels.subarray(start, start + 3 * width), 3 * width * y);
  }
  return { width, height, pixels };
}

/** Each pixel is the mean of four, so every level lines up exactly with the one above. */
function halve({ width: fullWidth, height: fullHeight, pixels: full }: Raster): Raster {
  const [width, height] = [Math.ceil(fullWidth / 2), Math.ceil(fullHeight / 2)];
  const pixels = new Uint8Array(3 * width * height);
  for (let y = 0, to = 0; y < height; y++) {
    const down = 2 * y + 1 < fullHeight ? 3 * fullWidth : 0;
    for (let x = 0; x < width; x++) {
      const right = 2 * x + 1 < fullWidth ? 3 : 0;
      for (let at = 6 * (y * fullWidth + x), end = at + 3; at < end; at++) {
        pixels[to++] =
          (full[at]! + full[at + right]! + full[at + down]! + full[at + down + right]! + 2) >> 2;
      }
    }
  }
  return { width, height, pixels };
}

/** Every tile of every level, and the whole page at screen size. */
export async function cutPyramid(sharpest: Raster) {
  const encoded: Buffer[] = [];
  let image: Buffer | undefined;
  let blank: Buffer | undefined;
  let raster = sharpest;
  for (const level of levelsOf(sharpest).reverse()) {
    if (level.shrink > 1) raster = halve(raster);
    if (Math.max(level.width, level.height) <= SCREEN_LONG_EDGE_PX) image ??= await encode(raster);
    for (let row = 0; row < level.rows; row++) {
      for (let column = 0; column < level.columns; column++) {
        const tile = cutTile(raster, column * TILE_PX, row * TILE_PX);
        encoded[tileNumber(level, column, row)] = tile.pixels.equals(BLANK_TILE)
          ? (blank ??= await encode(tile))
          : await encodeTile(tile, level);
      }
    }
  }

  let bytes = 0;
  const tileEnds = encoded.map(({ length }) => (bytes += length));
  const tiles = { width: sharpest.width, height: sharpest.height, bytes };
  return { tiles, tileEnds, joinedTiles: Buffer.concat(encoded), image: image! };
}
