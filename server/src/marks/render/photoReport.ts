import { DEFECT_NAMES, type Attachment } from '@quoin/contract/attachments';
import { SUBJECT_NAMES, type Subject } from '@quoin/contract/evidence';
import type { MarkShape } from '@quoin/contract/marks';
import type { Point, Size } from '@quoin/contract/points';
import type { Project } from '@quoin/contract/projects';
import { printedCopy } from '../../attachments/images';
import { drawLetterhead, type Letterhead } from '../../pdf/letterhead';
import { drawMarkedPhoto, fitted } from '../../pdf/marks';
import type { Pages } from '../../pdf/pages';
import { renderPdf } from '../../pdf/renderPdf';
import { COLOURS, small } from '../../pdf/style';
import { drawTitleBlock, writeTime } from '../../pdf/titleBlock';
import { heightOf, type Span } from '../../pdf/typesetter';
import { drawPin } from './sheet';

export interface ReportedPhoto extends Attachment {
  path: string;
  marks: MarkShape[];
  subjects: (Subject & { title: string })[];
  /** The page that it is pinned on. */
  plan?: Size & { name: string; path: string; point: Point };
}

export interface PhotoReport {
  firm: Letterhead;
  project: Project;
  madeBy: string;
  madeAt: string;
  photos: ReportedPhoto[];
}

const PHOTO_ROOM = { width: 300, height: 270 };
const PLAN_HEIGHT = 130;
const GAP = 14;
const MOST_LINKS_LISTED = 6;

const oneLine = (text: string, most: number) => {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, most).join('') + (letters.length > most ? '…' : '');
};

function describe(photo: ReportedPhoto, number: number): Span[] {
  const { caption, defect, category, takenAt, uploaderName, subjects, plan } = photo;
  const unlisted = subjects.length - MOST_LINKS_LISTED;
  const facts = [
    `Taken ${writeTime(takenAt)}`,
    `Added by ${uploaderName}, as a ${category} photo`,
    ...subjects
      .slice(0, MOST_LINKS_LISTED)
      .map(({ type, title }) => `${SUBJECT_NAMES[type]}: ${oneLine(title, 80)}`),
    ...(unlisted > 0 ? [`and ${unlisted} more`] : []),
    ...(plan ? [`Pinned on ${plan.name}`] : []),
  ];
  const colour = defect === 'open' ? COLOURS.fail : COLOURS.pass;
  return [
    { text: `${number}. ${oneLine(caption, Infinity) || 'No caption'}\n`, font: 'semibold' },
    ...(defect ? [{ text: `${DEFECT_NAMES[defect]}\n`, font: 'semibold', colour } as const] : []),
    small(facts.join('\n')),
  ];
}

function drawEntry(pages: Pages, photo: ReportedPhoto, number: number, jpegs: Map<string, Buffer>) {
  const { typesetter, left } = pages;
  const { plan } = photo;
  const column = { x: left + PHOTO_ROOM.width + GAP, width: pages.width - PHOTO_ROOM.width - GAP };
  const size = fitted(photo, PHOTO_ROOM);
  const lines = typesetter.lines(describe(photo, number), column.width);
  const planSize = plan && fitted(plan, { width: column.width, height: PLAN_HEIGHT });
  const planTop = heightOf(lines) + 4;
  const height = Math.max(size.height, planTop + (planSize?.height ?? 0));

  pages.space(GAP);
  pages.reserve(height);
  const { y } = pages;
  pages.place(lines, { ...column, y });
  pages.paint((doc) => {
    const canvas = { doc, typesetter };
    drawMarkedPhoto(canvas, { ...photo, jpeg: jpegs.get(photo.path)! }, [left, y], size);
    if (!plan || !planSize) return;
    const scale = planSize.width / plan.width;
    doc.save().translate(column.x, y + planTop);
    // As an address, so that PDFKit stores a plan once however many photos are pinned on it.
    doc.image(`data:image/jpeg;base64,${jpegs.get(plan.path)!.toString('base64')}`, 0, 0, planSize);
    doc.rect(0, 0, planSize.width, planSize.height).lineWidth(0.5).stroke(COLOURS.rule);
    drawPin(canvas, [plan.point[0] * scale, plan.point[1] * scale], 4, COLOURS.fail);
    doc.restore();
  });
  pages.space(height);
}

export async function writePhotoReport({ firm, project, madeBy, madeAt, photos }: PhotoReport) {
  const jpegs = new Map<string, Buffer>();
  for (const path of new Set(
    photos.flatMap(({ path, plan }) => (plan ? [path, plan.path] : path)),
  )) {
    jpegs.set(path, await printedCopy(path));
  }
  const [open, closed] = ['open', 'closed'].map(
    (state) => photos.filter(({ defect }) => defect === state).length,
  );
  const facts = {
    Photos: String(photos.length),
    ...((open || closed) && { Defects: `${open} open, ${closed} closed` }),
    Made: `${writeTime(madeAt)}, by ${madeBy}`,
  };
  const isMarked = photos.some(({ marks }) => marks.length > 0);
  const footer = isMarked ? 'Marks were added after the photos were taken.' : '';
  return renderPdf(
    { title: `${project.name}, photo report`, project, header: 'Photo report', footer },
    (pages) => {
      drawLetterhead(pages, firm);
      drawTitleBlock(pages, { kind: 'Photo report', title: project.name, facts });
      photos.forEach((photo, index) => drawEntry(pages, photo, index + 1, jpegs));
    },
  );
}
