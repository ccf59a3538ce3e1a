import { readFileSync } from 'node:fs';
import accepts from 'accepts';
import contentDisposition from 'content-disposition';
import { logger } from 'firebase-functions/logger';
import { getGpxFileName, GPX_MIME_TYPE, serializeGpx } from '../domain/gpx/serializeGpx.js';
import { readPublicTrip } from '../sharing/readPublicTrip.js';
import { findLinkedTrip } from '../sharing/shareLinks.js';
import { getAndroidAssociation, getAppleAssociation } from './appAssociations.js';
import { createLocalizer } from './createLocalizer.js';
import { CONTENT_SECURITY_POLICY } from './renderDocument.js';
import { renderMessagePage } from './renderMessagePage.js';
import { renderDeletionPage, renderPrivacyPage } from './renderPolicyPages.js';
import { renderTripPage } from './renderTripPage.js';

// The address is the secret: it must reach no other site, no search index and no cache.
const RESPONSE_HEADERS = {
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  Vary: 'Accept-Language',
};
const ALLOWED_METHODS = ['GET', 'HEAD'];
const PREVIEW_IMAGE = readFileSync(new URL('./preview.png', import.meta.url));

// Express sends a string as HTML and an object as JSON.
const BODY_RENDERERS_BY_PATH = new Map([
  ['', (localizer) => renderMessagePage('home', localizer)],
  ['/invitation', (localizer) => renderMessagePage('invitation', localizer)],
  ['/privacy', renderPrivacyPage],
  ['/delete-account', renderDeletionPage],
  ['/.well-known/assetlinks.json', getAndroidAssociation],
  ['/.well-known/apple-app-site-association', getAppleAssociation],
]);
// The download is outside /t/, because the installed app claims every address below it.
const TRIP_PATH_PATTERN = /^\/(?<format>t|gpx)(?:\/(?<token>.*))?$/;

async function createTripResponse({ format, token = '' }, localizer) {
  const linkedTrip = await findLinkedTrip(token);
  if (!linkedTrip) return { status: 404, body: renderMessagePage('invalidLink', localizer) };

  const trip = await readPublicTrip(linkedTrip);
  if (format === 't') return { body: renderTripPage(trip, token, localizer) };
  return {
    headers: {
      'Content-Type': GPX_MIME_TYPE,
      'Content-Disposition': contentDisposition(getGpxFileName(trip.title)),
    },
    body: serializeGpx(trip),
  };
}

async function createResponse(request, localizer) {
  if (!ALLOWED_METHODS.includes(request.method)) {
    return { status: 405, headers: { Allow: ALLOWED_METHODS.join(', ') }, body: '' };
  }
  const path = request.path.replace(/\/$/, '');
  if (path === '/preview.png') {
    return { headers: { 'Content-Type': 'image/png' }, body: PREVIEW_IMAGE };
  }
  const renderBody = BODY_RENDERERS_BY_PATH.get(path);
  if (renderBody) return { body: renderBody(localizer) };

  const tripMatch = TRIP_PATH_PATTERN.exec(path);
  if (tripMatch) return createTripResponse(tripMatch.groups, localizer);
  return { status: 404, body: renderMessagePage('notFound', localizer) };
}

export async function handleWebRequest(request, response) {
  const localizer = createLocalizer(accepts(request).languages());
  const result = await createResponse(request, localizer).catch((error) => {
    logger.error('web request failed', error);
    return { status: 500, body: renderMessagePage('failure', localizer) };
  });
  response
    .status(result.status ?? 200)
    .set({ ...RESPONSE_HEADERS, ...result.headers })
    .send(result.body);
}
