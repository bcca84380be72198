import { COLOURS, SIZES } from './style';
import type { Align, Box, Line, Text, Typesetter } from './typesetter';

const A4 = { width: 595.28, height: 841.89 };
const MARGIN = { side: 46, top: 66, bottom: 62 };

/** A heading is never left alone at the foot of a page. */
const KEPT_WITH_A_HEADING = 99;
const HEADING_HEIGHT = 21;

export const NOTICE_HEIGHT = 22;

type Stroke = (doc: PDFKit.PDFDocument) => void;

/** What heads every page of a document, or of one part of it. */
export interface Heading {
  /** At the top right, shortened to one line. */
  header: Text;
  /** A warning in a band under the header. */
  notice?: string;
}

interface Sheet {
  heading: Heading;
  strokes: Stroke[];
  /** What can be placed only once every page has been laid out. */
  waiting: (() => void)[];
}

/**
 * A4 pages that content flows down. `y` is where the next block goes. Nothing is drawn until the
 * pages have been counted: holding them open in PDFKit instead takes many times the memory.
 */
export class Pages {
  readonly left = MARGIN.side;
  readonly width = A4.width - 2 * MARGIN.side;
  readonly bottom = A4.height - MARGIN.bottom;
  readonly sheets: Sheet[] = [];
  private sheet!: Sheet;
  /** The page of each bookmark at the top level. */
  private readonly bookmarks = new Map<string, number>();
  /** The bookmark that headings go under. It exists only once its page is being drawn. */
  private part?: { outline?: PDFKit.PDFOutline };
  y = 0;

  constructor(
    readonly typesetter: Typesetter,
    heading: Heading,
  ) {
    this.turn(heading);
  }

  get top() {
    return MARGIN.top + (this.sheet.heading.notice ? NOTICE_HEIGHT : 0);
  }

  turn(heading = this.sheet.heading) {
    this.sheet = { heading, strokes: [], waiting: [] };
    this.sheets.push(this.sheet);
    this.y = this.top;
  }

  /** Starts a page, and a part that has its own heading and holds the bookmarks that follow. */
  startPart(bookmark: string, heading: Heading) {
    const part: Pages['part'] = (this.part = {});
    this.turn(heading);
    this.bookmarks.set(bookmark, this.sheets.length);
    this.paint((doc) => (part.outline = doc.outline.addItem(bookmark)));
  }

  /** Has `add` draw on this page when the rest are laid out, and `pageOf` and `linkTo` can be used. */
  afterwards(add: () => void) {
    this.sheet.waiting.push(add);
  }

  pageOf(bookmark: string) {
    return this.bookmarks.get(bookmark)!;
  }

  linkTo(bookmark: string, area: [x: number, y: number, width: number, height: number]) {
    const page = this.pageOf(bookmark);
    this.sheets[page - 1]!.strokes.push((doc) => doc.addNamedDestination(`page${page}`));
    this.paint((doc) => doc.goTo(...area, `page${page}`));
  }

  /** Goes back over the finished pages, for `add` to draw on each. */
  revisit(add: (heading: Heading, number: number, count: number) => void) {
    this.sheets.forEach((sheet, index) => {
      this.sheet = sheet;
      for (const place of sheet.waiting) place();
      add(sheet.heading, index + 1, this.sheets.length);
    });
  }

  paint(stroke: Stroke) {
    this.sheet.strokes.push(stroke);
  }

  place(lines: Line[], box: Box, align?: Align) {
    this.paint(this.typesetter.prepare(lines, box, align));
  }

  /** Turns the page unless `height` still fits on this one. */
  reserve(height: number) {
    if (this.y + height > this.bottom) this.turn();
  }

  space(height: number) {
    this.y += height;
  }

  rule(colour = COLOURS.rule, y = this.y) {
    const right = this.left + this.width;
    this.paint((doc) => doc.moveTo(this.left, y).lineTo(right, y).lineWidth(0.5).stroke(colour));
  }

  /** Fills the full width behind whatever is drawn next. */
  band(height: number, colour: string, y = this.y) {
    this.paint((doc) => doc.rect(this.left, y, this.width, height).fill(colour));
  }

  paragraph(text: Text, indent = 0) {
    const box = { x: this.left + indent, width: this.width - indent };
    for (const line of this.typesetter.lines(text, box.width)) {
      this.reserve(line.height);
      this.place([line], { ...box, y: this.y });
      this.space(line.height);
    }
  }

  title(text: string) {
    this.paragraph({ text: text.replace(/\s+/g, ' '), font: 'semibold', size: SIZES.title });
  }

  /** Also adds a bookmark. It turns the page unless there is `room` under it. */
  heading(text: string, room = KEPT_WITH_A_HEADING) {
    if (this.y > this.top) this.space(16);
    this.reserve(HEADING_HEIGHT + room);
    const { part } = this;
    if (!part) this.bookmarks.set(text, this.sheets.length);
    this.paint((doc) => (part?.outline ?? doc.outline).addItem(text));
    this.paragraph({ text, font: 'semibold', size: SIZES.heading, colour: COLOURS.accent });
    this.space(4);
  }

  bullets(items: string[]) {
    for (const item of items) {
      this.reserve(2 * SIZES.body);
      const middle = this.y + 6.6;
      this.paint((doc) => doc.circle(this.left + 3, middle, 1.2).fill(COLOURS.muted));
      this.paragraph(item, 11);
      this.space(1.5);
    }
  }
}
