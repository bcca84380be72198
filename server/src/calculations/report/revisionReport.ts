import type { Role } from '@quoin/contract/projects';
import { readLetterhead } from '../../firm/firm';
import type { FileReply } from '../../http/fileReply';
import { readLinkedPhotos } from '../../marks/markedFiles';
import { readProject } from '../../projects/projects';
import type { Services } from '../../services';
import { findCalculation } from '../calculations';
import { readRevision } from '../revisions';
import { reportPdf } from './tasks';

export async function revisionReport(
  services: Services,
  membership: { id: string; role: Role },
  calculationId: string,
  number: number,
  signal?: AbortSignal,
): Promise<FileReply> {
  const [firm, project, { title, currentRevision, outOfDate }, revision] = await Promise.all([
    readLetterhead(),
    readProject(membership),
    findCalculation(calculationId),
    readRevision(calculationId, number),
  ]);
  const previous = number > 1 ? await readRevision(calculationId, number - 1) : undefined;

  const isOutOfDate = outOfDate && number === currentRevision;
  const report = { firm, project, title, currentRevision, isOutOfDate, revision, previous };
  const photos = await readLinkedPhotos(services, project.id, {
    type: 'calculation',
    id: calculationId,
  });
  const bytes = await services.workers.run(reportPdf, { ...report, photos }, signal);
  // The revision comes before the title, so that shortening a long name never loses it.
  return { bytes, name: `${project.code} rev ${number} ${title}.pdf` };
}
