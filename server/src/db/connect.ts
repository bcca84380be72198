import { Sequelize } from 'sequelize';
import { describeError } from '../logger';
import { SettingError, type Settings } from '../settings';
import { cutSilentConnections } from './silence';

/** For a connection, or for another write's lock. By then a phone has given up and will retry. */
export const LONGEST_WAIT_MS = 30_000;

/** Far longer than any write pauses between two statements. */
const SILENCE_MS = 60_000;

/** A copy whose machine dies closes no connection. These have PostgreSQL free its locks anyway. */
const ABANDONMENT = {
  idle_in_transaction_session_timeout: SILENCE_MS,
  // A session that is in the middle of a statement or of its results does not count as idle.
  options: `-c tcp_user_timeout=${SILENCE_MS} -c tcp_keepalives_idle=20 -c tcp_keepalives_interval=10`,
};

export async function connect({ databaseUrl, databasePoolSize }: Settings) {
  const db = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: databasePoolSize, acquire: LONGEST_WAIT_MS },
    define: { underscored: true, timestamps: false },
    dialectOptions: {
      application_name: 'quoin',
      keepAlive: true,
      connectionTimeoutMillis: 10_000,
      lock_timeout: LONGEST_WAIT_MS,
      ...ABANDONMENT,
    },
  });
  cutSilentConnections(db, databaseUrl);
  try {
    await db.authenticate();
  } catch (cause) {
    await db.close();
    throw new SettingError(`DATABASE_URL cannot be opened: ${describeError(cause).message}`, {
      cause,
    });
  }
  return db;
}
