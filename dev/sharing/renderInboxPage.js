import { html } from '../../functions/web/html.js';

function renderMessage(message, index) {
  return html`<details name="message" ${index === 0 && html`open`}>
    <summary><b>${message.subject}</b> to ${message.recipients.join(', ')}</summary>
    <iframe
      title="HTML part"
      sandbox="allow-top-navigation-by-user-activation"
      srcdoc="${`${message.html}<base target="_top">`}"
    ></iframe>
    <pre>${message.text}</pre>
  </details>`;
}

export function renderInboxPage(messages) {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Development inbox</title>
      <style>
        body {
          max-width: 48rem;
          margin: 2rem auto;
          padding: 0 1rem;
          font-family: system-ui;
        }
        details {
          padding: 0.75rem 0;
          border-top: 1px solid #e4e6eb;
        }
        summary {
          cursor: pointer;
        }
        iframe {
          width: 100%;
          height: 34rem;
          margin-top: 0.75rem;
          border: 0;
        }
        pre {
          white-space: pre-wrap;
        }
      </style>
      <h1>Development inbox</h1>
      ${messages.map(renderMessage)}
      ${messages.length === 0 && html`<p>No mail yet. Invite someone to a trip, then reload.</p>`}
    </html>`.toString();
}
