import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import { createAccessTokens } from './accessTokens';
import { createConnectionTurns } from './db/connectionTurns';
import { features } from './features';
import { createJobQueue } from './jobs/queue';
import { createMailer } from './mail/mailer';
import type { Services } from './services';
import type { Settings } from './settings';

/** Binds the models to `db`, so call it once in a thread. */
export async function createServices(
  settings: Settings,
  logger: Logger,
  db: Sequelize,
  threads: Pick<Services, 'workers' | 'callThread'>,
) {
  for (const feature of features) feature.initModels?.(db);
  const jobKinds = features.flatMap((feature) => feature.jobs ?? []);
  return {
    settings,
    logger,
    db,
    ...threads,
    inTurn: createConnectionTurns(settings.databasePoolSize),
    sources: features.flatMap((feature) => feature.records ?? []),
    mailer: createMailer(settings),
    jobs: createJobQueue({ settings, logger, db }, jobKinds),
    accessTokens: await createAccessTokens(settings.tokenSecret),
  } satisfies Services;
}
