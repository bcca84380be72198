import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';

export interface Connection {
  db: Sequelize;
  transaction?: Transaction;
}

/** Runs SQL whose values are bound by name, as `$name`. */
export function runSql<Row extends object>(
  { db, transaction }: Connection,
  sql: string,
  bind?: Record<string, unknown>,
) {
  return db.query<Row>(sql, { bind, transaction, type: QueryTypes.SELECT });
}

/** One array for each field, as `unnest` takes them. */
export function toColumns<Row extends object>(rows: Row[]) {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  return Object.fromEntries(fields.map((field) => [field, rows.map((row) => row[field])]));
}

/** An item as the API gives it, from `cost_items item`. */
export const ITEM_COLUMNS = `item.id, item.code, item.description, item.unit, item.category,
  item.rate, item.rate_date AS "rateDate"`;
