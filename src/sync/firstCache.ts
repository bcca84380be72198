import type { Change } from '@quoin/contract/changes';
import { z } from 'zod';

// The cache's first format, of releases 1.0 and 1.1, held each reply under its path. The shapes here
// are those of that time, and give records of format 1.

const withId = z.looseObject({ id: z.string() });
const rowsSchema = z.array(withId.extend({ version: z.number(), removed: z.boolean() }));
const overviewSchema = z.looseObject({ followedSince: z.string(), changedRows: rowsSchema });
const billSchema = z.object({ followedSince: z.string(), rows: rowsSchema });
const budgetSchema = z.object({
  lines: z.array(z.looseObject({ costCode: z.string() })),
  totals: z.unknown(),
});

export const firstIndexSchema = z.object({
  entries: z.record(z.string(), z.object({ fetchedAt: z.number() })),
});

const REVISION_PATH = /^\/calculations\/([^/]+)\/revisions\/(\d+)$/;
const ESTIMATE_PATH = /^\/estimates\/([^/]+)$/;
const LIST_TYPES: Partial<Record<string, string>> = {
  calculations: 'calculation',
  estimates: 'estimateSummary',
  packages: 'package',
  attachments: 'attachment',
};

interface FirstCache {
  projectId: string;
  paths: string[];
  read(path: string): Promise<unknown>;
}

interface Found {
  changes: Change[];
  /** The kinds of which these are all the records. */
  wholeTypes: string[];
}

function listed(type: string, records: { id: string }[]): Found {
  const changes = records.map((record, order) => ({ type, id: record.id, record, order }));
  return { changes, wholeTypes: [type] };
}

async function bill({ projectId, read }: FirstCache) {
  const { followedSince, rows } = billSchema.parse(await read(`/projects/${projectId}/boq-rows`));
  const overview = overviewSchema.parse(await read(`/projects/${projectId}/boq-summary`));
  // Rows of an earlier import would not add up to the overview's totals.
  if (followedSince !== overview.followedSince) return { changes: [], wholeTypes: [] };
  const changed = new Map(overview.changedRows.map((row) => [row.id, row]));
  const latest = rows.map((row) => {
    const change = changed.get(row.id);
    return change && change.version > row.version ? change : row;
  });
  return listed(
    'boqRow',
    latest.filter(({ removed }) => !removed),
  );
}

function budget(id: string, { lines, totals }: z.infer<typeof budgetSchema>): Found {
  const changes = lines.map((record, order) => {
    return { type: 'budgetLine', id: record.costCode, record, order };
  });
  return {
    changes: [...changes, { type: 'budgetTotals', id, record: totals }],
    wholeTypes: ['budgetLine', 'budgetTotals'],
  };
}

/** The records in the reply stored under `path`, or undefined if it is one that no feed carries. */
export async function recordsAt(path: string, cache: FirstCache): Promise<Found | undefined> {
  const { projectId, paths, read } = cache;
  const one = async (type: string, id: string, wholeTypes: string[] = []) => ({
    changes: [{ type, id, record: await read(path) }],
    wholeTypes,
  });

  const [, estimateId] = ESTIMATE_PATH.exec(path) ?? [];
  if (estimateId) return one('estimate', estimateId);

  const [, calculationId, number] = REVISION_PATH.exec(path) ?? [];
  if (calculationId) {
    const hasLater = paths
      .map((other) => REVISION_PATH.exec(other) ?? [])
      .some(([, id, other]) => id === calculationId && Number(other) > Number(number));
    return hasLater ? undefined : one('currentRevision', calculationId);
  }

  const list = path.replace(`/projects/${projectId}/`, '');
  const type = LIST_TYPES[list];
  if (type) return listed(type, z.array(withId).parse(await read(path)));
  if (list === 'boq-summary') return one('boqSummary', projectId, ['boqSummary']);
  if (list === 'boq-rows') return bill(cache);
  return list === 'budget' ? budget(projectId, budgetSchema.parse(await read(path))) : undefined;
}
