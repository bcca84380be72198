import { DISCLAIMER, type CalcRevision } from '@quoin/contract/calculations';
import type { Project } from '@quoin/contract/projects';
import { drawLetterhead, type Letterhead } from '../../pdf/letterhead';
import type { Pages } from '../../pdf/pages';
import { renderPdf } from '../../pdf/renderPdf';
import { drawScope, drawTitle } from './frontMatter';
import { drawInputs } from './inputs';
import { drawPhotos, type ReportPhoto } from './photos';
import { drawSummary } from './summary';
import { drawVerdict } from './verdict';
import { drawChecks, drawWorking } from './working';

export interface Report {
  firm: Letterhead;
  project: Project;
  title: string;
  currentRevision: number;
  isOutOfDate: boolean;
  revision: CalcRevision;
  previous?: CalcRevision;
  photos?: ReportPhoto[];
}

/** The warning that each of its pages must carry, if any. */
export function noticeOf({ revision: { number }, currentRevision, isOutOfDate }: Report) {
  if (isOutOfDate) return 'Out of date. A value that this revision draws on has changed since.';
  return number < currentRevision
    ? `Superseded by revision ${currentRevision}. This is revision ${number}, kept for the record.`
    : undefined;
}

/** From the top of a page. The first is all that a reader needs, and a checker reads on. */
export function drawReport(pages: Pages, report: Report) {
  const { firm, isOutOfDate, revision, previous, photos = [] } = report;
  drawLetterhead(pages, firm);
  drawTitle(pages, report);
  drawVerdict(pages, revision.checks, isOutOfDate);
  drawSummary(pages, revision, isOutOfDate);
  drawScope(pages, revision);
  drawInputs(pages, revision, previous);
  drawWorking(pages, revision);
  drawChecks(pages, revision.checks, isOutOfDate);
  drawPhotos(pages, photos);
}

export function writeReport(report: Report) {
  const { project, title, revision } = report;
  const { number } = revision;
  return renderPdf(
    {
      title: `${title}, revision ${number}`,
      project,
      header: [`Revision ${number} · `, title],
      footer: DISCLAIMER,
      notice: noticeOf(report),
    },
    (pages) => drawReport(pages, report),
  );
}
