import { html } from '../web/html.js';
import { getPublicUrl } from './params.js';

// Mail clients drop style sheets, so the layout is a table with inline styles.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#f6f7f9;color:#111318;font:15px/1.5 system-ui,Arial,sans-serif',
  table: 'width:100%;max-width:520px;table-layout:fixed;overflow-wrap:anywhere',
  brand: 'padding:0 4px 16px;color:#2563eb;font-size:20px;font-weight:800',
  card: 'padding:28px 24px;border:1px solid #e4e6eb;border-radius:16px;background:#ffffff',
  heading: 'margin:0 0 20px;font-size:22px;line-height:1.25',
  trip: 'padding:16px;border-radius:12px;background:#e8effe',
  tripTitle: 'font-size:18px;font-weight:700',
  paragraph: 'margin:20px 0',
  button:
    'display:inline-block;padding:13px 24px;border-radius:12px;background:#2563eb;color:#ffffff;font-weight:600;text-decoration:none',
  footer: 'padding:16px 4px;color:#5f6673;font-size:13px',
};

function renderHtmlBody(parts, { language, direction }) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${parts.heading}</title>
      </head>
      <body style="${STYLES.body}">
        <table role="presentation" align="center" dir="${direction}" style="${STYLES.table}">
          <tr>
            <td style="${STYLES.brand}">Wayside</td>
          </tr>
          <tr>
            <td style="${STYLES.card}">
              <h1 style="${STYLES.heading}">${parts.heading}</h1>
              <div style="${STYLES.trip}">
                <div style="${STYLES.tripTitle}"><bdi>${parts.title}</bdi></div>
                ${parts.dates}
              </div>
              <p style="${STYLES.paragraph}">${parts.roleDescription}</p>
              <p style="${STYLES.paragraph}">${parts.instructions}</p>
              <a href="${parts.url}" style="${STYLES.button}">${parts.buttonLabel}</a>
            </td>
          </tr>
          <tr>
            <td style="${STYLES.footer}">${parts.footer}</td>
          </tr>
        </table>
      </body>
    </html>`.toString();
}

function renderTextBody(parts) {
  return [
    parts.heading,
    [parts.title, parts.dates].filter(Boolean).join('\n'),
    parts.roleDescription,
    parts.instructions,
    `${parts.buttonLabel}\n${parts.url}`,
    parts.footer,
  ].join('\n\n');
}

/** Returns `{ subject, text, html }`. Its link holds no secret, so a forwarded mail grants nothing. */
export function renderInvitationMail({ trip, role, email, inviterName }, localizer) {
  const { t } = localizer;
  const parts = {
    heading: t('mail.heading', { name: inviterName }),
    title: trip.title,
    dates: localizer.formatTripDates(trip),
    roleDescription: t(`mail.roles.${role}`),
    instructions: t('mail.instructions', { email }),
    buttonLabel: t('site.openApp'),
    url: getPublicUrl('/invitation'),
    footer: t('mail.footer'),
  };
  return {
    subject: t('mail.subject', { name: inviterName, title: trip.title }),
    text: renderTextBody(parts),
    html: renderHtmlBody(parts, localizer),
  };
}
