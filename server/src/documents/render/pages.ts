import { MAX_DOCUMENT_PAGES, type ProjectDocument } from '@quoin/contract/documents';
import type { Size } from '@quoin/contract/points';
import { refused } from '../../apiError';
import { searchedWords } from '../words';
import { countImagePages, imageSize, openImage, refuseDamagedImage } from './images';
import { DAMAGED_PDF, loadPage, withPdfFile } from './pdfium';
import { pageSizes, rasterOf, textOf } from './pdfPages';
import { cutPyramid } from './pyramid';

export interface StoredFile {
  path: string;
  format: ProjectDocument['format'];
}

export interface StoredPage extends StoredFile {
  page: number;
  size: Size;
}

/** It gives a 42 × 30 inch sheet 178 dpi, at which its smallest text is 16 pixels high. */
const MAX_PIXELS = 40e6;
const MAX_EDGE_PX = 32_768;
/** A sheet larger than a letter is often a drawing printed small. */
const DPI = { letter: 200, sheet: 300 };
const LEGAL_PAPER_AREA = 612 * 1008;

export function pixelsFor({ format, size: { width, height } }: StoredPage): Size {
  const dpi = width * height > LEGAL_PAPER_AREA ? DPI.sheet : DPI.letter;
  const scale = Math.min(
    format === 'pdf' ? dpi / 72 : 1,
    Math.sqrt(MAX_PIXELS / (width * height)),
    MAX_EDGE_PX / Math.max(width, height),
  );
  const inPixels = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: inPixels(width), height: inPixels(height) };
}

function withinLimit(pages: number) {
  if (pages <= MAX_DOCUMENT_PAGES) return pages;
  throw refused(
    `This file has ${pages} pages, over the limit of ${MAX_DOCUMENT_PAGES}. Split it into smaller parts.`,
  );
}

export async function measurePages({ path, format }: StoredFile) {
  if (format === 'pdf') {
    return withPdfFile(path, (pdf) => {
      const count = pdf.lib.FPDF_GetPageCount(pdf.document);
      if (count < 1) throw refused(DAMAGED_PDF);
      return pageSizes(pdf, withinLimit(count));
    });
  }
  const count = withinLimit(await countImagePages(path));
  const sizes: Size[] = [];
  while (sizes.length < count) sizes.push(await imageSize(path, sizes.length + 1));
  return sizes;
}

export async function drawPage(stored: StoredPage) {
  const { path, format, page } = stored;
  const size = pixelsFor(stored);
  if (format !== 'pdf') {
    const pixels = await openImage(path, page, size).raw().toBuffer().catch(refuseDamagedImage);
    return cutPyramid({ ...size, pixels });
  }
  return withPdfFile(path, async (pdf) => {
    const loaded = loadPage(pdf, page);
    const text = textOf(pdf.lib, loaded)
      .replace(/[\s\p{Cc}\p{Cn}]+/gu, ' ')
      .trim();
    const pyramid = await cutPyramid(rasterOf(pdf.lib, loaded, size));
    return { ...pyramid, text, words: searchedWords(text) };
  });
}
