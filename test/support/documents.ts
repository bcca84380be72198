import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export { addDocument, whenPrepared } from '../../dev/addDocument';

/** Each page of `planPdf` has this black rectangle. At 1:100 it is 10 m by 5 m. */
export const ROOM = { left: 100, top: 100, width: 7200 / 25.4, height: 3600 / 25.4 };

export const ROOM_CORNERS = [
  [ROOM.left, ROOM.top],
  [ROOM.left + ROOM.width, ROOM.top],
  [ROOM.left + ROOM.width, ROOM.top + ROOM.height],
  [ROOM.left, ROOM.top + ROOM.height],
];

export const ROOM_SCALE = { from: ROOM_CORNERS[0], to: ROOM_CORNERS[1], metres: 10 };

/** A page of 500 × 400 for each text. `entries` join each page's dictionary, such as `Rotate`. */
export function planPdf(texts = ['Kitchen 10000 × 5000'], entries = {}, options = {}) {
  const doc = new PDFDocument({ size: [500, 400], margin: 0, autoFirstPage: false, ...options });
  for (const text of texts) {
    Object.assign(doc.addPage().page.dictionary.data, entries);
    doc.rect(ROOM.left, ROOM.top, ROOM.width, ROOM.height).fill('black');
    doc.text(text, ROOM.left, 280);
  }
  doc.end();
  return buffer(doc);
}

/** A page for each entry. Where it is true, the page has a picture too large to draw in memory. */
export function pdfWithHugePictures(pages: boolean[]) {
  const doc = new PDFDocument({ size: [100, 100], margin: 0, autoFirstPage: false });
  // A few bytes stand for a fax of 17,000 megapixels, which has to be held whole.
  const picture = doc.ref({
    Subtype: 'Image',
    Width: 130_000,
    Height: 130_000,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
    Filter: 'JBIG2Decode',
  });
  picture.end(Buffer.alloc(16));
  for (const isHuge of pages) {
    doc.addPage().page.xobjects.Huge = picture;
    if (isHuge) doc.scale(100).addContent('/Huge Do');
  }
  doc.end();
  return buffer(doc);
}

/** The top left and bottom right of all that has this colour, on a surface of the given width. */
export async function boundsOf(image: Uint8Array, colour: number[], { width }: { width: number }) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    if (colour.some((value, n) => Math.abs(data[pixel * info.channels + n] - value) > 40)) continue;
    const [x, y] = [pixel % info.width, Math.floor(pixel / info.width)];
    [left, top] = [Math.min(left, x), Math.min(top, y)];
    [right, bottom] = [Math.max(right, x + 1), Math.max(bottom, y + 1)];
  }
  const scale = width / info.width;
  return [
    [left * scale, top * scale],
    [right * scale, bottom * scale],
  ];
}
