import type { CostItem } from '@quoin/contract/costs';
import type { EstimateLine, LineRequest } from '@quoin/contract/estimateLines';
import { CostBook, ITEM_COLUMNS } from '../costs/models';
import { readItemsAsSeen } from '../costs/pastItems';
import { bookKey } from '../costs/search/words';
import { runSql, type Connection } from '../db/sql';
import { Project } from '../projects/models';
import { openItems } from './bookItems';
import { readLastUses } from './lines';

type Named = { costItemId?: string | null; edition?: number | null; unit?: string };

/** Lines that somebody wants priced. */
interface Sent {
  userId: string;
  lines: LineRequest[];
  /** A new estimate may be a copy of one from before the project changed book. */
  isNew: boolean;
}

function namedBy<Item extends Named>(lines: (Item & { buildUp?: Item[] })[]) {
  return lines
    .flatMap((line) => [line, ...(line.buildUp ?? [])])
    .filter((item): item is typeof item & { costItemId: string } => Boolean(item.costItemId));
}

/** A book that one of the user's projects has, or that this project has priced from. */
async function couldHaveSeen(
  connection: Connection,
  bind: { bookId: string; userId: string; projectId: string },
) {
  const rows = await runSql(
    connection,
    `SELECT FROM projects JOIN memberships ON project_id = projects.id
     WHERE user_id = $userId AND cost_book_id = $bookId
     UNION ALL
     SELECT FROM estimates JOIN estimate_lines ON estimate_id = estimates.id,
       jsonb_path_query(line::jsonb, '$.**.costItemId') used, cost_items item
     WHERE project_id = $projectId AND item.id = (used #>> '{}')::uuid AND book_id = $bookId
     LIMIT 1`,
    bind,
  );
  return rows.length > 0;
}

/** The states that `sent` names and today's book does not have. */
async function findEarlier(
  connection: Connection,
  { id: projectId, currency }: Project,
  today: Map<string | null, CostItem>,
  saved: EstimateLine[],
  { userId, lines, isNew }: Sent,
) {
  const named = namedBy<Named>(lines)
    .map(({ costItemId: id, edition, unit }) => ({ id, edition, unit }))
    .filter(({ id, edition, unit }) =>
      edition
        ? edition !== today.get(id)?.edition
        : unit && today.has(id) && unit !== today.get(id)?.unit,
    );
  const states = (await readItemsAsSeen(connection, named)).filter((item) => item !== undefined);
  const seen: CostItem[] = [];
  for (const bookId of new Set(states.map((item) => item.bookId))) {
    if (!(await couldHaveSeen(connection, { bookId, userId, projectId }))) continue;
    seen.push(...states.filter((item) => item.bookId === bookId && item.currency === currency));
  }

  const savedItems = new Map(saved.map((line) => [line.id, line.costItemId]));
  const unseen = lines
    .flatMap(({ id, costItemId, edition }) =>
      costItemId && !edition && savedItems.get(id) !== costItemId ? costItemId : [],
    )
    .filter((id) => isNew || today.has(id));
  return { seen, lastUsed: await readLastUses(connection, projectId, unseen) };
}

/** Reads what it takes to price `sent` over `saved`, and to flag either against the book. */
export async function findItems(
  connection: Connection,
  projectId: string,
  saved: EstimateLine[],
  sent?: Sent,
) {
  const options = { raw: true, rejectOnEmpty: true, transaction: connection.transaction } as const;
  const project = await Project.findByPk(projectId, options);
  const bookId = project.costBookId;
  const today = new Map<string | null, CostItem>();
  async function readToday(column: 'id' | 'code_key', values: string[]) {
    const items = await runSql<CostItem>(
      connection,
      `SELECT ${ITEM_COLUMNS} FROM cost_items item
       WHERE book_id = $bookId AND ${column} = ANY ($values)`,
      { bookId, values: [...new Set(values)] },
    );
    for (const item of items) today.set(item.id, item);
  }

  const kept = namedBy<Named & { code: string }>(saved);
  await readToday(
    'id',
    [...kept, ...namedBy<Named>(sent?.lines ?? [])].map((item) => item.costItemId),
  );
  const { seen = [], lastUsed = [] } = sent
    ? await findEarlier(connection, project, today, saved, sent)
    : {};

  // An item of a book that the project does not use can be found in its own only by code.
  const strays = [
    ...kept,
    ...lastUsed,
    ...seen.map(({ id, code }) => ({ costItemId: id, code })),
  ].filter(({ costItemId }) => !today.has(costItemId));
  if (bookId && strays.length > 0) {
    const { number } = await CostBook.findByPk(bookId, options);
    await readToday(
      'code_key',
      strays.map(({ code }) => bookKey(number, code)),
    );
  }
  return openItems({ today: [...today.values()], seen, lastUsed });
}
