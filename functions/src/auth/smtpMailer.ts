import { SECOND_MS } from '@stakewalk/domain';

import type { Mailer } from '../services';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface SmtpConfig {
  from: string;
  host: string;
  port: number;
  /** With credentials, the connection must use TLS: implicit on port 465, otherwise STARTTLS. */
  credentials: { user: string; pass: string } | null;
}

/** `getConfig` runs on each send, because only `requestCode` has access to the password. */
export function createSmtpMailer(getConfig: () => SmtpConfig): Mailer {
  return {
    async send(message) {
      // Imported on demand, so that the other functions start without it.
      const { createTransport } = await import('nodemailer');
      const { from, host, port, credentials } = getConfig();
      const transport = createTransport({
        host,
        port,
        ...(credentials ? { auth: credentials, requireTLS: true } : { ignoreTLS: true }),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from, to: { name: '', address: message.to } });
    },
  };
}
