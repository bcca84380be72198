import assert from 'node:assert/strict';
import { test } from 'node:test';
import { levelsOf, TILE_PX, tileType } from '@quoin/contract/tiles';
import sharp from 'sharp';
import { cutPyramid, toSharp } from './pyramid';

test('grey, coloured and blank line work comes back exactly, as the type that each tile shows', async () => {
  const size = { width: 4 * TILE_PX - 100, height: TILE_PX };
  const raster = { ...size, pixels: Buffer.alloc(3 * size.width * size.height, 255) };
  const dot = (x: number, y: number, ...colour: number[]) =>
    raster.pixels.set(colour, 3 * (y * size.width + x));
  dot(5, 5, 90, 90, 90);
  dot(2 * TILE_PX - 1, TILE_PX - 1, 90, 90, 91);

  const { joinedTiles, tileEnds } = await cutPyramid(raster);
  const tiles = tileEnds.map((end, number) => ({
    number,
    bytes: new Uint8Array(joinedTiles.subarray(tileEnds[number - 1], end)),
  }));
  assert.equal(tileType(tiles[0]!), 'image/webp');
  for (const [column, tile] of tiles.slice(levelsOf(size).at(-1)!.first).entries()) {
    const { format, width, height } = await sharp(tile.bytes).metadata();
    const drawn = toSharp(raster).extract({ left: column * TILE_PX, top: 0, width, height });
    const shown = await sharp(tile.bytes).raw().toBuffer();
    assert.equal(tileType(tile), `image/${format}`);
    assert.ok(shown.equals(await drawn.raw().toBuffer()), `column ${column}`);
  }
});
