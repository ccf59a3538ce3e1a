import { CONTACT_EMAIL, getPublicUrl, OPERATOR_NAME } from '../sharing/params.js';
import { html } from './html.js';
import { renderDocument } from './renderDocument.js';

const PRIVACY_TOPICS = [
  'location',
  'account',
  'sharing',
  'suggestions',
  'diagnostics',
  'providers',
  'rights',
];
const DELETION_TOPICS = ['inApp', 'byMail', 'deleted', 'kept'];

function renderPolicyPage({ pageName, topics, relatedLink }, localizer) {
  const { t } = localizer;
  const email = CONTACT_EMAIL.value();
  const title = t(`${pageName}.title`);
  const description = t(`${pageName}.introduction`, { operator: OPERATOR_NAME.value() });

  const content = html`<main class="policy">
    <h1>${title}</h1>
    <p class="muted">${description}</p>
    ${topics.map(
      (topic) =>
        html`<section class="card">
          <h2>${t(`${pageName}.${topic}.title`)}</h2>
          <p>${t(`${pageName}.${topic}.body`, { email })}</p>
        </section>`,
    )}
    <div class="actions">
      <a class="button" href="mailto:${email}">${t('site.contact')}</a>
      <a class="button tonal" href="${getPublicUrl(relatedLink.path)}">${relatedLink.label}</a>
    </div>
  </main>`;
  return renderDocument({ title, description, content }, localizer);
}

export function renderPrivacyPage(localizer) {
  const relatedLink = { path: '/delete-account', label: localizer.t('deletion.title') };
  return renderPolicyPage({ pageName: 'privacy', topics: PRIVACY_TOPICS, relatedLink }, localizer);
}

export function renderDeletionPage(localizer) {
  const relatedLink = { path: '/privacy', label: localizer.t('privacy.title') };
  return renderPolicyPage(
    { pageName: 'deletion', topics: DELETION_TOPICS, relatedLink },
    localizer,
  );
}
