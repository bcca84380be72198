import { DISCLAIMER, type CalcRevision } from '@quoin/contract/calculations';
import type { Project } from '@quoin/contract/projects';
import { renderPdf } from '../../pdf/renderPdf';
import { drawScope, drawTitle } from './frontMatter';
import { drawChecks, drawInputs, drawWorking } from './tables';
import { drawVerdict } from './verdict';

interface Report {
  project: Project;
  title: string;
  currentRevision: number;
  revision: CalcRevision;
  previous?: CalcRevision;
}

export function writeReport({ project, title, currentRevision, revision, previous }: Report) {
  const { number } = revision;
  return renderPdf(
    {
      title: `${title}, revision ${number}`,
      project,
      header: [`Revision ${number} · `, title],
      footer: DISCLAIMER,
      notice:
        number < currentRevision
          ? `Superseded by revision ${currentRevision}. This is revision ${number}, kept for the record.`
          : undefined,
    },
    (pages) => {
      drawTitle(pages, title, project, revision);
      drawVerdict(pages, revision.checks);
      drawScope(pages, revision);
      drawInputs(pages, revision, previous);
      drawWorking(pages, revision);
      drawChecks(pages, revision.checks);
    },
  );
}
