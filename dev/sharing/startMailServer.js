import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderInboxPage } from './renderInboxPage.js';

const HOST = '127.0.0.1';

function createSmtpServer(messages) {
  const refusedRecipients = new Set();
  return new SMTPServer({
    authOptional: true,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1_000,
    // The first mail to an address that starts with "bounce" fails, to exercise resending.
    onRcptTo({ address }, _session, callback) {
      if (!address.startsWith('bounce') || refusedRecipients.has(address)) return callback();
      refusedRecipients.add(address);
      return callback(Object.assign(new Error('Mailbox unavailable'), { responseCode: 450 }));
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ from, subject, text, html, headers }) => {
        messages.unshift({
          sender: from.text,
          recipients: envelope.rcptTo.map(({ address }) => address),
          headerNames: [...headers.keys()],
          subject,
          text,
          html,
        });
        callback();
      }, callback);
    },
  });
}

function createInboxServer(messages) {
  return createServer((request, response) => {
    const isJson = request.url === '/messages.json';
    response.setHeader('Content-Type', isJson ? 'application/json' : 'text/html; charset=utf-8');
    response.end(isJson ? JSON.stringify(messages) : renderInboxPage(messages));
  });
}

/**
 * Starts an SMTP server that delivers nothing, and an inbox that shows what it received, newest
 * first: as a page at `inboxUrl` and as JSON at `inboxUrl`/messages.json.
 */
export async function startMailServer({ addCleanup }) {
  const messages = [];
  const smtpServer = createSmtpServer(messages);
  smtpServer.on('error', (error) => console.error(`Mail server: ${error.message}`));
  const smtpListener = smtpServer.listen(0, HOST);
  const inboxServer = createInboxServer(messages).listen(0, HOST);
  addCleanup(() => {
    smtpServer.close();
    inboxServer.close();
    inboxServer.closeAllConnections();
  });
  await Promise.all([once(smtpListener, 'listening'), once(inboxServer, 'listening')]);

  return {
    smtpUrl: `smtp://${HOST}:${smtpListener.address().port}`,
    inboxUrl: `http://${HOST}:${inboxServer.address().port}`,
  };
}
