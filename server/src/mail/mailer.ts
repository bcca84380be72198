import nodemailer from 'nodemailer';
import type { Settings } from '../settings';

const PROMPT_TIMEOUT_MS = 8_000;
/** A slow server delivers a mail that we have hung up on, and then delivers it again. */
export const PATIENT_TIMEOUT_MS = 5 * 60_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** The server will never take mail for this address. */
export function isRefusedForGood(error: Error & { command?: string; responseCode?: number }) {
  return error.command === 'RCPT TO' && [501, 550, 551, 553].includes(error.responseCode ?? 0);
}

export function createMailer({ smtpUrl, mailFrom }: Settings) {
  const { password, searchParams } = new URL(smtpUrl);
  const open = (timeoutMs: number) =>
    nodemailer.createTransport({
      url: smtpUrl,
      // Anyone on the way could strike STARTTLS from the server's offer, and read the password.
      ...(password && !searchParams.has('requireTLS') && { requireTLS: true }),
      dnsTimeout: PROMPT_TIMEOUT_MS,
      connectionTimeout: PROMPT_TIMEOUT_MS,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    });
  const [prompt, patient] = [open(PROMPT_TIMEOUT_MS), open(PATIENT_TIMEOUT_MS)];

  return {
    /** For a mail that someone is waiting for. */
    async send(mail: Mail) {
      await prompt.sendMail({ ...mail, from: mailFrom });
    },
    async sendPatiently(mail: Mail) {
      await patient.sendMail({ ...mail, from: mailFrom });
    },
    /** Signs in to the mail server and sends nothing. It fails when sending would. */
    async check() {
      await prompt.verify();
    },
  };
}

export type Mailer = ReturnType<typeof createMailer>;
