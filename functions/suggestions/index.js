import { onDocumentUpdated } from 'firebase-functions/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { defineCallable } from '../common/defineCallable.js';

// Neither address has a default, so that only a deliberate setting reaches the real service.
const osmApiUrl = defineString('OSM_API_URL', {
  description: 'Origin of the OpenStreetMap API that receives exported notes',
});
const osmWebsiteUrl = defineString('OSM_WEBSITE_URL', {
  description: 'Origin of the OpenStreetMap website that shows those notes',
});
const osmAccessToken = defineSecret('OSM_ACCESS_TOKEN');

export const submitSuggestion = defineCallable({
  access: 'account',
  importHandler: () => import('./submitSuggestion.js'),
});

export const reviewSuggestion = defineCallable({
  access: 'moderator',
  memory: '1GiB',
  importHandler: () => import('./reviewSuggestion.js'),
});

export const queueOsmExport = defineCallable({
  access: 'moderator',
  importHandler: () => import('./queueOsmExport.js'),
});

export const exportOsmNote = onDocumentUpdated(
  {
    document: 'suggestions/{suggestionId}',
    secrets: [osmAccessToken],
    retry: true,
    maxInstances: 1,
    // Three API requests in sequence can take 15 s each.
    timeoutSeconds: 120,
  },
  async ({ data: { before, after } }) => {
    if (before.get('osmExport') === 'queued' || after.get('osmExport') !== 'queued') return;
    const { createOsmApi } = await import('./osm/createOsmApi.js');
    const { exportSuggestion } = await import('./osm/exportSuggestion.js');
    const osmApi = createOsmApi({
      apiUrl: osmApiUrl.value(),
      websiteUrl: osmWebsiteUrl.value(),
      accessToken: osmAccessToken.value(),
    });
    await exportSuggestion(after.ref, osmApi);
  },
);
