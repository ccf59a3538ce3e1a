import { html } from './html.js';
import { renderIcon } from './icons.js';
import { renderDocument } from './renderDocument.js';

const MESSAGES = {
  home: { iconName: 'pin', appUrl: 'wayside://' },
  invitation: { iconName: 'mail', appUrl: 'wayside://trips' },
  invalidLink: { iconName: 'brokenLink' },
  notFound: { iconName: 'brokenLink' },
  failure: { iconName: 'warning' },
};

/** Returns a page of one icon, heading and sentence. `messageName` is a key of `MESSAGES`. */
export function renderMessagePage(messageName, localizer) {
  const { t } = localizer;
  const { iconName, appUrl } = MESSAGES[messageName];
  const title = t(`messages.${messageName}.title`);
  const description = t(`messages.${messageName}.body`);

  const content = html`<main class="message">
    <span class="illustration">${renderIcon(iconName)}</span>
    <h1>${title}</h1>
    <p class="muted">${description}</p>
    ${appUrl && html`<a class="button" href="${appUrl}">${t('site.openApp')}</a>`}
  </main>`;
  return renderDocument({ title, description, content }, localizer);
}
