import { access, constants, mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { findOrInviteUser } from './auth/users';
import { createServices } from './createServices';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { features } from './features';
import { threadCaller } from './heavyRequests/threadCaller';
import { createApp } from './http/app';
import { runJobs } from './jobs/runner';
import { createLogger } from './logger';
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
  const workers = createWorkers(settings.workers, logger, findWorker);
  const services = await createServices(settings, logger, db, {
    workers,
    callThread: threadCaller(settings, workers),
  });
  await services.jobs.open();
  for (const email of settings.adminEmails) await findOrInviteUser(email);
  for (const feature of features) await feature.prepare?.(services);
  const stopJobs = runJobs(services, services.jobs);
  const stopUpkeep = scheduleUpkeep(services);

  return {
    app: createApp(services, features),
    services,
    async close() {
      await Promise.all([stopUpkeep(), stopJobs()]);
      await workers.close();
      await db.close();
    },
  };
}
