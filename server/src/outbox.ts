import { runSql } from './db/sql';
import { refused } from './http/errors';
import type { Job, Services } from './services';
import { isRefusedForGood, PATIENT_TIMEOUT_MS, type Mail } from './mail/mailer';

const RETRY_SECONDS = 60;
const GIVE_UP_SECONDS = 3 * 24 * 3600;

/** Add it with the write that causes the mail, so that a mail server that is down loses none. */
export const deliverMail: Job<Mail> = {
  name: 'mail',
  atOnce: 3,
  seconds: (2 * PATIENT_TIMEOUT_MS) / 1000,
  attempts: GIVE_UP_SECONDS / RETRY_SECONDS,
  retrySeconds: RETRY_SECONDS,
  run: ({ mailer }, mail) =>
    mailer.sendPatiently(mail).catch((error: Error) => {
      throw isRefusedForGood(error) ? refused(error.message) : error;
    }),
};

export const outbox = {
  jobs: [deliverMail],

  /** Takes over what copies of release 1.1 left unsent, before an upgrade or during it. */
  upkeep: ({ db, jobs }: Services) =>
    db.transaction(async (transaction) => {
      const unsent = await runSql<{ message: Mail }>(
        { db, transaction },
        'DELETE FROM outgoing_mail WHERE due_at <= now() RETURNING message',
      );
      for (const { message } of unsent) await jobs.add(deliverMail, message, transaction);
    }),
};
