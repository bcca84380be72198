import type { Pages } from './pages';
import { COLOURS, SIZES, small } from './style';
import { heightOf } from './typesetter';

/** Who issues a document. Any part may be empty. */
export interface Letterhead {
  name: string;
  address: string;
  contact: string;
  /** A PNG. */
  logo: Uint8Array | null;
}

const LOGO = { width: 170, height: 56 };
const GAP = 16;

/** The logo or else the name on the left, and the rest on the right. */
export function drawLetterhead(pages: Pages, { name, address, contact, logo }: Letterhead) {
  if (!name && !logo) return;
  const { left, y, typesetter } = pages;
  const half = (pages.width - GAP) / 2;
  const title = { font: 'semibold', size: SIZES.heading } as const;
  const details = small([address, contact].filter(Boolean).join('\n'));

  const rightLines = typesetter.lines(
    logo && name ? [{ text: `${name}\n`, ...title }, details] : details,
    half,
  );
  const leftLines = logo ? [] : typesetter.lines({ text: name, ...title, size: 15 }, half);
  pages.place(rightLines, { x: left + half + GAP, y, width: half }, 'right');
  pages.place(leftLines, { x: left, y, width: half });
  if (logo) {
    // PDFKit embeds an image that is given as text once, however many pages show it.
    const image = `data:image/png;base64,${Buffer.from(logo).toString('base64')}`;
    pages.paint((doc) => doc.image(image, left, y, { fit: [LOGO.width, LOGO.height] }));
  }

  pages.space(Math.max(logo ? LOGO.height : heightOf(leftLines), heightOf(rightLines)) + 10);
  pages.rule(COLOURS.rule);
  pages.space(12);
}
