import { DISCLAIMER, type CalcRevision } from '@quoin/contract/calculations';
import type { Project } from '@quoin/contract/projects';
import { renderPdf } from '../../pdf/renderPdf';
import { drawScope, drawTitle } from './frontMatter';
import { drawChecks, drawInputs, drawLinks, drawWorking } from './tables';
import { drawVerdict } from './verdict';

interface Report {
  project: Project;
  title: string;
  currentRevision: number;
  isOutOfDate: boolean;
  revision: CalcRevision;
  previous?: CalcRevision;
}

function noticeOf({ revision: { number }, currentRevision, isOutOfDate }: Report) {
  if (isOutOfDate) return 'Out of date. A value that this revision draws on has changed since.';
  return number < currentRevision
    ? `Superseded by revision ${currentRevision}. This is revision ${number}, kept for the record.`
    : undefined;
}

export function writeReport(report: Report) {
  const { project, title, isOutOfDate, revision, previous } = report;
  const { number } = revision;
  return renderPdf(
    {
      title: `${title}, revision ${number}`,
      project,
      header: [`Revision ${number} · `, title],
      footer: DISCLAIMER,
      notice: noticeOf(report),
    },
    (pages) => {
      drawTitle(pages, title, project, revision);
      drawVerdict(pages, revision.checks, isOutOfDate);
      drawScope(pages, revision);
      drawInputs(pages, revision, previous);
      drawLinks(pages, revision);
      drawWorking(pages, revision);
      drawChecks(pages, revision.checks);
    },
  );
}
