import { CATEGORIES } from '../../../functions/domain/categories.js';
import {
  foldSearchText,
  isSearchableQuery,
  tokenizeSearchText,
} from '../../../functions/domain/searchText.js';

const MAX_MATCH_COUNT = 3;
// Travelers abroad type the English word too.
const FALLBACK_LANGUAGE = 'en';

function getCategoryWords(category, t, language) {
  return [...new Set([language, FALLBACK_LANGUAGE])].flatMap((lng) => [
    t(`categories.${category}`, { lng }),
    t(`category.${category}`, { lng }),
    ...t(`search.keywords.${category}`, { lng }).split(/[,،、，]/),
  ]);
}

/** Returns `matchCategories(query)`: the categories that query names or begins to name. */
export function createCategoryMatcher({ t, language }) {
  const vocabulary = CATEGORIES.filter((category) => category !== 'other').map((category) => ({
    category,
    words: getCategoryWords(category, t, language).map(foldSearchText),
  }));

  return function matchCategories(query) {
    if (!isSearchableQuery(query)) return [];
    const tokens = tokenizeSearchText(query);
    const foldedQuery = tokens.join('');
    return vocabulary
      .filter(({ words }) =>
        words.some((word) => word.startsWith(foldedQuery) || tokens.includes(word)),
      )
      .slice(0, MAX_MATCH_COUNT)
      .map(({ category }) => category);
  };
}
