import type { ArchiveQuery, PageQuery } from '@quoin/contract/common';
import type { Estimate as EstimateReply, EstimateSummary } from '@quoin/contract/estimates';
import { col, Op, type FindOptions, type WhereOptions } from 'sequelize';
import { withUserName } from '../auth/users';
import type { Connection } from '../db/sql';
import { notFound } from '../http/errors';
import { pageBy } from '../http/paging';
import { findItems } from './findItems';
import { readLines } from './lines';
import { findMeasurements } from './measuredRows';
import { Estimate, EstimateVersion } from './models';
import { addUp, listResources } from './totals';

const IS_NEWEST = { number: { [Op.eq]: col('estimate.server_version') } };

function findVersions(options: FindOptions<EstimateVersion>) {
  const include = [withUserName('saver').include, { association: 'estimate' }];
  return EstimateVersion.findAll({ ...options, include, raw: false });
}

export function findNewest({ transaction }: Connection, estimateId: string[]) {
  const where: WhereOptions = { estimateId, ...IS_NEWEST };
  return findVersions({ where, order: [['estimate', 'number', 'DESC']], transaction });
}

/** The newest, unless a number is given. */
export async function findVersion(connection: Connection, estimateId: string, number?: number) {
  const { transaction } = connection;
  const [version] = await (number === undefined
    ? findNewest(connection, [estimateId])
    : findVersions({ where: { estimateId, number }, transaction }));
  if (!version) throw notFound(`This estimate has no version ${number}.`);
  return version;
}

/** The version that won, or else the newest, unless a number is given. */
export async function findVersionToBuild(
  scope: Connection & { projectId: string },
  id: string,
  number?: number,
) {
  const { projectId, transaction } = scope;
  const estimate = await Estimate.findOne({ where: { id, projectId }, raw: true, transaction });
  if (!estimate) throw notFound();
  const { status, sentVersion, serverVersion } = estimate;
  return findVersion(scope, id, number ?? (status === 'won' ? sentVersion! : serverVersion));
}

export function summarise(version: EstimateVersion): EstimateSummary {
  const { id, projectId, status, sentVersion, archived } = version.estimate;
  const { name, lineCount, subtotal, markups, total, oldestRateDate } = version;
  return {
    id,
    projectId,
    name,
    lineCount,
    subtotal,
    markups,
    total,
    oldestRateDate,
    serverVersion: version.number,
    status,
    sentVersion,
    archived,
    syncState: 'synced',
    updatedAt: version.savedAt.toISOString(),
    updatedByName: version.saver.displayName,
  };
}

/** Newest first by creation, which never changes, so that no estimate slips between two pages. */
export async function listEstimates(
  connection: Connection,
  projectId: string,
  { archived = false, ...query }: ArchiveQuery,
) {
  const page = pageBy('number', 'DESC', query);
  const rows = await Estimate.findAll(page.where({ projectId, archived }));
  const { items: ids, nextCursor } = page.of(rows, ({ id }) => id);
  return { items: (await findNewest(connection, ids)).map(summarise), nextCursor };
}

/** Every estimate of a project that is not archived, newest first. */
export async function readEstimateSummaries(connection: Connection, projectId: string) {
  const { transaction } = connection;
  const rows = await Estimate.findAll({ where: { projectId, archived: false }, transaction });
  return (
    await findNewest(
      connection,
      rows.map(({ id }) => id),
    )
  ).map(summarise);
}

export async function listVersions(estimateId: string, query: PageQuery) {
  const page = pageBy('number', 'DESC', query);
  return page.of(await findVersions(page.where({ estimateId })), summarise);
}

export async function readOutline({ transaction }: Connection, version: EstimateVersion) {
  if (version.outline) return version.outline;
  const { estimateId, number } = version;
  const { outline } = await EstimateVersion.findOne({
    attributes: ['outline'],
    where: { estimateId, number: { [Op.lt]: number }, outline: { [Op.not]: null } },
    order: [['number', 'DESC']],
    rejectOnEmpty: true,
    transaction,
  });
  return outline!;
}

/** A version as it was saved, and where the project's cost book and drawings differ from it today. */
export async function withLines(
  connection: Connection,
  version: EstimateVersion,
): Promise<EstimateReply> {
  const summary = summarise(version);
  const { sections, quote } = await readOutline(connection, version);
  const lines = [...(await readLines(connection, version)).values()];
  const book = await findItems(connection, summary.projectId, lines);
  const measurements = await findMeasurements(connection, summary.projectId, lines);
  const sums = addUp(lines, { sections });
  return {
    ...sums,
    ...summary,
    lines: lines.map(book.flag).map(measurements.flag),
    resources: listResources(lines),
    quote,
  };
}

export async function readEstimate(connection: Connection, id: string, number?: number) {
  return withLines(connection, await findVersion(connection, id, number));
}
