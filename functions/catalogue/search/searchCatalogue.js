import { z } from 'zod';
import { getDistanceMeters } from '../../domain/geometry.js';
import { parsePlaceDocument } from '../../domain/place.js';
import { pointSchema } from '../../domain/pointSchema.js';
import { MAX_QUERY_LENGTH, tokenizeSearchText } from '../../domain/searchText.js';
import { readLocalityCandidates, readPlaceCandidates } from './readCandidates.js';
import { scoreCandidate } from './scoreCandidate.js';
import { getExactKey, getPhraseKey } from './searchKeys.js';

const MAX_RESULT_COUNT = 15;
const MAX_LOCALITY_TOKEN_COUNT = 2;
const LOCALITY_RADIUS_METERS = 20_000;

export const requestSchema = z.object({
  query: z.string().max(MAX_QUERY_LENGTH),
  origin: pointSchema.nullish(),
  language: z.string().max(35).default('en'),
});

/** Returns the matches among `documents`, each once, best first. */
function rankDocuments(documents, search) {
  return [...new Map(documents.map((document) => [document.id, document])).values()]
    .map((document) => ({ document, score: scoreCandidate(document, search) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ document }) => document);
}

/** "alte po" finds "Gasthof Alte Post". */
async function searchByPhrase(search) {
  const { tokens, origin } = search;
  const candidateLists = await Promise.all([
    // A village named "Au" is not among the largest localities that start with "au".
    readLocalityCandidates(getExactKey(tokens), origin),
    readLocalityCandidates(getPhraseKey(tokens), origin),
    readPlaceCandidates(getPhraseKey(tokens), origin),
  ]);
  return rankDocuments(candidateLists.flat(), search);
}

/** "aldi potsdam" finds "Aldi" in and around Potsdam. */
async function searchInLocality(search) {
  for (let tokenCount = MAX_LOCALITY_TOKEN_COUNT; tokenCount > 0; tokenCount -= 1) {
    const placeTokens = search.tokens.slice(0, -tokenCount);
    const placeKey = getPhraseKey(placeTokens);
    if (!placeKey) continue;
    const localityTokens = search.tokens.slice(-tokenCount);
    const localities = await readLocalityCandidates(getExactKey(localityTokens));
    const [locality] = rankDocuments(localities, { ...search, tokens: localityTokens });
    if (!locality) continue;
    const places = (await readPlaceCandidates(placeKey, locality)).filter(
      (place) => getDistanceMeters(locality, place) <= LOCALITY_RADIUS_METERS,
    );
    return rankDocuments(places, { ...search, tokens: placeTokens, origin: locality });
  }
  return [];
}

/** "post gasthof" finds "Gasthof Alte Post". The longest word is usually the most selective. */
async function searchByLongestToken(search) {
  const [longestToken] = [...search.tokens].sort((a, b) => b.length - a.length);
  const searchKey = getPhraseKey([longestToken]);
  if (!searchKey || search.tokens.length === 1) return [];
  const candidateLists = await Promise.all([
    readLocalityCandidates(searchKey, search.origin),
    readPlaceCandidates(searchKey, search.origin),
  ]);
  return rankDocuments(candidateLists.flat(), search);
}

async function findDocuments(search) {
  if (!getPhraseKey(search.tokens)) return [];
  for (const runSearch of [searchByPhrase, searchInLocality, searchByLongestToken]) {
    const documents = await runSearch(search);
    if (documents.length > 0) return documents;
  }
  return [];
}

function formatResult(document, language) {
  const { id, lat, lon, name, kind, countryCode, address } = document;
  if (!kind) return { type: 'place', id, lat, lon, address, place: parsePlaceDocument(document) };
  const localizedNames = Object.fromEntries(
    Object.entries(document.localizedNames).filter(([code]) => [language, 'en'].includes(code)),
  );
  return { type: 'locality', id, lat, lon, name, localizedNames, kind, countryCode };
}

/** Returns `{ results }`: the localities and named places that match `query`, best first. */
export async function handleRequest({ query, origin, language }) {
  const documents = await findDocuments({ tokens: tokenizeSearchText(query), origin, language });
  const bestDocuments = documents.slice(0, MAX_RESULT_COUNT);
  return { results: bestDocuments.map((document) => formatResult(document, language)) };
}
