import { changesSince } from '@quoin/contract/calcParts';
import type { CalcRevision } from '@quoin/contract/calculations';
import { Op } from 'sequelize';
import { readHistory, readRevision } from '../calculations/revisions';
import { readLetterhead } from '../firm/firm';
import { readLinkedPhotos } from '../marks/markedFiles';
import { readProject } from '../projects/projects';
import type { Services } from '../services';
import { Pack } from './models';
import type { PackContent } from './pdf/content';
import { presenterOf, readPack } from './register';

async function readNotesBetween(from: CalcRevision, to: CalcRevision) {
  return (await readHistory(to.calculationId))
    .filter(({ number }) => number > from.number && number < to.number)
    .map(({ note }) => note)
    .reverse();
}

/** All that a pack prints. Revisions are read singly, so that other requests get in between. */
export async function readContent(services: Services, id: string): Promise<PackContent> {
  const pack = await readPack(id);
  const { projectId, number, issue } = pack;
  const earlier = await Pack.findAll({
    where: { projectId, number, issue: { [Op.lt]: issue } },
    order: ['issue'],
    raw: true,
  });

  const entries = [];
  for (const [index, issued] of pack.revisions.entries()) {
    const { calculationId, checkedByName, checkedAt } = issued;
    const revision = await readRevision(calculationId, issued.number);
    const from = pack.changes.find((change) => change.calculationId === calculationId)?.from;
    const previous =
      from && from !== issued.number ? await readRevision(calculationId, from) : undefined;
    const subject = { type: 'calculation', id: calculationId } as const;
    entries.push({
      ...issued,
      place: index + 1,
      // It may have been signed since, or its signature withdrawn.
      revision: { ...revision, checkedByName, checkedAt },
      previous,
      photos: pack.withPhotos ? await readLinkedPhotos(services, projectId, subject) : [],
      notesBetween: previous ? await readNotesBetween(previous, revision) : [],
      changes: previous && changesSince(previous, revision),
    });
  }
  return {
    firm: await readLetterhead(),
    project: await readProject({ id: projectId, role: 'viewer' }),
    pack,
    earlierIssues: earlier.map(await presenterOf(earlier)),
    entries,
  };
}
