import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { registerFonts, SUBSTITUTION_NOTE } from './fonts';
import { COLOURS, SIZES, SMALL } from './style';
import { Typesetter, type Align, type Span, type Text } from './typesetter';

/** What every page carries. */
export interface Frame {
  /** The document's title, as a PDF reader shows it. */
  title: string;
  /** At the top left and right. Each is shortened to one line. */
  header: [left: string, right: string];
  /** At the bottom, beside the page number. */
  footer: string;
  /** A warning in a band under the header. */
  notice?: string;
}

const A4 = { width: 595.28, height: 841.89 };
const MARGIN = { side: 46, top: 66, bottom: 62 };
const NOTICE_HEIGHT = 22;

/** A heading is never left alone at the foot of a page. */
const ROOM_FOR_A_HEADING = 120;

/** A4 pages that content flows down. `y` is where the next block goes. */
export class Pages {
  readonly left = MARGIN.side;
  readonly width = A4.width - 2 * MARGIN.side;
  readonly bottom = A4.height - MARGIN.bottom;
  readonly typesetter: Typesetter;
  y: number;

  constructor(
    readonly doc: PDFKit.PDFDocument,
    readonly top: number,
  ) {
    this.typesetter = new Typesetter(doc);
    this.y = top;
  }

  turn() {
    this.doc.addPage();
    this.y = this.top;
  }

  /** Turns the page unless `height` still fits on this one. */
  reserve(height: number) {
    if (this.y + height > this.bottom) this.turn();
  }

  space(height: number) {
    this.y += height;
  }

  rule(colour = COLOURS.rule, y = this.y) {
    this.doc.moveTo(this.left, y).lineTo(this.left + this.width, y);
    this.doc.lineWidth(0.5).stroke(colour);
  }

  /** Fills the full width behind whatever is drawn next. */
  band(height: number, colour: string, y = this.y) {
    this.doc.rect(this.left, y, this.width, height).fill(colour);
  }

  paragraph(text: Text, indent = 0) {
    const box = { x: this.left + indent, width: this.width - indent };
    for (const line of this.typesetter.lines(text, box.width)) {
      this.reserve(line.height);
      this.typesetter.draw([line], { ...box, y: this.y });
      this.space(line.height);
    }
  }

  title(text: string) {
    this.paragraph({ text: text.replace(/\s+/g, ' '), font: 'semibold', size: SIZES.title });
  }

  /** Also adds a bookmark. */
  heading(text: string) {
    if (this.y > this.top) this.space(16);
    this.reserve(ROOM_FOR_A_HEADING);
    this.doc.outline.addItem(text);
    this.paragraph({ text, font: 'semibold', size: SIZES.heading, colour: COLOURS.accent });
    this.space(4);
  }

  bullets(items: string[]) {
    for (const item of items) {
      this.reserve(2 * SIZES.body);
      this.doc.circle(this.left + 3, this.y + 6.6, 1.2).fill(COLOURS.muted);
      this.paragraph(item, 11);
      this.space(1.5);
    }
  }
}

function drawFrame(pages: Pages, { header, footer, notice }: Frame, pageNumber: string) {
  const { left, width, typesetter } = pages;

  function write(span: Span, y: number, share: number, align?: Align, x = left) {
    const lines = typesetter.shortened({ ...SMALL, ...span }, share * width);
    typesetter.draw(lines, { x, y, width }, align);
  }

  write({ text: header[0] }, 36, 0.44);
  write({ text: header[1] }, 36, 0.54, 'right');
  pages.rule(COLOURS.accent, 51);

  if (notice) {
    pages.band(NOTICE_HEIGHT, COLOURS.warningBand, 57);
    const warning = { font: 'semibold', size: SIZES.body, colour: COLOURS.warning } as const;
    write({ text: notice, ...warning }, 61.5, 0.97, 'left', left + 8);
  }

  const foot = pages.bottom + 12;
  pages.rule(COLOURS.rule, foot);
  write({ text: footer, font: 'semibold', colour: COLOURS.ink }, foot + 5, 0.8);
  write({ text: pageNumber }, foot + 5, 0.2, 'right');
  if (typesetter.substituted) write({ text: SUBSTITUTION_NOTE }, foot + 16, 1);
}

/** Makes a PDF of what `write` puts on the pages, and frames and numbers each of them. */
export async function renderPdf(
  frame: Frame,
  write: (pages: Pages) => void | Promise<void>,
): Promise<Buffer> {
  const doc = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: frame.title, Creator: 'Quoin' },
  });
  registerFonts(doc);
  const pages = new Pages(doc, MARGIN.top + (frame.notice ? NOTICE_HEIGHT : 0));
  await write(pages);

  const { count } = doc.bufferedPageRange();
  for (let index = 0; index < count; index += 1) {
    doc.switchToPage(index);
    drawFrame(pages, frame, `Page ${index + 1} of ${count}`);
    await setImmediate();
  }
  doc.end();
  return buffer(doc);
}
