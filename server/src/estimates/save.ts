import { bookPricedItems } from '@quoin/contract/estimateLines';
import type {
  EstimateChange,
  Estimate as EstimateReply,
  EstimateRequest,
} from '@quoin/contract/estimates';
import { estimateKind } from '@quoin/contract/records';
import { stringify } from 'safe-stable-stringify';
import { Op } from 'sequelize';
import { lockName, type Connection } from '../db/sql';
import { conflict, notFound, refusedField } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import { findVersion, summarise, withLines } from './estimates';
import { storeLines } from './lines';
import { measurementIdsOf } from './measuredRows';
import { Estimate, EstimateVersion } from './models';
import { compose, findInProject } from './preview';

/** A row lock could not make two creates of one id take turns: there is no row yet. */
const lockEstimate = (connection: Required<Connection>, id: string) =>
  lockName(connection, `estimate ${id}`);

function log(
  { transaction }: Required<Connection>,
  { id, projectId }: Pick<Estimate, 'id' | 'projectId'>,
  deed: string,
) {
  logChange({ projectId, transaction }, estimateKind, [id]);
  logDeed({ projectId, transaction }, deed);
}

export async function saveEstimate(
  connection: Required<Connection>,
  userId: string,
  request: EstimateRequest,
): Promise<EstimateReply> {
  const { transaction } = connection;
  const { id, projectId, name, baseVersion } = request;
  await lockEstimate(connection, id);
  const newest = await findInProject(connection, request);
  if (!newest && baseVersion > 0) throw notFound();
  if (newest && newest.number !== baseVersion) {
    throw conflict(
      `${newest.saver.displayName} saved version ${newest.number} of this estimate first.`,
      await withLines(connection, newest),
    );
  }

  const { estimate, lines, before, outlineBefore } = await compose(
    connection,
    userId,
    request,
    newest,
  );
  const serverVersion = baseVersion + 1;
  const itemCodes = [...new Set(lines.flatMap(bookPricedItems).map(({ code }) => code))];
  const outline = { sections: request.sections ?? [], quote: estimate.quote };
  // Work that was queued before a colleague archived the estimate brings it back.
  if (newest) await newest.estimate.update({ serverVersion, archived: false }, { transaction });
  else await Estimate.create({ id, projectId, serverVersion, itemCodes }, { transaction });
  // Writing the same long list again would leave a dead copy of it on the disk for each version.
  for (const [list, values] of Object.entries({
    itemCodes,
    measurementIds: measurementIdsOf(lines),
  })) {
    await Estimate.update(
      { [list]: values },
      { where: { id, [list]: { [Op.ne]: values } }, transaction },
    );
  }
  await EstimateVersion.create(
    {
      ...estimate,
      estimateId: id,
      number: serverVersion,
      lineRuns: await storeLines(connection, id, lines, before),
      outline: stringify(outline) === stringify(outlineBefore) ? null : outline,
      savedBy: userId,
      savedAt: new Date(estimate.updatedAt),
    },
    { returning: false, transaction },
  );

  log(
    connection,
    request,
    `${newest ? `saved version ${serverVersion} of` : 'created'} the estimate ${name}`,
  );
  return { ...estimate, serverVersion, archived: false };
}

export async function changeEstimate(
  connection: Required<Connection>,
  id: string,
  change: EstimateChange,
) {
  await lockEstimate(connection, id);
  const newest = await findVersion(connection, id);
  const { estimate, name, number } = newest;
  if ((change.sentVersion ?? 0) > number) {
    throw refusedField('sentVersion', `This estimate has no version ${change.sentVersion}.`);
  }

  const { status = estimate.status, archived = estimate.archived } = change;
  const sentBefore = change.status === 'sent' ? null : estimate.sentVersion;
  const sentVersion = status === 'draft' ? null : (change.sentVersion ?? sentBefore ?? number);
  const deed =
    archived === estimate.archived
      ? `marked version ${sentVersion ?? number} of the estimate ${name} as ${status}`
      : `${archived ? 'archived' : 'restored'} the estimate ${name}`;
  estimate.set({ status, sentVersion, archived });
  if (estimate.changed()) log(connection, estimate, deed);
  await estimate.save({ transaction: connection.transaction });
  return summarise(newest);
}
