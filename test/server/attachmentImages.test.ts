import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@quoin/contract/attachments';
import fc from 'fast-check';
import sharp from 'sharp';
import { grain, photoForm, plain } from '../support/photos';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());
const { editor, project } = await server.newProject();
const photos = `/projects/${project.id}/attachments`;

async function upload(file: Buffer) {
  const { id, width, height } = await editor.post(photos, photoForm(file));
  const full: Buffer = await editor.get(`/attachments/${id}/image?size=full`);
  const thumb: Buffer = await editor.get(`/attachments/${id}/image?size=thumb`);
  return { size: [width, height], full, thumb };
}

async function refusal(file: string | Buffer) {
  const { status, body } = await editor.send('POST', photos, photoForm(file));
  return `${status} ${body.message}`;
}

async function sizeOf(image: Buffer) {
  const { width, height } = await sharp(image).metadata();
  return [width, height];
}

test('a large photo is kept at 2048 px with a thumbnail, and a small one is not enlarged', async () => {
  const large = await upload(await plain(4000, 3000).jpeg().toBuffer());
  assert.deepEqual(large.size, [2048, 1536]);
  assert.deepEqual(await sizeOf(large.full), [2048, 1536]);
  assert.deepEqual(await sizeOf(large.thumb), [480, 360]);

  const small = await upload(await plain(300, 1).jpeg().toBuffer());
  assert.deepEqual(small.size, [300, 1]);
  assert.deepEqual(await sizeOf(small.thumb), [300, 1]);
});

test('a photo is turned upright and loses its location and all other metadata', async () => {
  const whiteOnTheLeft = await plain(200, 200, 'white')
    .extend({ right: 200, background: 'black' })
    .withExif({ IFD0: { Make: 'Private' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Private</x:xmpmeta>')
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { size, full, thumb } = await upload(
    Buffer.concat([whiteOnTheLeft, Buffer.from('Private')]),
  );

  assert.deepEqual(size, [200, 400]);
  for (const image of [full, thumb]) {
    const { exif, xmp, iptc, orientation } = await sharp(image).metadata();
    assert.equal(exif ?? xmp ?? iptc ?? orientation, undefined);
    assert.ok(!image.includes('Private'));
    const pixels = await sharp(image).greyscale().threshold().raw().toBuffer();
    assert.deepEqual([pixels.at(199), pixels.at(-200)], [255, 0], 'white is now at the top');
  }
});

test('progressive, grey and CMYK JPEGs are all taken', async () => {
  for (const image of [
    plain(64, 48).jpeg({ progressive: true }),
    plain(64, 48).toColourspace('b-w').jpeg(),
    plain(64, 48).toColourspace('cmyk').jpeg(),
  ]) {
    assert.deepEqual((await upload(await image.toBuffer())).size, [64, 48]);
  }
});

test('a file that is no JPEG is refused as such, whatever its name', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const png = await plain(9, 9).png().toBuffer();
  const webp = await plain(9, 9).webp().toBuffer();
  for (const file of ['', '%PDF-1.7', svg, png, webp]) {
    assert.match(await refusal(file), /^422 The file is not a JPEG/);
  }
});

test('a JPEG that is cut short anywhere is refused', async () => {
  for (const progressive of [false, true]) {
    const whole = await grain(160, 120).jpeg({ progressive }).toBuffer();
    const isRefused = fc.asyncProperty(fc.nat(1000), async (share) => {
      const length = 3 + Math.floor((share / 1000) * (whole.length - 4));
      assert.match(await refusal(whole.subarray(0, length)), /^422 The JPEG is cut short/);
    });
    await fc.assert(isRefused, { seed: 7, numRuns: 15, examples: [[0], [1000]] });

    const closedEarly = Buffer.concat([whole.subarray(0, -200), whole.subarray(-2)]);
    assert.match(await refusal(closedEarly), /^422 The JPEG is cut short/);
  }
});

test('a small file that claims a vast image is refused before it is decoded', async () => {
  for (const [progressive, frameMarker, side, limit] of [
    [false, 0xc0, 60000, 64],
    [true, 0xc2, 7000, 25],
  ] as const) {
    const file = await plain(16, 16).jpeg({ progressive }).toBuffer();
    const frame = file.indexOf(Buffer.from([0xff, frameMarker]));
    file.writeUInt16BE(side, frame + 5);
    file.writeUInt16BE(side, frame + 7);
    assert.match(await refusal(file), new RegExp(`^422 .*${side} × ${side}.* ${limit} megapixels`));
  }
});

test('a file of 10 MB is taken, and one byte more is not', async () => {
  const jpeg = await plain(64, 48).jpeg().toBuffer();
  assert.deepEqual((await upload(Buffer.concat([jpeg], MAX_PHOTO_BYTES))).size, [64, 48]);
  assert.match(await refusal(Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1)), /^413 .* 10 MB/);
});
