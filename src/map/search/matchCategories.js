import { CATEGORIES } from '../../../functions/domain/categories.js';
import {
  foldSearchText,
  isSearchableQuery,
  tokenizeSearchText,
} from '../../../functions/domain/searchText.js';
import { createI18n } from '../../i18n/createI18n.js';

const MAX_MATCH_COUNT = 3;

function getCategoryWords(category, t) {
  return [
    t(`categories.${category}`),
    t(`category.${category}`),
    ...t(`search.keywords.${category}`).split(/[,،、，]/),
  ];
}

/** Returns `matchCategories(query)`: the categories that query names or begins to name. */
export function createCategoryMatcher(t) {
  // Travelers abroad type the English word too.
  const translators = [t, createI18n('en').t];
  const vocabulary = CATEGORIES.filter((category) => category !== 'other').map((category) => ({
    category,
    words: translators
      .flatMap((translate) => getCategoryWords(category, translate))
      .map(foldSearchText),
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
