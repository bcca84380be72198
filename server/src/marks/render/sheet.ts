import { buffer } from 'node:stream/consumers';
import type { Point, Size } from '@quoin/contract/points';
import { BatchedDocument } from '../../pdf/batchedDocument';
import type { Canvas } from '../../pdf/marks';
import { hanFamilyOf } from '../../pdf/scriptFonts';
import { Typesetter } from '../../pdf/typesetter';

/** A PDF of one bare page. The project's currency tells which forms of Han characters to use. */
export function drawSheet(
  { width, height }: Size,
  currency: string,
  draw: (canvas: Canvas) => void,
) {
  const doc = new BatchedDocument({ size: [width, height], margin: 0, autoFirstPage: false });
  doc.addPage();
  draw({ doc, typesetter: new Typesetter(doc, hanFamilyOf(currency)) });
  doc.finishPage();
  doc.end();
  return buffer(doc);
}

export function drawPin({ doc }: Canvas, [x, y]: Point, radius: number, colour: string) {
  doc
    .circle(x, y, radius)
    .lineWidth(radius / 3)
    .fillAndStroke(colour, 'white');
}
