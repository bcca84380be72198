import type { Logger } from 'pino';
import type { Sequelize, Transaction } from 'sequelize';
import type { AccessTokens } from './accessTokens';
import type { ConnectionTurns } from './db/connectionTurns';
import type { Source } from './log/sources';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { CallThread } from './threadCall';
import type { Workers } from './workers/pool';

/** What a running server shares between its features. */
export interface Services {
  settings: Settings;
  logger: Logger;
  db: Sequelize;
  inTurn: ConnectionTurns;
  /** Every kind of record in a project's feed. */
  sources: Source[];
  mailer: Mailer;
  jobs: {
    add<Data extends object>(kind: Job<Data>, data: Data, transaction: Transaction): Promise<void>;
  };
  workers: Workers;
  callThread: CallThread;
  accessTokens: AccessTokens;
}

/**
 * Work that outlives its request. It waits in PostgreSQL, and any copy of the server may take it.
 * A copy can die at any point, so `run` must be safe to run again.
 */
export interface Job<Data> {
  /** Stored with each waiting job, so it never changes. */
  name: string;
  /** How many one copy runs at a time. */
  atOnce: number;
  /** The time for one attempt. */
  seconds: number;
  attempts: number;
  retrySeconds: number;
  /**
   * `data` has been through JSON. `signal` aborts when the time is up or the copy is stopping.
   * An ApiError below 500 is final, and any other error leads to another attempt.
   */
  run(services: Services, data: Data, signal: AbortSignal): Promise<void>;
  /** Records that the job will never be done. `reason` is fit to show a person. */
  giveUp?(services: Services, data: Data, reason: string): Promise<void>;
}
