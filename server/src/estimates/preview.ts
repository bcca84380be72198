import type {
  ChangesPreviewRequest,
  Estimate,
  EstimatePreviewRequest,
  EstimatePrices,
} from '@quoin/contract/estimates';
import { readUser } from '../auth/users';
import type { Connection } from '../db/sql';
import { notFound } from '../http/errors';
import { findNewest, findVersion, readOutline } from './estimates';
import { findItems } from './findItems';
import { readLastSaved, readLines, type NumberedLines } from './lines';
import { findMeasurements } from './measuredRows';
import type { EstimateVersion } from './models';
import { priceLines, type Content } from './pricing';
import { addUp, listResources } from './totals';

type Address = Pick<EstimatePreviewRequest, 'id' | 'projectId'>;

/** The caller was admitted to `projectId`, which says nothing about an id from another project. */
export async function findInProject(connection: Connection, { id, projectId }: Address) {
  const [newest] = await findNewest(connection, [id]);
  if (newest && newest.estimate.projectId !== projectId) throw notFound();
  return newest;
}

/** A line that `base` lacks but another version had comes back at the rate that it had there. */
async function priceOver(
  connection: Connection,
  userId: string,
  content: Content & Address,
  base?: EstimateVersion,
) {
  const before: NumberedLines = base ? await readLines(connection, base) : new Map();
  const wanted = new Set(content.lines.map(({ id }) => id));
  const saved = [...before.values()].filter(({ id }) => wanted.delete(id));
  if (base) saved.push(...(await readLastSaved(connection, content.id, [...wanted])));
  const book = await findItems(connection, content.projectId, saved, {
    userId,
    lines: content.lines,
    isNew: !base,
  });
  const measurements = await findMeasurements(connection, content.projectId, content.lines);
  const lines = priceLines(content, saved, book, measurements);
  return { before, lines, flagged: lines.map(book.flag).map(measurements.flag) };
}

/** The estimate as a save would give it, with its lines as they would be stored. */
export async function compose(
  connection: Connection,
  userId: string,
  request: EstimatePreviewRequest,
  newest?: EstimateVersion,
) {
  const { id, projectId, name } = request;
  const { before, lines, flagged } = await priceOver(connection, userId, request, newest);
  const outlineBefore = newest && (await readOutline(connection, newest));
  const { status = 'draft', sentVersion = null, archived = false } = newest?.estimate ?? {};
  const estimate: Estimate = {
    id,
    projectId,
    name,
    lineCount: lines.length,
    ...addUp(lines, request),
    lines: flagged,
    resources: listResources(lines),
    quote: request.quote ?? outlineBefore?.quote ?? {},
    serverVersion: newest?.number ?? 0,
    status,
    sentVersion,
    archived,
    syncState: 'synced',
    updatedAt: new Date().toISOString(),
    updatedByName: (await readUser(userId, connection.transaction)).displayName,
  };
  return { estimate, lines, before, outlineBefore };
}

export async function previewEstimate(
  connection: Connection,
  userId: string,
  request: EstimatePreviewRequest,
) {
  const newest = await findInProject(connection, request);
  return (await compose(connection, userId, request, newest)).estimate;
}

/** Neither the request nor the reply grows with the lines that have not changed. */
export async function previewChanges(
  connection: Connection,
  userId: string,
  request: ChangesPreviewRequest,
): Promise<EstimatePrices> {
  const { id, baseVersion, removed } = request;
  await findInProject(connection, request);
  const base = baseVersion > 0 ? await findVersion(connection, id, baseVersion) : undefined;
  const { before, lines, flagged } = await priceOver(connection, userId, request, base);
  const replaced = new Set([...removed, ...lines.map((line) => line.id)]);
  const others = [...before.values()].filter((line) => !replaced.has(line.id));
  return { ...addUp([...others, ...lines], request), lines: flagged };
}
