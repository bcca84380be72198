import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { AccessTokens } from './accessTokens';
import type { JobQueue } from './jobs/queue';
import type { Source } from './log/sources';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { Workers } from './workers/pool';

/** What a running server shares between its features. */
export interface Services {
  settings: Settings;
  logger: Logger;
  db: Sequelize;
  /** Every kind of record in a project's feed. */
  sources: Source[];
  mailer: Mailer;
  jobs: Pick<JobQueue, 'add'>;
  workers: Workers;
  accessTokens: AccessTokens;
}
