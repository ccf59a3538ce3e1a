import {
  and,
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  or,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { parsePlaceDocument } from '../../../functions/domain/place.js';

const PAGES_PER_QUERY = 50;

function createCellFilter(requests) {
  if (requests.every(({ updatedAt }) => !updatedAt)) {
    const geohashes = requests.map(({ geohash }) => geohash);
    return where('geohash', 'in', geohashes);
  }
  // Each cell has its own threshold, so an unchanged cell is not downloaded again.
  return or(
    ...requests.map(({ geohash, updatedAt }) =>
      and(where('geohash', '==', geohash), where('updatedAt', '>', updatedAt)),
    ),
  );
}

function assembleCell(geohash, pageDocuments) {
  const { updatedAt, pageCount } = pageDocuments[0];
  const isComplete =
    pageDocuments.length === pageCount &&
    pageDocuments.every((page) => page.updatedAt === updatedAt);
  if (!isComplete) throw new Error(`Cell ${geohash} changed while its pages were read`);
  const pages = pageDocuments.sort((a, b) => a.pageIndex - b.pageIndex).map((page) => page.data);
  return { updatedAt, pages };
}

/** Reads the catalogue from the server. Offline, every call rejects; none resolves as empty. */
export function createTileSource(firestore) {
  async function fetchPageDocuments(cellFilter) {
    const pagesQuery = query(
      collection(firestore, 'placeTiles'),
      cellFilter,
      limit(PAGES_PER_QUERY),
    );
    let { docs } = await getDocsFromServer(pagesQuery);
    const snapshots = [...docs];
    while (docs.length === PAGES_PER_QUERY) {
      ({ docs } = await getDocsFromServer(query(pagesQuery, startAfter(docs.at(-1)))));
      snapshots.push(...docs);
    }
    return snapshots.map((snapshot) => snapshot.data());
  }

  /**
   * Returns a map from geohash to `{ updatedAt, pages }` with the requested cells that are newer
   * than the caller's copy.
   *
   * @param {{geohash: string, updatedAt: number}[]} requests `updatedAt` is 0 without a copy.
   */
  async function fetchChangedCells(requests) {
    const pageDocuments = await fetchPageDocuments(createCellFilter(requests));
    const cells = new Map();
    for (const { geohash } of requests) {
      const cellDocuments = pageDocuments.filter((page) => page.geohash === geohash);
      if (cellDocuments.length > 0) cells.set(geohash, assembleCell(geohash, cellDocuments));
    }
    return cells;
  }

  async function fetchPlace(placeId) {
    const snapshot = await getDocFromServer(doc(firestore, 'places', placeId));
    return snapshot.exists() ? parsePlaceDocument(snapshot.data()) : null;
  }

  return { fetchChangedCells, fetchPlace };
}
