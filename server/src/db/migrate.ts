import type { Logger } from 'pino';
import { QueryTypes, type Sequelize } from 'sequelize';
import { Umzug } from 'umzug';
import { migrations } from '../migrations';

/**
 * Applies what is pending in one transaction, behind a lock. Copies that start together take
 * turns, and an upgrade that fails leaves the database as it was.
 */
export async function migrate(db: Sequelize, logger: Logger) {
  await db.transaction(async (transaction) => {
    const run = async (sql: string, bind?: string[]) => {
      await db.query(sql, { transaction, bind });
    };
    await run('SET LOCAL lock_timeout = 0');
    await run(`SELECT pg_advisory_xact_lock(hashtext('quoin migrations'))`);
    await run(`CREATE TABLE IF NOT EXISTS migrations (
      name text PRIMARY KEY,
      applied_at timestamptz NOT NULL DEFAULT now()
    )`);

    const umzug = new Umzug({
      migrations: migrations.map(({ name, sql }) => ({ name, up: () => run(sql) })),
      storage: {
        async executed() {
          const rows = await db.query<{ name: string }>('SELECT name FROM migrations', {
            type: QueryTypes.SELECT,
            transaction,
          });
          return rows.map(({ name }) => name);
        },
        logMigration: ({ name }) => run('INSERT INTO migrations (name) VALUES ($1)', [name]),
        unlogMigration: ({ name }) => run('DELETE FROM migrations WHERE name = $1', [name]),
      },
      logger: undefined,
    });
    for (const { name } of await umzug.up()) logger.info({ migration: name }, 'migrated');
  });
}
