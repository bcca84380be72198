import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code, if the mail holds one. */
  code?: string;
}

/** A real SMTP server that keeps what it is sent and delivers nothing. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void) {
  const mails: CaughtMail[] = [];
  let isDown = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, accept) => accept(isDown ? new Error('Not taking mail') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, code: /code is (\d{6})/.exec(text)?.[1] };
          mails.push(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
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
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
