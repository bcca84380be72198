import { buffer } from 'node:stream/consumers';
import type { Point } from '@quoin/contract/points';
import PDFDocument from 'pdfkit';

export const A3 = { width: 1190.55, height: 841.89 };
const INK = '#14181f';
const PANEL = { left: 950, width: 210 };

export interface SheetFacts {
  number: string;
  title: string;
  revision: string;
  ratio: number;
  notes: string[];
  /** Where the building's 0, 0 lies on the paper. */
  origin: Point;
}

/** From millimetres of the building to points on the paper. */
export function onPaper(
  { ratio, origin }: Pick<SheetFacts, 'ratio' | 'origin'>,
  [x, y]: Point,
): Point {
  const scale = 72 / 25.4 / ratio;
  return [origin[0] + x * scale, origin[1] + y * scale];
}

/** Draws in millimetres of the building. */
function penFor(doc: PDFKit.PDFDocument, facts: SheetFacts) {
  const at = (point: Point) => onPaper(facts, point);

  function line(points: Point[], { weight = 0.4, dashed = false, colour = INK } = {}) {
    doc
      .save()
      .lineWidth(weight)
      .moveTo(...at(points[0]!));
    for (const point of points.slice(1)) doc.lineTo(...at(point));
    if (dashed) doc.dash(5, { space: 3 });
    doc.stroke(colour).restore();
  }

  function label(text: string, point: Point, { size = 7, turned = false, bold = false } = {}) {
    doc
      .save()
      .translate(...at(point))
      .rotate(turned ? -90 : 0);
    doc
      .font(bold ? 'Helvetica-Bold' : 'Helvetica')
      .fontSize(size)
      .fillColor(INK);
    doc.text(text, -100, -size, { width: 200, align: 'center' }).restore();
  }

  return {
    line,
    label,
    box(x: number, y: number, width: number, height: number, fill = 'white', weight = 0.4) {
      const [[left, top], [right, bottom]] = [at([x, y]), at([x + width, y + height])];
      doc
        .lineWidth(weight)
        .rect(left, top, right - left, bottom - top)
        .fillAndStroke(fill, INK);
    },
    /** A chain of dimensions through `stops`, along a line at `offset` on the other axis. */
    chain(axis: 'x' | 'y', offset: number, stops: number[]) {
      const place = (along: number, across = 0): Point =>
        axis === 'x' ? [along, offset + across] : [offset + across, along];
      const tick = facts.ratio;
      line([place(stops[0]!), place(stops.at(-1)!)], { weight: 0.25 });
      stops.forEach((stop, index) => {
        line([place(stop, -3 * tick), place(stop, 3 * tick)], { weight: 0.25 });
        line([place(stop - tick, tick), place(stop + tick, -tick)], { weight: 0.8 });
        const next = stops[index + 1];
        if (next !== undefined)
          label(String(next - stop), place((stop + next) / 2, -tick / 3), { turned: axis === 'y' });
      });
    },
  };
}
export type Pen = ReturnType<typeof penFor>;

function drawPanel(doc: PDFKit.PDFDocument, { number, title, revision, ratio, notes }: SheetFacts) {
  const { left, width } = PANEL;
  doc
    .lineWidth(1)
    .rect(20, 20, A3.width - 40, A3.height - 40)
    .stroke(INK);
  doc
    .moveTo(left - 10, 20)
    .lineTo(left - 10, A3.height - 20)
    .stroke();
  doc.fillColor(INK).font('Helvetica-Bold').fontSize(9).text('NOTES', left, 34).moveDown(0.5);
  doc.font('Helvetica').fontSize(7);
  notes.forEach((note, index) => doc.text(`${index + 1}.  ${note}`, { width, paragraphGap: 5 }));

  const rows = [
    ['Project', 'Larch Close Extension'],
    ['Drawing', title],
    ['Scale', `1:${ratio} at A3`],
    ['Number and revision', `${number}  rev. ${revision}`],
  ] as const;
  rows.forEach(([heading, text], index) => {
    const top = A3.height - 20 - 40 * (rows.length - index);
    doc
      .lineWidth(0.5)
      .moveTo(left - 10, top)
      .lineTo(A3.width - 20, top)
      .stroke();
    doc
      .font('Helvetica')
      .fontSize(6)
      .text(heading.toUpperCase(), left, top + 6);
    doc
      .font('Helvetica-Bold')
      .fontSize(13)
      .text(text, left, top + 18, { width });
  });
}

export function drawSheet(facts: SheetFacts, draw: (pen: Pen) => void) {
  const doc = new PDFDocument({ size: [A3.width, A3.height], margin: 0 });
  draw(penFor(doc, facts));
  drawPanel(doc, facts);
  doc.end();
  return buffer(doc);
}
