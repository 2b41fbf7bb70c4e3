import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { commonErrors } from '../../../contracts/errors';
import type { Mailer } from './Mailer';
import { renderEmailHtml, renderEmailText } from './renderEmail';

export interface SmtpSettings {
  /** `smtps://user:password@host:465`, or `smtp://` with `?requireTLS=true` for STARTTLS. */
  url: string;
  from: string;
  /** Applies to each step of the SMTP session. */
  timeoutMs?: number;
}

/** Omits the server's reply text, which can quote the recipient's address. */
const loggableErrorSchema = z
  .object({ code: z.string().optional(), responseCode: z.number().optional() })
  .catch({});

export function createSmtpMailer({ url, from, timeoutMs = 8000 }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send(email) {
      try {
        await transport.sendMail({
          from,
          // nodemailer would parse a plain string as a list of recipients.
          to: { name: '', address: email.to },
          subject: email.subject,
          text: renderEmailText(email),
          html: renderEmailHtml(email),
        });
      } catch (error) {
        const details = JSON.stringify(loggableErrorSchema.parse(error));
        throw commonErrors.create('email_unavailable', `SMTP delivery failed: ${details}`);
      }
    },
  };
}
