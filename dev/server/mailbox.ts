import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@lowtide/server/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      if (mailbox.state !== 'hanging')
        done(mailbox.state === 'refusing' ? new Error('Try again later') : undefined);
    },
    onData(stream, { envelope }, done) {
      void buffer(stream).then(async (raw) => {
        const { subject = '', text = '' } = await PostalMime.parse(raw);
        for (const { address } of envelope.rcptTo)
          mailbox.mails.push({ to: address, subject, text });
        done();
      });
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mailbox = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails: [] as Mail[],
    state: 'working' as 'working' | 'refusing' | 'hanging',
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return mailbox;
}
