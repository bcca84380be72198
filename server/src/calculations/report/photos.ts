import { drawMarkedPhoto, fitted, type MarkedPhoto } from '../../pdf/marks';
import type { Pages } from '../../pdf/pages';
import { small } from '../../pdf/style';
import { writeTime } from '../../pdf/titleBlock';
import { across, gap, put, stacked, words, type Cell } from './blocks';

export interface ReportPhoto extends MarkedPhoto {
  caption: string;
  takenAt: string;
}

const HEIGHT = 184;

function photoCell(pages: Pages, photo: ReportPhoto): Cell {
  const { caption, takenAt } = photo;
  const { typesetter } = pages;
  return (width) => {
    const size = fitted(photo, { width, height: HEIGHT });
    const draw = (x: number, y: number) =>
      pages.paint((doc) =>
        drawMarkedPhoto({ doc, typesetter }, photo, [x, y + HEIGHT - size.height], size),
      );
    return stacked(
      { height: HEIGHT + 3, draw },
      words(pages, caption)(width),
      words(pages, small(writeTime(takenAt)))(width),
      gap(8),
    );
  };
}

export function drawPhotos(pages: Pages, photos: ReportPhoto[]) {
  if (photos.length === 0) return;
  pages.reserve(1.5 * HEIGHT);
  pages.heading('Photos');
  for (let index = 0; index < photos.length; index += 2) {
    const cells = photos.slice(index, index + 2).map((photo) => photoCell(pages, photo));
    put(pages, across([pages.width / 2 + 6, pages.width / 2 - 6], cells, 12));
  }
}
