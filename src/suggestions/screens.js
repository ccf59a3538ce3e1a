import MySuggestionsScreen from './MySuggestionsScreen.js';
import ReviewQueueScreen from './ReviewQueueScreen.js';
import ReviewSuggestionScreen from './ReviewSuggestionScreen.js';
import SuggestPlaceScreen from './SuggestPlaceScreen.js';

export const SUGGESTION_SCREENS = [
  { name: 'SuggestPlace', component: SuggestPlaceScreen },
  { name: 'MySuggestions', component: MySuggestionsScreen },
  { name: 'ReviewQueue', component: ReviewQueueScreen },
  { name: 'ReviewSuggestion', component: ReviewSuggestionScreen },
];
