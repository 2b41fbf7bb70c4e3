import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { Hono } from 'hono';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { DEV_HOST } from '../../addresses';
import type { Fault, FaultRegistry } from '../faults';

export interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  /** ISO 8601. */
  receivedAt: string;
}

export interface Inbox {
  app: Hono;
  /** The bound SMTP port, for a caller that passed 0. */
  port: number;
  close(): Promise<void>;
}

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** The SMTP counterpart of `injectFaults`. */
async function deliverWithFault(fault: Fault | undefined, deliver: () => void): Promise<void> {
  switch (fault?.mode) {
    case undefined:
      return deliver();
    case 'slow':
      await sleep(fault.delayMs);
      return deliver();
    case 'error':
      throw createSmtpError(451, 'Local error in processing');
    case 'throttle':
      throw createSmtpError(450, 'Too many messages');
    case 'nonsense':
      throw createSmtpError(999, 'Nonsense');
    case 'hang':
      return new Promise<never>(() => {});
    case 'lost_response':
      deliver();
      throw createSmtpError(451, 'Timeout');
  }
}

/** Starts a loopback SMTP server. A fault's `match` applies to the recipient's address. */
export async function startInbox(options: { port: number; faults: FaultRegistry }): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const htmlByMessageId = new Map<string, string>();

  async function receiveMessage(source: Buffer, recipients: string[]): Promise<void> {
    const { subject = '', text = '', html = '' } = await PostalMime.parse(source);
    for (const to of recipients) {
      await deliverWithFault(options.faults.consume('smtp', to), () => {
        const id = crypto.randomUUID();
        messages.unshift({ id, to, subject, text, receivedAt: new Date().toISOString() });
        htmlByMessageId.set(id, html);
      });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      const recipients = session.envelope.rcptTo.map(({ address }) => address.toLowerCase());
      buffer(stream)
        .then(source => receiveMessage(source, recipients))
        .then(() => callback(), callback);
    },
  });
  smtpServer.listen(options.port, DEV_HOST);
  // Without a listener, a client that resets its connection would end the process.
  smtpServer.on('error', error => console.warn(`Inbox SMTP error: ${error.message}`));
  await once(smtpServer.server, 'listening');

  const app = new Hono();
  app.get('/messages', context => {
    const to = context.req.query('to')?.toLowerCase();
    return context.json(to ? messages.filter(message => message.to === to) : messages);
  });
  app.get('/messages/:id', context => {
    const html = htmlByMessageId.get(context.req.param('id'));
    return html === undefined ? context.notFound() : context.html(html);
  });

  return {
    app,
    port: (smtpServer.server.address() as AddressInfo).port,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
