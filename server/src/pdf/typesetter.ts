import { drawable, type FontName } from './fonts';
import { COLOURS, SIZES } from './style';

export interface Span {
  text: string;
  font?: FontName;
  size?: number;
  colour?: string;
  subscript?: boolean;
}

/** A line feed starts a new line. */
export type Text = string | Span | (string | Span)[];

export type Align = 'left' | 'right';

interface Style {
  font: FontName;
  size: number;
  colour: string;
  /** How far below the line it sits. */
  drop: number;
}

interface Piece {
  text: string;
  style: Style;
  width: number;
}

export interface Line {
  pieces: Piece[];
  width: number;
  height: number;
}

const LEADING = 1.4;
const SUBSCRIPT_SCALE = 0.74;

/** A line may end after a space or a line feed, or after a formula's multiplication dot. */
const BREAK = /(?<=[ \n·])/;
const ENDS_WORD = /[ \n·]$/;
const LETTERS = /\[U\+\w+\]|\P{M}\p{M}*|\p{M}+/gu;

const widthOf = (pieces: Piece[]) => pieces.reduce((sum, { width }) => sum + width, 0);

/** Breaks text of mixed styles into lines, and draws them. PDFKit's own wrapping takes one style. */
export class Typesetter {
  /** Whether any character so far has had to be given by its number. */
  substituted = false;

  constructor(private readonly doc: PDFKit.PDFDocument) {}

  private measure(text: string, style: Style): Piece {
    const width = this.doc.font(style.font, style.size).widthOfString(text.replace('\n', ''));
    return { text, style, width };
  }

  /** Each word is the pieces that stay together, such as a symbol and its subscript. */
  private words(content: Text) {
    const words: Piece[][] = [[]];
    for (const part of [content].flat()) {
      const span: Span = typeof part === 'string' ? { text: part } : part;
      const { size = SIZES.body, colour = COLOURS.ink } = span;
      const { text, font, substituted } = drawable(span.text, span.font ?? 'regular');
      this.substituted ||= substituted;
      const style = span.subscript
        ? { font, colour, size: size * SUBSCRIPT_SCALE, drop: size * 0.18 }
        : { font, colour, size, drop: 0 };
      for (const fragment of text.split(BREAK).filter(Boolean)) {
        words.at(-1)!.push(this.measure(fragment, style));
        if (ENDS_WORD.test(fragment)) words.push([]);
      }
    }
    return words;
  }

  private letters(word: Piece[]) {
    return word.flatMap(({ text, style }) =>
      (text.match(LETTERS) ?? []).map((letter) => [this.measure(letter, style)]),
    );
  }

  /** Nothing is cut: a word wider than `width` continues on the next line. */
  lines(content: Text, width: number): Line[] {
    const words = this.words(content).flatMap((word) =>
      widthOf(word) > width ? this.letters(word) : [word],
    );
    const lines: Piece[][] = [];
    for (const word of words.filter((pieces) => pieces.length > 0)) {
      const line = lines.at(-1);
      const isOpen = line && !line.at(-1)!.text.endsWith('\n');
      if (isOpen && widthOf(line) + widthOf(word) <= width) line.push(...word);
      else lines.push([...word]);
    }
    return lines.map((pieces) => ({
      pieces,
      width: widthOf(pieces),
      height: LEADING * Math.max(...pieces.map(({ style }) => style.size)),
    }));
  }

  /** One line, which ends in an ellipsis if the text is longer. */
  shortened(span: Span, width: number): Line[] {
    const whole = { ...span, text: span.text.replace(/\s+/g, ' ') };
    const [first, ...rest] = this.lines(whole, width - (span.size ?? SIZES.body));
    const kept = first?.pieces.map(({ text }) => text).join('') ?? '';
    return this.lines({ ...span, text: rest.length > 0 ? `${kept.trimEnd()}…` : kept }, Infinity);
  }

  draw(lines: Line[], box: { x: number; y: number; width: number }, align: Align = 'left') {
    let top = box.y;
    for (const { pieces, width, height } of lines) {
      let x = align === 'right' ? box.x + box.width - width : box.x;
      const run: Piece[] = [];
      for (const [index, piece] of pieces.entries()) {
        run.push(piece);
        if (pieces[index + 1]?.style === piece.style) continue;
        const { font, size, colour, drop } = piece.style;
        const text = run.map((each) => each.text.replace('\n', '')).join('');
        this.doc.font(font, size).fillColor(colour);
        this.doc.text(text, x, top + 0.75 * height + drop, {
          lineBreak: false,
          baseline: 'alphabetic',
        });
        x += widthOf(run.splice(0));
      }
      top += height;
    }
  }
}

export function heightOf(lines: Line[]) {
  return lines.reduce((sum, { height }) => sum + height, 0);
}
