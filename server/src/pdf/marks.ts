import { INKS, markFontSize, markPath, photoSurface, type MarkShape } from '@quoin/contract/marks';
import type { Point, Size } from '@quoin/contract/points';
import type { Typesetter } from './typesetter';

export interface Canvas {
  doc: PDFKit.PDFDocument;
  typesetter: Typesetter;
}

export interface MarkedPhoto extends Size {
  jpeg: Uint8Array;
  marks: MarkShape[];
}

/** One line on a pale ground, so that it reads over line work and photos alike. */
export function drawLabel(
  { doc, typesetter }: Canvas,
  text: string,
  [x, baseline]: Point,
  { size, colour }: { size: number; colour: string },
) {
  const lines = typesetter.shortened(text, { font: 'semibold', size, colour }, Infinity);
  if (!lines[0]) return;
  const { width, height } = lines[0];
  const y = baseline - 0.75 * height;
  const ground = colour === INKS.yellow ? 'black' : 'white';
  doc.save().roundedRect(x - size / 4, y, width + size / 2, height, size / 5);
  doc.fillOpacity(0.85).fill(ground).restore();
  typesetter.prepare(lines, { x, y, width })();
}

export function drawMarks(canvas: Canvas, marks: MarkShape[]) {
  for (const mark of marks) {
    const colour = INKS[mark.ink];
    if (mark.kind === 'text') {
      drawLabel(canvas, mark.text!, mark.points[0]!, { size: markFontSize(mark), colour });
    } else {
      canvas.doc.save().lineCap('round').lineJoin('round').lineWidth(mark.weight);
      canvas.doc.path(markPath(mark)).stroke(colour).restore();
    }
  }
}

/** The largest that something can be drawn within `room`. */
export function fitted({ width, height }: Size, room: Size): Size {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

export function drawMarkedPhoto(canvas: Canvas, photo: MarkedPhoto, [x, y]: Point, size: Size) {
  const { doc } = canvas;
  doc.image(Buffer.from(photo.jpeg), x, y, { width: size.width, height: size.height });
  doc.save().rect(x, y, size.width, size.height).clip();
  doc.translate(x, y).scale(size.width / photoSurface(photo).width);
  drawMarks(canvas, photo.marks);
  doc.restore();
}
