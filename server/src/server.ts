import { access, constants, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { createAccessTokens } from './accessTokens';
import { findOrInviteUser } from './auth/users';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { createWriteTurns } from './db/writeTurns';
import { features } from './features';
import { createApp } from './http/app';
import { openJobQueue } from './jobs/queue';
import { runJobs } from './jobs/runner';
import { createLogger } from './logger';
import { createMailer } from './mail/mailer';
import type { Services } from './services';
import { SettingError, type Settings } from './settings';
import { removeAbandonedFiles } from './temporaryFiles';
import { scheduleUpkeep } from './upkeep';
import { createWorkers, type FindWorker } from './workers/pool';

async function prepareMediaFolder(folder: string) {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (cause) {
    throw new SettingError('MEDIA_DIR must be a folder that the server can write to.', { cause });
  }
}

/** Connects, migrates and builds the app. Models bind to one database, so open one a process. */
export async function openServer(
  settings: Settings,
  findWorker: FindWorker,
  logger: Logger = createLogger(settings.logLevel),
) {
  await prepareMediaFolder(settings.mediaDir);
  await removeAbandonedFiles();
  const db = await connect(settings);
  await migrate(db, logger);
  for (const feature of features) feature.initModels?.(db);
  for (const email of settings.adminEmails) await findOrInviteUser(email);

  const jobKinds = features.flatMap((feature) => feature.jobs ?? []);
  const jobs = await openJobQueue({ settings, logger, db }, jobKinds);
  const services: Services = {
    settings,
    logger,
    db,
    writeInTurn: createWriteTurns(settings.databasePoolSize),
    sources: features.flatMap((feature) => feature.records ?? []),
    mailer: createMailer(settings),
    jobs,
    workers: createWorkers(settings.workers, logger, findWorker),
    accessTokens: await createAccessTokens(settings.tokenSecret),
  };
  for (const feature of features) await feature.prepare?.(services);
  const stopJobs = runJobs(services, jobs);
  const stopUpkeep = scheduleUpkeep(services);

  return {
    app: createApp(services, features),
    services,
    async close() {
      await Promise.all([stopUpkeep(), stopJobs()]);
      await services.workers.close();
      await db.close();
    },
  };
}
