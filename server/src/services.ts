import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { AccessTokens } from './auth/accessTokens';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What a running server shares between its features. */
export interface Services {
  settings: Settings;
  logger: Logger;
  db: Sequelize;
  mailer: Mailer;
  accessTokens: AccessTokens;
}
