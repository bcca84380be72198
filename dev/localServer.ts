import { startSession } from '@quoin/server/auth/sessions';
import { findOrInviteUser } from '@quoin/server/auth/users';
import { listen } from '@quoin/server/http/listen';
import { openServer } from '@quoin/server/server';
import { readSettings } from '@quoin/server/settings';
import cors from 'cors';
import express, { Router } from 'express';
import type { Logger } from 'pino';
import { apiClient } from './apiClient';
import { compileServer } from './compile';
import { databaseUrl, ensureDatabase } from './database';
import { createFaults } from './faults';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { startScriptedModel } from './scriptedModel';

interface LocalServerOptions {
  database: string;
  /** Settings, as the environment would give them. */
  env: Record<string, string | undefined>;
  /** Where the app runs in a browser. That origin may call the server and be signed in to. */
  appUrl?: string;
  port?: number;
  host?: string;
  logger?: Logger;
  onMail?(mail: CaughtMail): void;
}

/** The real server, with a mail catcher and a scripted model behind it and forced faults in front. */
export async function startLocalServer(options: LocalServerOptions) {
  const { database, appUrl, port = 0, host = '127.0.0.1' } = options;
  await ensureDatabase(database);

  const front = express().disable('x-powered-by');
  const listener = await listen(front, port, host);
  const url = `http://localhost:${listener.port}`;
  const mail = await startMailCatcher(options.onMail);
  const model = await startScriptedModel();
  const env = {
    DATABASE_URL: databaseUrl(database),
    PORT: String(listener.port),
    SMTP_URL: mail.url,
    MAIL_FROM: 'Quoin <quoin@example.com>',
    LOG_LEVEL: 'error',
    ...options.env,
    ...(options.env.ASSISTANT_URL === undefined && model.env),
    PUBLIC_URL: options.env.PUBLIC_URL ?? url,
    EXTRA_REDIRECT_URIS: appUrl && `${appUrl}/auth`,
  };
  const findWorker = async () => (await compileServer()).worker;
  const server = await openServer(readSettings(env), findWorker, options.logger);
  const { services } = server;

  const faults = createFaults();
  const controls = Router();
  if (appUrl) front.use(cors({ origin: appUrl, exposedHeaders: '*', maxAge: 7200 }));
  front.use('/dev', controls).use(faults.middleware, server.app);

  return {
    url,
    env,
    services,
    mail,
    model,
    faults,
    /** Routes under /dev, which no forced fault touches. */
    controls,

    /** A client with a session of its own, skipping the mailed code. */
    async signIn(email: string) {
      const tokens = await services.db.transaction(async (transaction) => {
        const user = await findOrInviteUser(email, transaction);
        return startSession(services, user.id, transaction);
      });
      return apiClient(url, tokens);
    },

    async close() {
      await listener.close(500);
      await server.close();
      await mail.close();
      await model.close();
    },
  };
}

export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;
