import SearchScreen from './SearchScreen.js';

export const SEARCH_SCREENS = [
  { name: 'Search', component: SearchScreen, options: { animation: 'fade' } },
];
