import { DISCLAIMER } from '@quoin/contract/calculations';
import type { Role } from '@quoin/contract/projects';
import type { FileReply } from '../../http/fileReply';
import { renderPdf } from '../../pdf/renderPdf';
import { readProject } from '../../projects/projects';
import { findCalculation } from '../calculations';
import { readRevision } from '../revisions';
import { drawScope, drawTitle } from './frontMatter';
import { drawChecks, drawInputs, drawWorking } from './tables';
import { drawVerdict } from './verdict';

export async function revisionReport(
  membership: { id: string; role: Role },
  calculationId: string,
  number: number,
): Promise<FileReply> {
  const [project, { title, currentRevision }, revision] = await Promise.all([
    readProject(membership),
    findCalculation(calculationId),
    readRevision(calculationId, number),
  ]);
  const previous = number > 1 ? await readRevision(calculationId, number - 1) : undefined;

  const bytes = await renderPdf(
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
  // The revision comes before the title, so that shortening a long name never loses it.
  return { bytes, name: `${project.code} rev ${number} ${title}.pdf` };
}
