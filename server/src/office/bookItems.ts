import { DEFAULT_PAGE_SIZE } from '@quoin/contract/common';
import { Op } from 'sequelize';
import { z } from 'zod';
import { CostItem } from '../costs/models';
import { readCursor, toPage } from '../http/paging';
import type { Texts } from './forms';

/** A book's items in its own order, whether or not a project uses it. */
export async function listBookItems(bookId: string, { q = '', cursor }: Texts) {
  const like = { [Op.iLike]: `%${q.trim().replace(/[\\%_]/g, '\\$&')}%` };
  const items = await CostItem.findAll({
    where: {
      bookId,
      ordinal: { [Op.gt]: readCursor(cursor, z.int32()) ?? -1 },
      [Op.or]: [{ code: like }, { description: like }],
    },
    order: ['ordinal'],
    limit: DEFAULT_PAGE_SIZE + 1,
    raw: true,
  });
  return toPage(
    items,
    DEFAULT_PAGE_SIZE,
    ({ ordinal }) => ordinal,
    (item) => item,
  );
}
