import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

interface MailSink {
  port: number;
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port that delivers nothing and reports each sign-in code. */
export async function startMailSink(onCode: (email: string, code: string) => void): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: async (stream, session, acceptMessage) => {
      const code = /^\d{6}$/m.exec(await text(stream))?.[0];
      if (code) onCode(session.envelope.rcptTo[0].address, code);
      acceptMessage();
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail sink: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
