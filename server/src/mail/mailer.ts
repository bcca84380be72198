import nodemailer from 'nodemailer';
import type { Settings } from '../settings';

const SMTP_TIMEOUT_MS = 8_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function createMailer({ smtpUrl, mailFrom }: Settings) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail: Mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
    /** Signs in to the mail server and sends nothing. It fails when sending would. */
    async check() {
      await transport.verify();
    },
  };
}

export type Mailer = ReturnType<typeof createMailer>;
