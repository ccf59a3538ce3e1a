import { createTransport } from 'nodemailer';
import { MAIL_FROM, SMTP_URL } from './params.js';

// Short enough that the app hears of a failure before its own call times out.
const SMTP_TIMEOUT_MS = 8_000;

/** Sends one message over SMTP, and rejects when the server is unreachable or refuses it. */
export function sendMail({ recipient, subject, text, html }) {
  const transport = createTransport({
    url: SMTP_URL.value(),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return transport.sendMail({
    from: MAIL_FROM.value(),
    to: { name: '', address: recipient },
    subject,
    text,
    html,
  });
}
