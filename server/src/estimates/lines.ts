import type { Sequelize, Transaction } from 'sequelize';
import { CostBook, CostItem } from '../costs/models';
import { bookKey } from '../costs/search/words';
import { Project } from '../projects/models';
import { EstimateLine } from './models';
import { price, type Content, type SavedLine } from './pricing';

const ITEM_FIELDS = ['code', 'description', 'unit', 'rate', 'rateDate'] as const;
const LINE_FIELDS = ['id', 'costItemId', 'quantity', 'note', ...ITEM_FIELDS] as const;

export function readLines(estimateId: string, transaction?: Transaction): Promise<SavedLine[]> {
  return EstimateLine.findAll({
    attributes: [...LINE_FIELDS],
    where: { estimateId },
    order: ['position'],
    raw: true,
    transaction,
  });
}

export async function replaceLines(
  db: Sequelize,
  estimateId: string,
  lines: SavedLine[],
  transaction: Transaction,
) {
  await EstimateLine.destroy({ where: { estimateId }, transaction });
  const columns = LINE_FIELDS.map((field) => [field, lines.map((line) => line[field])]);
  await db.query(
    `INSERT INTO estimate_lines (estimate_id, id, cost_item_id, quantity, note,
       code, description, unit, rate, rate_date, position)
     SELECT $estimateId, * FROM unnest($id::uuid[], $costItemId::uuid[], $quantity::numeric[],
       $note::text[], $code::text[], $description::text[], $unit::text[], $rate::numeric[],
       $rateDate::date[]) WITH ORDINALITY`,
    { bind: { estimateId, ...Object.fromEntries(columns) }, transaction },
  );
}

/** Prices `content` from the project's cost book as it is today. */
export async function priceFromBook(
  content: Content & { projectId: string },
  saved: SavedLine[],
  transaction?: Transaction,
) {
  const options = { raw: true, transaction };
  const project = await Project.findByPk(content.projectId, { ...options, rejectOnEmpty: true });
  const bookId = project.costBookId;
  if (!bookId) return price(content, saved, []);

  const findItems = async (field: 'id' | 'codeKey', values: string[]) => {
    const items = await CostItem.findAll({
      ...options,
      attributes: ['id', ...ITEM_FIELDS],
      where: { bookId, [field]: [...new Set(values)] },
    });
    return items.map((item) => ({ ...item, costItemId: item.id }));
  };

  const named = await findItems(
    'id',
    content.lines.map((line) => line.costItemId),
  );
  const found = new Set(named.map((item) => item.costItemId));
  // A line from a book that the project no longer uses can be found in this one only by its code.
  const strays = saved.filter((line) => !found.has(line.costItemId));
  if (strays.length === 0) return price(content, saved, named);

  const book = await CostBook.findByPk(bookId, { ...options, rejectOnEmpty: true });
  const namesakes = await findItems(
    'codeKey',
    strays.map((line) => bookKey(book.number, line.code)),
  );
  return price(content, saved, [...named, ...namesakes]);
}
