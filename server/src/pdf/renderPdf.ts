import { buffer } from 'node:stream/consumers';
import type { Project } from '@quoin/contract/projects';
import { BatchedDocument } from './batchedDocument';
import { NOTICE_HEIGHT, Pages, type Heading } from './pages';
import { SUBSTITUTION_NOTE } from './runs';
import { hanFamilyOf } from './scriptFonts';
import { COLOURS, SIZES, SMALL } from './style';
import { projectTitle } from './titleBlock';
import { Typesetter, type Align, type Span, type Text } from './typesetter';

/** What every page carries. */
interface Frame extends Heading {
  /** The document's title, as a PDF reader shows it. */
  title: string;
  /** Named at the top left. */
  project: Project;
  /** At the bottom, beside the page number. */
  footer: string;
}

/** PDFKit's separately published types do not know the second option. */
const COMPRESSED_OBJECTS = { pdfVersion: '1.5', objectStreams: true } as const;

type Label = Omit<Span, 'text'> & { text: Text };

function drawFrame(pages: Pages, { project, header, footer, notice }: Frame, pageNumber: string) {
  const { left, width, typesetter } = pages;

  function write({ text, ...look }: Label, y: number, share: number, align?: Align, x = left) {
    const lines = typesetter.shortened(text, { ...SMALL, ...look }, share * width);
    pages.place(lines, { x, y, width }, align);
  }

  write({ text: projectTitle(project) }, 36, 0.44);
  write({ text: header }, 36, 0.54, 'right');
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
  write: (pages: Pages) => void,
  onDrawn?: (share: number) => void,
): Promise<Uint8Array> {
  const doc = new BatchedDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    ...COMPRESSED_OBJECTS,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: frame.title, Creator: 'Quoin' },
  });
  const typesetter = new Typesetter(doc, hanFamilyOf(frame.project.currency));
  const pages = new Pages(typesetter, frame);
  write(pages);
  pages.revisit(({ header, notice }, number, count) =>
    drawFrame(pages, { ...frame, header, notice }, `Page ${number} of ${count}`),
  );

  for (const [index, { strokes }] of pages.sheets.entries()) {
    doc.addPage();
    for (const stroke of strokes.splice(0)) stroke(doc);
    doc.finishPage();
    onDrawn?.(index / pages.sheets.length);
  }
  doc.end();
  return buffer(doc);
}
