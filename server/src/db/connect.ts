import { Sequelize } from 'sequelize';
import { describeError } from '../logger';
import { SettingError, type Settings } from '../settings';

export async function connect({ databaseUrl, databasePoolSize }: Settings) {
  const db = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: databasePoolSize },
    define: { underscored: true, timestamps: false },
    dialectOptions: { application_name: 'quoin', keepAlive: true, connectionTimeoutMillis: 10_000 },
  });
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
