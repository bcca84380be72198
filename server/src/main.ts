import { setTimeout } from 'node:timers/promises';
import { listen } from './http/listen';
import { openServer } from './server';
import { readSettings, SettingError } from './settings';

/** A database or mail server that has gone silent would never let the server finish closing. */
const CLOSING_MS = 8000;

/** The build puts it beside this file. */
const findWorker = () => new URL('worker.js', import.meta.url).href;

try {
  const settings = readSettings(process.env);
  const server = await openServer(settings, findWorker);
  const listener = await listen(server.app, settings.port);
  const { logger } = server.services;
  const stopRequested = new Promise((resolve) => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
  logger.info({ port: settings.port }, 'listening');

  await stopRequested;
  logger.info('finishing open requests');
  await listener.close();
  await Promise.race([server.close(), setTimeout(CLOSING_MS)]);
  process.exit(0);
} catch (error) {
  console.error(error instanceof SettingError ? error.message : error);
  process.exit(1);
}
