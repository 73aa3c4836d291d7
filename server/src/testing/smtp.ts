import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import { freePort } from './free-port';

interface MailServer {
  /** A value for `SMTP_URL`. */
  url: string;
  /** The last mail to each address, as it came over the wire. */
  mails: Map<string, string>;
  codeFor(email: string): Promise<string>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback, which asks for a password. */
export async function startMailServer(msPerMail = 0): Promise<MailServer> {
  const port = await freePort();
  const mails = new Map<string, string>();
  let smtp: SMTPServer;
  const start = (): Promise<void> => {
    smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, done) =>
        password === 'p@ss'
          ? done(null, { user: username })
          : done(new Error('Wrong password')),
      async onData(stream, { envelope }, done) {
        const mail = await text(stream);
        for (const { address } of envelope.rcptTo) mails.set(address, mail);
        await sleep(msPerMail);
        done();
      },
    });
    return new Promise((listening) => smtp.listen(port, '127.0.0.1', listening));
  };
  await start();
  return {
    url: `smtp://lorrybook:p%40ss@127.0.0.1:${port}`,
    mails,
    start,
    stop: () => new Promise((closed) => smtp.close(closed)),
    codeFor: async (email) =>
      /^Subject: (\d{6})/m.exec(mails.get(email) ?? '')?.[1] ?? '',
  };
}
