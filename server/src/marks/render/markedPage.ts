import { DEFECT_NAMES, type Attachment } from '@quoin/contract/attachments';
import { pathThrough, type MarkShape } from '@quoin/contract/marks';
import type { Measurement } from '@quoin/contract/measurements';
import type { Size } from '@quoin/contract/points';
import { openImage } from '../../documents/render/images';
import type { StoredPage } from '../../documents/render/pages';
import {
  copyPage,
  loadPage,
  openBytes,
  readPair,
  savePdf,
  withPdfFile,
  type Pdf,
} from '../../documents/render/pdfium';
import { drawLabel, drawMarks, fitted, type Canvas } from '../../pdf/marks';
import { COLOURS } from '../../pdf/style';
import { drawPin, drawSheet } from './sheet';

export interface MarkedPage extends StoredPage {
  currency: string;
  marks: MarkShape[];
  measurements: Measurement[];
  pinned: Attachment[];
  notice: string | undefined;
}

const LONGEST_IMAGE_EDGE_PX = 5000;
const LONGEST_CAPTION = 60;

function drawMeasurement(canvas: Canvas, measurement: Measurement, size: number) {
  const { kind, points, label, quantity, unit } = measurement;
  const { doc } = canvas;
  const colour = COLOURS.accent;
  doc
    .save()
    .lineWidth(size / 7)
    .lineJoin('round');
  if (kind === 'length') doc.path(pathThrough(points)).stroke(colour);
  if (kind === 'area')
    doc
      .fillOpacity(0.12)
      .path(`${pathThrough(points)}Z`)
      .fillAndStroke(colour);
  doc.restore();
  for (const point of points) drawPin(canvas, point, size / (kind === 'count' ? 3 : 5), colour);

  const [x, y] = points[0]!;
  const text = `${label && `${label}: `}${quantity} ${unit.replace('2', '²')}`;
  drawLabel(canvas, text, [x + size / 2, y - size * 0.7], { size, colour });
}

function drawOverlay(
  canvas: Canvas,
  { marks, measurements, pinned, notice, size: page }: MarkedPage,
) {
  const size = Math.max(page.width, page.height) / 130;
  for (const measurement of measurements) drawMeasurement(canvas, measurement, size);
  drawMarks(canvas, marks);
  for (const { pin, defect, caption } of pinned) {
    const [x, y] = pin!.point;
    const colour = defect === 'open' ? COLOURS.fail : COLOURS.ink;
    const letters = [...caption];
    const short =
      letters.length > LONGEST_CAPTION ? `${letters.slice(0, LONGEST_CAPTION).join('')}…` : caption;
    const text = `${defect ? DEFECT_NAMES[defect] : 'Photo'}${short && `: ${short}`}`;
    drawPin(canvas, [x, y], size / 2, colour);
    drawLabel(canvas, text, [x + size, y + size / 3], { size, colour });
  }
  if (notice)
    drawLabel(canvas, notice, [4 * size, 5 * size], { size: 1.6 * size, colour: COLOURS.fail });
}

/** Lays a sheet over the PDF's first page as that is shown, however it is turned or cropped. */
function layOver(pdf: Pdf, sheet: Uint8Array, { width, height }: Size) {
  const { lib } = pdf;
  const page = loadPage(pdf, 1);
  const corner = (across: number, down: number) =>
    readPair(lib, (...to) => lib.FPDF_DeviceToPage(page, 0, 0, 1, 1, 0, across, down, ...to));
  const [[x, y], right, top] = [corner(0, 1), corner(1, 1), corner(0, 0)];

  const copied = lib.FPDF_NewXObjectFromPage(pdf.document, openBytes(lib, sheet).document, 0);
  const form = lib.FPDF_NewFormObjectFromXObject(copied);
  const across = [(right[0] - x) / width, (right[1] - y) / width] as const;
  const up = [(top[0] - x) / height, (top[1] - y) / height] as const;
  lib.FPDFPageObj_Transform(form, ...across, ...up, x, y);
  lib.FPDFPage_InsertObject(page, form);
  lib.FPDFPage_GenerateContent(page);
}

/** A PDF's own page is kept as it was drawn, so it stays sharp and prints to scale. */
export async function writeMarkedPage(marked: MarkedPage) {
  const { path, format, page, size, currency } = marked;
  if (format === 'pdf') {
    const overlay = await drawSheet(size, currency, (canvas) => drawOverlay(canvas, marked));
    return withPdfFile(path, (pdf) => {
      const copy = copyPage(pdf, page);
      layOver(copy, overlay, size);
      return savePdf(copy);
    });
  }

  const edge = Math.min(LONGEST_IMAGE_EDGE_PX, Math.max(size.width, size.height));
  const { width, height } = fitted(size, { width: edge, height: edge });
  const pixels = { width: Math.ceil(width), height: Math.ceil(height) };
  const jpeg = await openImage(path, page, pixels).jpeg({ quality: 85 }).toBuffer();
  return drawSheet(size, currency, (canvas) => {
    canvas.doc.image(jpeg, 0, 0, size);
    drawOverlay(canvas, marked);
  });
}
