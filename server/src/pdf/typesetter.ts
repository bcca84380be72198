import type { BatchedDocument } from './batchedDocument';
import { leftToRight } from './direction';
import { FONTS, type FontName } from './fonts';
import { canJoin, lettersOf, runsOf, type Run } from './runs';
import type { HanFamily } from './scriptFonts';
import { COLOURS, SIZES } from './style';

/** Each span finds its own direction, so give what a person typed a span to itself. */
export interface Span {
  text: string;
  font?: FontName;
  size?: number;
  colour?: string;
  subscript?: boolean;
}

/** Spans follow each other from left to right. A line feed starts a new line. */
export type Text = string | Span | (string | Span)[];

export type Align = 'left' | 'right';

/** One object is shared by all the pieces of a span. */
interface Style {
  size: number;
  colour: string;
  /** How far below the line it sits. */
  drop: number;
  isRightToLeft: boolean;
}

interface Piece {
  run: Run;
  style: Style;
  width: number;
  /** Cut from a word, so its shape and width may change beside its neighbours. */
  isLetter?: boolean;
}

interface Placed extends Pick<Run, 'text' | 'font'> {
  style: Style;
  x: number;
  y: number;
}

export interface Line {
  /** From left to right. */
  pieces: Piece[];
  width: number;
  height: number;
  /** In place of its column's. */
  align?: Align;
}

export interface Box {
  x: number;
  y: number;
  width: number;
}

const LEADING = 1.4;
const SUBSCRIPT_SCALE = 0.74;

const widthOf = (pieces: Piece[]) => pieces.reduce((sum, { width }) => sum + width, 0);

const spansOf = (content: Text) =>
  (Array.isArray(content) ? content : [content]).map((part): Span =>
    typeof part === 'string' ? { text: part } : part,
  );

function groupNeighbours(pieces: Piece[], belong: (first: Piece, second: Piece) => boolean) {
  const groups: [Piece, ...Piece[]][] = [];
  for (const piece of pieces) {
    const group = groups.at(-1);
    if (group && belong(group[0], piece)) group.push(piece);
    else groups.push([piece]);
  }
  return groups;
}

/** Breaks text of mixed styles into lines, and draws them. PDFKit's own wrapping takes one style. */
export class Typesetter {
  /** Whether any character so far has had to be given by its number. */
  substituted = false;

  constructor(
    private readonly doc: BatchedDocument,
    private readonly hanFamily: HanFamily,
  ) {}

  private measure(run: Run, style: Style): Piece {
    return { run, style, width: style.size * run.font.widthOf(run.text.replace('\n', '')) };
  }

  /** Each word is the pieces that stay together, such as a symbol and its subscript. */
  private words(spans: Span[]) {
    const words: Piece[][] = [[]];
    for (const {
      text,
      font = 'regular',
      size = SIZES.body,
      colour = COLOURS.ink,
      subscript,
    } of spans) {
      const runs = runsOf(text, font, this.hanFamily);
      const isRightToLeft = runs.every(({ level }) => level > 0);
      const style = subscript
        ? { colour, isRightToLeft, size: size * SUBSCRIPT_SCALE, drop: size * 0.18 }
        : { colour, isRightToLeft, size, drop: 0 };
      for (const run of runs) {
        if (run.isSubstitute) this.substituted = true;
        words.at(-1)!.push(this.measure(run, style));
        if (run.endsWord) words.push([]);
      }
    }
    return words.filter((pieces) => pieces.length > 0);
  }

  private letters(word: Piece[]) {
    return word.flatMap(({ run, style }) =>
      lettersOf(run).map((text) => [{ ...this.measure({ ...run, text }, style), isLetter: true }]),
    );
  }

  /** Each line's pieces, in the order in which they are read. */
  private wrap(spans: Span[], width: number) {
    const lines: Piece[][] = [];
    let room = -1;

    function add(word: Piece[]) {
      if (widthOf(word) > room) {
        lines.push([]);
        room = width;
      }
      lines.at(-1)!.push(...word);
      room = word.at(-1)!.run.text.endsWith('\n') ? -1 : room - widthOf(word);
    }

    for (const word of this.words(spans)) {
      if (widthOf(word) > width) this.letters(word).forEach(add);
      else add(word);
    }
    return lines;
  }

  private join(group: [Piece, ...Piece[]]): Piece {
    const { style } = group[0];
    const text = group.map(({ run }) => run.text.replace('\n', '')).join('');
    const run = { ...group[0].run, text };
    return group.some(({ isLetter }) => isLetter)
      ? this.measure(run, style)
      : { run, style, width: widthOf(group) };
  }

  private arrange(inReadingOrder: Piece[], align?: Align): Line {
    const pieces = groupNeighbours(inReadingOrder, (a, b) => a.style === b.style).flatMap(
      (span) => {
        const groups = groupNeighbours(span, (a, b) => canJoin(a.run, b.run));
        return leftToRight(groups.map(([{ run }]) => run.level)).map((at) =>
          this.join(groups[at]!),
        );
      },
    );
    const height = LEADING * Math.max(...pieces.map(({ style }) => style.size));
    return { pieces, width: widthOf(pieces), height, align };
  }

  /** Nothing is cut: a word wider than `width` continues on the next line. */
  lines(content: Text, width: number): Line[] {
    const lines = this.wrap(spansOf(content), width);
    return lines.map((line, index) => {
      const { style } = line[0]!;
      const runsOn = [index - 1, index + 1].some((at) => lines[at]?.[0]!.style === style);
      return this.arrange(line, style.isRightToLeft && runsOn ? 'right' : undefined);
    });
  }

  /** One line in one style, which ends in an ellipsis if the text is longer. */
  shortened(content: Text, look: Omit<Span, 'text'>, width: number): Line[] {
    const spans = spansOf(content).map(({ text }) => ({
      ...look,
      text: text.replace(/\s+/g, ' '),
    }));
    const [first, ...rest] = this.wrap(spans, width - (look.size ?? SIZES.body));
    if (!first) return [];
    if (rest.length > 0) {
      const { run, style } = first.pop()!;
      first.push(this.measure({ ...run, text: run.text.trimEnd() }, style));
      // At the span's outermost level, the ellipsis falls where reading stops.
      const levels = first.filter((piece) => piece.style === style).map((piece) => piece.run.level);
      const font = FONTS[look.font ?? 'regular'];
      first.push(
        this.measure({ text: '…', font, level: Math.min(...levels), endsWord: true }, style),
      );
    }
    return [this.arrange(first)];
  }

  /** Gives the function that draws the lines. It holds little, as a long document keeps them all. */
  prepare(lines: Line[], box: Box, align: Align = 'left') {
    const placed: Placed[] = [];
    let top = box.y;
    for (const line of lines) {
      let x = (line.align ?? align) === 'right' ? box.x + box.width - line.width : box.x;
      for (const { run, style, width } of line.pieces) {
        const y = top + 0.75 * line.height + style.drop;
        placed.push({ text: run.text, font: run.font, style, x, y });
        x += width;
      }
      top += line.height;
    }
    return () => this.draw(placed);
  }

  private draw(placed: Placed[]) {
    let colour: string | undefined;
    for (const { text, font, style, x, y } of placed) {
      // PDFKit takes a parsed font, which its separately published types do not know.
      this.doc.font(font as unknown as PDFKit.Mixins.PDFFontSource, style.size);
      if (style.colour !== colour) this.doc.fillColor((colour = style.colour));
      this.doc.placeText(text, x, y);
    }
  }
}

export function heightOf(lines: Line[]) {
  return lines.reduce((sum, { height }) => sum + height, 0);
}
