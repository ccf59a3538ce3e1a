import { getDistanceMeters } from '../../domain/geometry.js';
import { tokenizeSearchText } from '../../domain/searchText.js';
import { listNames } from './searchKeys.js';

const MATCH_SCORES = {
  exact: 1,
  leadingWords: 0.85,
  leadingPrefix: 0.75,
  innerWords: 0.7,
  innerPrefix: 0.55,
  unordered: 0.45,
  none: 0,
};
const WEIGHTS = { match: 3, size: 2, proximity: 2 };
const MAX_POPULATION = 10_000_000;
const MAX_DISTANCE_KM = 20_000;
// A translation that happens to equal the query must not outrank a local name that does.
const SECONDARY_NAME_FACTOR = 0.9;

function getPhraseScore(nameTokens, phrase, startIndex) {
  const isLeading = startIndex === 0;
  let text = '';
  for (const token of nameTokens.slice(startIndex)) {
    text += token;
    if (text === phrase) return isLeading ? MATCH_SCORES.leadingWords : MATCH_SCORES.innerWords;
  }
  if (!text.startsWith(phrase)) return MATCH_SCORES.none;
  return isLeading ? MATCH_SCORES.leadingPrefix : MATCH_SCORES.innerPrefix;
}

function getNameScore(name, queryTokens) {
  const nameTokens = tokenizeSearchText(name);
  const phrase = queryTokens.join('');
  if (nameTokens.join('') === phrase) return MATCH_SCORES.exact;
  const scores = nameTokens.map((_, index) => getPhraseScore(nameTokens, phrase, index));
  return Math.max(MATCH_SCORES.none, ...scores);
}

function containsAllTokens(text, queryTokens) {
  const tokens = tokenizeSearchText(text);
  return queryTokens.every((queryToken) => tokens.some((token) => token.startsWith(queryToken)));
}

function getMatchScore(document, { tokens, language }) {
  const primaryNames = [document.name, document.localizedNames?.[language]];
  const scores = listNames(document).map((name) => {
    const isUnorderedMatch = containsAllTokens(`${name} ${document.address ?? ''}`, tokens);
    const score = getNameScore(name, tokens) || (isUnorderedMatch ? MATCH_SCORES.unordered : 0);
    return primaryNames.includes(name) ? score : score * SECONDARY_NAME_FACTOR;
  });
  return Math.max(MATCH_SCORES.none, ...scores);
}

function scaleLogarithmically(value, maxValue) {
  return Math.min(1, Math.log1p(value) / Math.log1p(maxValue));
}

/**
 * Returns the rank of a place or locality document by match, size and distance; higher is better,
 * and 0 means that it does not match.
 */
export function scoreCandidate(document, { tokens, language, origin }) {
  const match = getMatchScore(document, { tokens, language });
  if (match === MATCH_SCORES.none) return 0;
  const size = scaleLogarithmically(document.population ?? 0, MAX_POPULATION);
  const distanceKm = origin ? getDistanceMeters(origin, document) / 1000 : MAX_DISTANCE_KM;
  const proximity = 1 - scaleLogarithmically(distanceKm, MAX_DISTANCE_KM);
  return WEIGHTS.match * match + WEIGHTS.size * size + WEIGHTS.proximity * proximity;
}
