import { defineCallable } from '../common/defineCallable.js';

export const searchCatalogue = defineCallable({
  access: 'anyone',
  importHandler: () => import('./search/searchCatalogue.js'),
});

export const findNearestPlaces = defineCallable({
  access: 'anyone',
  importHandler: () => import('./nearest/findNearestPlaces.js'),
});
