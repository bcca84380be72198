import { distance, type Size } from '@quoin/contract/points';
import { levelsOf, TILE_PX, tileNumber, type Level } from '@quoin/contract/tiles';
import { toSurface, type Viewport } from '@/lib/viewport';

/** Of one level. A screen that would need more gets the level below. */
export const MOST_TILES = 48;

/** A tile may be stretched this much before the next level takes over. */
const STRETCH = 1.2;
/** No eye reads more from a drawing with more pixels than this to a point of the screen. */
const FINEST_DENSITY = 2.4;

/** Its place and size are in its level's pixels. */
export interface PlacedTile extends Size {
  number: number;
  left: number;
  top: number;
}

export interface TileLayer {
  /** How much of the page one of its pixels spans. */
  pixel: number;
  /** From the middle of the screen outwards. */
  tiles: PlacedTile[];
}

function tilesInView(level: Level, pixel: number, viewport: Viewport) {
  const span = TILE_PX * pixel;
  const [left, top] = toSurface(viewport, [0, 0]);
  const [right, bottom] = toSurface(viewport, [viewport.width, viewport.height]);
  const tiles: PlacedTile[] = [];
  const [firstColumn, firstRow] = [Math.floor(left / span), Math.floor(top / span)];
  const [columns, rows] = [
    Math.min(right / span, level.columns),
    Math.min(bottom / span, level.rows),
  ];

  for (let row = Math.max(firstRow, 0); row < rows; row++) {
    for (let column = Math.max(firstColumn, 0); column < columns; column++) {
      tiles.push({
        number: tileNumber(level, column, row),
        left: column * TILE_PX,
        top: row * TILE_PX,
        width: Math.min(TILE_PX, level.width - column * TILE_PX),
        height: Math.min(TILE_PX, level.height - row * TILE_PX),
      });
    }
  }
  const offMiddle = (tile: PlacedTile) =>
    distance(
      [tile.left * pixel + span / 2, tile.top * pixel + span / 2],
      [(left + right) / 2, (top + bottom) / 2],
    );
  return tiles.sort((a, b) => offMiddle(a) - offMiddle(b));
}

/**
 * What to draw, from the bottom up. The last layer is sharp. Under it lie the whole page and the
 * level below, which fill in until it has come.
 */
export function tileLayers(page: Size, sharpest: Size, viewport: Viewport, density: number) {
  const widestPixel = STRETCH / (viewport.scale * Math.min(density, FINEST_DENSITY));
  const layers: TileLayer[] = [];
  for (const level of levelsOf(sharpest)) {
    const pixel = (level.shrink * page.width) / sharpest.width;
    const tiles = tilesInView(level, pixel, viewport);
    if (tiles.length > MOST_TILES) break;
    layers.push({ pixel, tiles });
    if (pixel <= widestPixel) break;
  }
  return layers.filter((_, place) => place === 0 || place >= layers.length - 2);
}
