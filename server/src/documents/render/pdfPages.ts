import type { Size } from '@quoin/contract/points';
import { allocate, bytesAt, copyPage, readPair, savePdf, type Pdf, type Pdfium } from './pdfium';
import type { Raster } from './pyramid';

const THREE_BYTES_A_PIXEL = 2;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const WHITE = 0xffffffff;
const LONGEST_TEXT = 100_000;

/** A page so damaged that it has no size still needs one, to be listed. */
const A4 = { width: 595, height: 842 };

/**
 * How many points one of the page's own units is. PDFium overlooks this, and a ratio would then
 * measure wrongly. It does keep it in a copy, near the start.
 */
function userUnitOf(pdf: Pdf, page: number) {
  const copy = copyPage(pdf, page);
  const start = savePdf(copy, 500_000).toString('latin1');
  pdf.lib.FPDF_CloseDocument(copy.document);
  return Number(/\/Type\s*\/Page\s*\/UserUnit ([\d.]+)\s*[/>]/.exec(start)?.[1]) || 1;
}

/** In points, cropped and turned as each is shown. Pages of one size are taken to share a unit. */
export function pageSizes(pdf: Pdf, count: number) {
  const { lib, document } = pdf;
  const units = new Map<string, number>();
  return Array.from({ length: count }, (_, index): Size => {
    const [width, height] = readPair(lib, (...to) =>
      lib.FPDF_GetPageSizeByIndex(document, index, ...to),
    );
    if (!(width >= 1 && height >= 1 && Number.isFinite(width * height))) return A4;
    const unit = units.get(`${width} ${height}`) ?? userUnitOf(pdf, index + 1);
    units.set(`${width} ${height}`, unit);
    const inPoints = (length: number) => Number((length * unit).toFixed(2));
    return { width: inPoints(width), height: inPoints(height) };
  });
}

export function textOf(lib: Pdfium, loadedPage: number) {
  const text = lib.FPDFText_LoadPage(loadedPage);
  const length = Math.min(lib.FPDFText_CountChars(text), LONGEST_TEXT);
  if (length < 1) return '';
  const address = allocate(lib, 2 * (length + 1));
  const written = lib.FPDFText_GetText(text, 0, length, address);
  lib.FPDFText_ClosePage(text);
  return new TextDecoder('utf-16le').decode(bytesAt(lib, address, 2 * written));
}

/** The pixels stay in PDFium's memory, so make no other call to it while they are in use. */
export function rasterOf(lib: Pdfium, loadedPage: number, { width, height }: Size): Raster {
  const address = allocate(lib, 3 * width * height);
  const bitmap = lib.FPDFBitmap_CreateEx(width, height, THREE_BYTES_A_PIXEL, address, 3 * width);
  if (!bitmap) throw new Error(`PDFium made no bitmap of ${width} × ${height}.`);
  lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  lib.FPDF_RenderPageBitmap(
    bitmap,
    loadedPage,
    0,
    0,
    width,
    height,
    0,
    WITH_ANNOTATIONS | RED_FIRST,
  );
  return { width, height, pixels: bytesAt(lib, address, 3 * width * height) };
}
