import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { APP_STORE_URL, getPublicUrl, PLAY_STORE_URL } from '../sharing/params.js';
import { createTrustedMarkup, html } from './html.js';

const STYLES = readFileSync(new URL('./styles.css', import.meta.url), 'utf8').replace(/\s+/g, ' ');
const STYLE_ELEMENT = createTrustedMarkup(`<style>${STYLES}</style>`);
const LOGO = readFileSync(new URL('./logo.svg', import.meta.url), 'utf8');
const FAVICON_URL = `data:image/svg+xml;base64,${btoa(LOGO)}`;

/** Allows the inline style sheet and the inline favicon, and nothing else. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`,
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

function renderFooter({ t }) {
  const links = [
    [APP_STORE_URL.value(), 'App Store'],
    [PLAY_STORE_URL.value(), 'Google Play'],
    [getPublicUrl('/privacy'), t('privacy.title')],
    ['https://www.openstreetmap.org/copyright', '© OpenStreetMap'],
  ];
  return html`<footer>
    <p>${t('site.tagline')}</p>
    <nav>${links.map(([url, label]) => url && html`<a href="${url}">${label}</a>`)}</nav>
  </footer>`;
}

/** Returns a whole page. `title` and `description` also feed the link preview of chat apps. */
export function renderDocument({ title, description, content }, localizer) {
  return html`<!doctype html>
    <html lang="${localizer.language}" dir="${localizer.direction}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Wayside</title>
        <meta name="description" content="${description}" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="Wayside" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta property="og:image" content="${getPublicUrl('/preview.png')}" />
        <meta name="twitter:card" content="summary" />
        <link rel="icon" href="${FAVICON_URL}" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>${createTrustedMarkup(LOGO)}Wayside</header>
        ${content} ${renderFooter(localizer)}
      </body>
    </html>`.toString();
}
