import { defineCallable } from '../common/defineCallable.js';

// An instance serves up to 80 requests at once, each holding hundreds of documents.
export const searchCatalogue = defineCallable({
  access: 'anyone',
  memory: '512MiB',
  importHandler: () => import('./search/searchCatalogue.js'),
});

export const findNearestPlaces = defineCallable({
  access: 'anyone',
  memory: '1GiB',
  importHandler: () => import('./nearest/findNearestPlaces.js'),
});
