import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code, if the mail holds one. */
  code?: string;
}

/** A real SMTP server that keeps what it is sent and delivers nothing. */
export async function startMailCatcher(
  onMail?: (mail: CaughtMail) => void,
  options?: SMTPServerOptions,
) {
  const mails: CaughtMail[] = [];
  let isDown = false;
  let beforeReceipt: (() => Promise<unknown>) | undefined;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, accept) => accept(isDown ? new Error('Not taking mail') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(async ({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, code: /code is (\d{6})/.exec(text)?.[1] };
          mails.push(mail);
          onMail?.(mail);
        }
        await beforeReceipt?.();
        done();
      }, done);
    },
    ...options,
  });
  // A sender that is killed in mid-sentence resets its connection, which is no fault of ours.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    latestCode: (email: string) => mails.findLast(({ to, code }) => to === email && code)?.code,
    setDown(down: boolean) {
      isDown = down;
    },
    /** Each mail is kept at once, but its sender is told so only after `wait`. */
    delayReceipts(wait?: () => Promise<unknown>) {
      beforeReceipt = wait;
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
