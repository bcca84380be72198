import { QueryTypes, type BindOrReplacements, type Sequelize, type Transaction } from 'sequelize';

export interface Connection {
  db: Sequelize;
  transaction?: Transaction;
}

/** Runs SQL whose values are bound by name, as `$name`, or by position, as `$1`. */
export function runSql<Row extends object>(
  { db, transaction }: Connection,
  sql: string,
  bind?: BindOrReplacements,
) {
  return db.query<Row>(sql, { bind, transaction, type: QueryTypes.SELECT });
}

/** One array for each field, as `unnest` takes them. */
export function toColumns<Row extends object>(rows: Row[]) {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  return Object.fromEntries(fields.map((field) => [field, rows.map((row) => row[field])]));
}

export type LockMode = 'alone' | 'shared';

/** Locks a name until the transaction ends, where there is no one row to lock. */
export async function lockName(
  connection: Required<Connection>,
  name: string,
  mode: LockMode = 'alone',
) {
  const lock = mode === 'alone' ? 'pg_advisory_xact_lock' : 'pg_advisory_xact_lock_shared';
  await runSql(connection, `SELECT ${lock}(hashtextextended($1, 0))`, [name]);
}
