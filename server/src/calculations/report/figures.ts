import { LABEL_SIZE, PENS, type Figure, type Ink, type Wash } from '@quoin/contract/calcFigure';
import type { Pages } from '../../pdf/pages';
import { COLOURS, small } from '../../pdf/style';
import { heightOf } from '../../pdf/typesetter';
import { across, stacked, type Block } from './blocks';

const TINTS: Record<Ink | Wash, string> = {
  line: COLOURS.ink,
  note: COLOURS.muted,
  load: COLOURS.accent,
  support: COLOURS.pass,
  warning: COLOURS.fail,
  paper: '#ffffff',
  solid: '#e4e7ec',
  ground: '#f7edd2',
  loadWash: '#e3eafd',
};

const CAPTION_HEIGHT = 16;
/** Any larger, and its lettering would outweigh the text. */
const MOST_SCALE = 0.8;
/** Any smaller, and it could not be read in print. */
const LEAST_SCALE = 0.52;

export function drawingBlock(pages: Pages, figure: Figure, scale: number): Block {
  const width = scale * figure.width;
  return {
    height: scale * figure.height,
    draw(x, y) {
      pages.paint((doc) => {
        for (const { pen, path } of figure.shapes) {
          const { stroke, fill, dash, width: weight = 0 } = PENS[pen];
          doc.save().translate(x, y).scale(scale).lineJoin('round').lineWidth(weight);
          if (dash) doc.dash(dash[0], { space: dash[1] });
          if (fill) doc.fillColor(TINTS[fill]);
          if (stroke) doc.strokeColor(TINTS[stroke]);
          doc.path(path)[fill && stroke ? 'fillAndStroke' : fill ? 'fill' : 'stroke']().restore();
        }
      });
      for (const label of figure.labels) {
        const span = {
          text: label.text,
          font: 'mono',
          size: scale * LABEL_SIZE,
          colour: TINTS[label.ink],
        } as const;
        const lines = pages.typesetter.lines(span, width).slice(0, 1);
        pages.place(lines, {
          x: x + scale * label.x,
          y: y + scale * label.y - 0.75 * heightOf(lines),
          width,
        });
      }
    },
  };
}

function figureBlock(pages: Pages, figure: Figure, scale: number, width: number): Block {
  const caption = pages.typesetter.lines(small(figure.title), Infinity);
  const drawing = drawingBlock(pages, figure, scale);
  return {
    height: CAPTION_HEIGHT + drawing.height,
    draw(left, y) {
      const centred = (own: number) => left + (width - own) / 2;
      pages.place(caption, { x: centred(caption[0]!.width), y, width });
      drawing.draw(centred(scale * figure.width), y + heightOf(caption) + 2);
    },
  };
}

/** The largest scale at which these stand one above another in `room`. */
function scaleFor(figures: Figure[], room: number) {
  const height = figures.reduce((sum, figure) => sum + figure.height, 0);
  return (room - figures.length * CAPTION_HEIGHT) / height;
}

/** In two columns, as large as `room` allows. Where that is too small to read, they need a page. */
export function figuresBlock(pages: Pages, figures: Figure[], room: number): Block {
  const fitted = (height: number) =>
    [0, ...figures.keys()]
      .map((last) => [figures.slice(0, last + 1), figures.slice(last + 1)])
      .map((columns) => ({
        columns,
        scale: Math.min(...columns.map((column) => scaleFor(column, height))),
      }))
      .reduce((best, other) => (other.scale > best.scale ? other : best));
  const { columns, scale } = fitted(
    fitted(room).scale < LEAST_SCALE ? pages.bottom - pages.top - 1 : room,
  );
  const used = columns.filter((column) => column.length > 0);
  return across(
    used.map(() => pages.width / used.length),
    used.map(
      (column) => (width) =>
        stacked(
          ...column.map((figure) =>
            figureBlock(
              pages,
              figure,
              Math.min(scale, MOST_SCALE, (width - 4) / figure.width),
              width,
            ),
          ),
        ),
    ),
    0,
  );
}
