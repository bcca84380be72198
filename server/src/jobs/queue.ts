import { EventEmitter } from 'node:events';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Sequelize, Transaction } from 'sequelize';
import { lockName, runSql } from '../db/sql';
import type { Job } from '../services';
import type { Settings } from '../settings';

/** Its statements are all short, so a connection that takes longer has gone silent. */
const PATIENCE = { query_timeout: 15_000, connectionTimeoutMillis: 30_000 };

/** Time for an attempt to stop, once it has been told to. */
const STOPPING_SECONDS = 60;

/** The jobs' store. `open` gives it one connection of its own, which a busy server cannot crowd out. */
export function createJobQueue(
  { settings, logger, db }: { settings: Settings; logger: Logger; db: Sequelize },
  kinds: Job<never>[],
) {
  const boss = new PgBoss({
    connectionString: settings.databaseUrl,
    application_name: 'quoin jobs',
    max: 1,
    schedule: false,
    ...PATIENCE,
  });
  boss.on('error', (err) => logger.warn({ err }, 'the job queue cannot be reached'));
  const added = new EventEmitter();

  async function open() {
    // Copies that start together would otherwise deadlock over its tables.
    await db.transaction(async (transaction) => {
      await lockName({ db, transaction }, 'job queue');
      await boss.start();
      for (const { name } of kinds) await boss.createQueue(name);
    });
  }

  /** The job is stored with the write that causes it, and starts once that has committed. */
  async function add<Data extends object>(kind: Job<Data>, data: Data, transaction: Transaction) {
    const executeSql = async (sql: string, values: unknown[]) => ({
      rows: await runSql(
        { db, transaction },
        sql,
        values.map((value) => value ?? null),
      ),
    });
    const id = await boss.send(kind.name, data, {
      db: { executeSql },
      // The turn after the last attempt is for giving up, in case that attempt's copy died.
      retryLimit: kind.attempts,
      retryDelay: kind.retrySeconds,
      expireInSeconds: kind.seconds + STOPPING_SECONDS,
    });
    if (!id) throw new Error(`No feature lists the job "${kind.name}".`);
    transaction.afterCommit(() => void added.emit(kind.name));
  }

  return { boss, kinds, added, open, add };
}

export type JobQueue = ReturnType<typeof createJobQueue>;
