import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { AccessTokens } from './auth/accessTokens';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { Workers } from './workers/pool';

/** What a running server shares between its features. */
export interface Services {
  settings: Settings;
  logger: Logger;
  db: Sequelize;
  mailer: Mailer;
  workers: Workers;
  accessTokens: AccessTokens;
}
