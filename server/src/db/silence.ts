import type { Socket } from 'node:net';
import pg from 'pg';
import type { Sequelize } from 'sequelize';

const CHECK_MS = 3000;
const PROBE_MS = 10_000;

export class SilentConnectionError extends Error {}

type Client = pg.Client & { processID: number };

const socketOf = (client: Client) => client.connection.stream as Socket;

/** Changes whenever a byte is read, or is taken by the network. */
function trafficOf(client: Client) {
  const { bytesRead, bytesWritten, writableLength } = socketOf(client);
  return [bytesRead, bytesWritten, writableLength].join();
}

/** Asks on a new connection which of these sessions are at work. None is, if nobody answers. */
async function findWorking(connectionString: string, ids: number[]) {
  const probe = new pg.Client({
    connectionString,
    connectionTimeoutMillis: PROBE_MS,
    query_timeout: PROBE_MS,
  }).on('error', () => {});
  try {
    await probe.connect();
    const { rows } = await probe.query<{ pid: number }>(
      `SELECT pid FROM pg_stat_activity WHERE pid = ANY($1)
       AND (wait_event_type IS DISTINCT FROM 'Client' OR state_change > now() - interval '3 seconds')`,
      [ids],
    );
    return rows.map(({ pid }) => pid);
  } catch (error) {
    // A refusal, such as of one connection too many, shows that PostgreSQL is still there.
    return error instanceof pg.DatabaseError ? ids : [];
  } finally {
    probe.connection.stream.destroy();
  }
}

/**
 * Cuts a connection whose statement nobody is working on. A proxy or a frozen machine can keep one
 * open for ever, and a plain timeout would have to outlast the longest import.
 */
export function cutSilentConnections(db: Sequelize, databaseUrl: string) {
  const statements = new Map<object, { client: Client; traffic?: string }>();
  let timer: NodeJS.Timeout | undefined;

  const findQuiet = () =>
    [...statements.values()].filter(({ client, traffic }) => traffic === trafficOf(client));

  async function check() {
    const suspects = findQuiet();
    if (suspects.length > 0) {
      const ids = suspects.map(({ client }) => client.processID);
      const working = await findWorking(databaseUrl, ids);
      for (const { client } of findQuiet()) {
        if (working.includes(client.processID)) continue;
        socketOf(client).destroy(new SilentConnectionError('The database has gone silent.'));
      }
    }
    for (const statement of statements.values()) statement.traffic = trafficOf(statement.client);
    timer = statements.size > 0 ? setTimeout(check, CHECK_MS).unref() : undefined;
  }

  db.addHook('beforeQuery', (_options, query) => {
    statements.set(query, { client: query.connection as Client });
    timer ??= setTimeout(check, CHECK_MS).unref();
  });
  db.addHook('afterQuery', (_options, query) => void statements.delete(query));
}
