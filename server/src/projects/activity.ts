import type { Sequelize, Transaction } from 'sequelize';

/**
 * Moves a project's "last updated" on. A write that finds another doing the same skips it, so
 * that a project's writes do not all wait in line for this one row.
 */
export async function markProjectChanged(db: Sequelize, id: string, transaction: Transaction) {
  await db.query(
    `UPDATE projects SET updated_at = clock_timestamp()
     WHERE id = (SELECT id FROM projects WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED)`,
    { bind: [id], transaction },
  );
}
