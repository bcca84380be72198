import { across, put, ruled, words, type Cell } from '../../calculations/report/blocks';
import type { Pages } from '../../pdf/pages';
import type { Text } from '../../pdf/typesetter';

export interface ContentsLine {
  /** The bookmark that it leads to. */
  bookmark: string;
  place: string;
  title: Text;
  remark: Text;
}

/** Each line is a link, and is given its page once the whole pack has been laid out. */
export function drawContents(pages: Pages, lines: ContentsLine[]) {
  const { left, width } = pages;
  for (const { bookmark, place, title, remark } of lines) {
    const pageNumber: Cell = (room) => ({
      height: 0,
      draw: (x, y) =>
        pages.afterwards(() =>
          words(pages, String(pages.pageOf(bookmark)), 'right')(room).draw(x, y),
        ),
    });
    const cells = [...[place, title, remark].map((text) => words(pages, text)), pageNumber];
    const row = ruled(pages, across([26, width - 256, 200, 30], cells), width, 3);
    put(pages, row);
    const top = pages.y - row.height;
    pages.afterwards(() => pages.linkTo(bookmark, [left, top, width, row.height]));
  }
}
