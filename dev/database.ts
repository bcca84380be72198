import { userInfo } from 'node:os';
import { describeError } from '@quoin/server/logger';
import { SettingError } from '@quoin/server/settings';
import pg from 'pg';

const EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost:5432/quoin_dev';

function postgresAddress() {
  const user = encodeURIComponent(userInfo().username);
  const address = process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:5432`;
  if (!URL.canParse(address)) throw new SettingError(`DATABASE_URL is no address. Set ${EXAMPLE}`);
  return new URL(address);
}

/** The address of a database on the PostgreSQL server in `DATABASE_URL`, or on the local one. */
export function databaseUrl(name: string) {
  return Object.assign(postgresAddress(), { pathname: `/${name}` }).href;
}

/** The database that `DATABASE_URL` names, unless that is PostgreSQL's own. */
export function devDatabaseName() {
  const name = postgresAddress().pathname.slice(1);
  return name && name !== 'postgres' ? name : 'quoin_dev';
}

function advise(cause: unknown) {
  const { message } = describeError(cause);
  const where = `PostgreSQL at ${postgresAddress().host}`;
  const problem = /password/i.test(message)
    ? `${where} wants a password, or refused the one given.`
    : cause instanceof pg.DatabaseError
      ? `${where} refused: ${message}.`
      : `${where} is out of reach. Is it running?`;
  const advice = `Name a server and a user who may create databases, like this:\n  ${EXAMPLE}`;
  return new SettingError(`${problem}\n${advice}`, { cause });
}

async function administer(sql: string, values?: string[]) {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (cause) {
    throw advise(cause);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string) {
  const { rowCount } = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (!rowCount) await administer(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(name: string) {
  await administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
