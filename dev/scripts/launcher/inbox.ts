import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { DEV_HOST, DEV_PORTS } from '../../shared/devApi';
import { INBOX_HTTP_PORT, type InboxMessage } from '../../shared/inboxClient';
import { registerCleanup } from './script';

const MAX_MESSAGE_COUNT = 200;

/**
 * Accepts mail by SMTP and keeps it in memory. Over HTTP, `GET` lists the messages, newest first,
 * and `DELETE` removes them. Returns the function that stops both servers.
 */
export async function startInbox(): Promise<() => Promise<void>> {
  let messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          const received = envelope.rcptTo.map(({ address }) => ({ to: address, subject, text }));
          messages = [...received, ...messages].slice(0, MAX_MESSAGE_COUNT);
          callback();
        }, callback);
    },
  });
  // A client that drops its connection is reported as a server error.
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));

  const httpServer = createServer((request, response) => {
    if (request.method === 'DELETE') messages = [];
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Cache-Control': 'no-store',
      'Access-Control-Allow-Origin': '*',
    });
    response.end(JSON.stringify(messages));
  });

  await Promise.all([
    once(smtpServer.listen(DEV_PORTS.smtp, DEV_HOST), 'listening'),
    once(httpServer.listen(INBOX_HTTP_PORT, DEV_HOST), 'listening'),
  ]);
  return registerCleanup(async () => {
    httpServer.close().closeAllConnections();
    await promisify(smtpServer.close.bind(smtpServer))();
  });
}
