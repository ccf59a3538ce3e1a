import {
  LAKE,
  PARKS,
  RIVER_HALF_WIDTH,
  SETTLEMENTS,
  createRandom,
  getRiverEast,
} from './layout.js';

const BLOCK_SIZE = 125;
const RIVER_LENGTH = 32_000;

function createRange(count) {
  return Array.from({ length: count }, (_, index) => index);
}

function createOutline({ east, north, radius }) {
  const vertices = createRange(36).map((step) => {
    const angle = (step * Math.PI) / 18;
    const distance = radius * (1 + 0.16 * Math.sin(3 * angle + east) + 0.08 * Math.cos(5 * angle));
    return { east: east + distance * Math.cos(angle), north: north + distance * Math.sin(angle) };
  });
  return { vertices, isClosed: true };
}

function createRiver() {
  const northings = createRange(RIVER_LENGTH / 80).map((step) => step * 80 - RIVER_LENGTH / 2);
  const createBank = (offset) =>
    northings.map((north) => ({ east: getRiverEast(north) + offset, north }));
  const vertices = [...createBank(-RIVER_HALF_WIDTH), ...createBank(RIVER_HALF_WIDTH).reverse()];
  return { vertices, isClosed: true, tags: { natural: 'water', water: 'river' } };
}

function getCrossing(settlement, column, row) {
  const [x, y] = [column * BLOCK_SIZE, row * BLOCK_SIZE];
  return {
    east: settlement.east + x * 0.94 + y * 0.28 + 70 * Math.sin(y / 330) + 18 * Math.sin(x / 90),
    north: settlement.north + y * 0.94 - x * 0.28 + 60 * Math.sin(x / 410) + 16 * Math.cos(y / 80),
  };
}

function isOpenLand({ east, north }) {
  const isInRiver = Math.abs(east - getRiverEast(north)) < RIVER_HALF_WIDTH + 55;
  return (
    isInRiver ||
    PARKS.some((park) => Math.hypot(east - park.east, north - park.north) < park.radius)
  );
}

function createStreets(settlement, getRandom) {
  const blockRadius = Math.round(settlement.radius / BLOCK_SIZE);
  const indexes = createRange(2 * blockRadius + 1).map((index) => index - blockRadius);
  const streets = [];

  function addStreet(column, row, isAlongRow) {
    const next = isAlongRow ? [column + 1, row] : [column, row + 1];
    const vertices = [getCrossing(settlement, column, row), getCrossing(settlement, ...next)];
    const isMajor = (isAlongRow ? row : column) % 5 === 0;
    if (!isMajor && (getRandom() < 0.16 || vertices.some(isOpenLand))) return;
    streets.push({ vertices, tags: { highway: isMajor ? 'secondary' : 'residential' } });
  }

  for (const column of indexes) {
    for (const row of indexes.filter((index) => Math.hypot(column, index) <= blockRadius)) {
      addStreet(column, row, true);
      addStreet(column, row, false);
    }
  }
  return streets;
}

function createCountryRoad({ east, north }) {
  const vertices = createRange(61).map((step) => {
    const progress = step / 60;
    const bend = 0.035 * Math.sin(progress * Math.PI * 4) * progress;
    return { east: east * progress - north * bend, north: north * progress + east * bend };
  });
  return { vertices, tags: { highway: 'primary' } };
}

/** Returns the streets, parks and water of the sample town as `{ vertices, isClosed, tags }`. */
export function createWays() {
  const getRandom = createRandom(20_260_101);
  return [
    ...PARKS.map((park) => ({ ...createOutline(park), tags: { leisure: 'park' } })),
    { ...createOutline(LAKE), tags: { natural: 'water' } },
    createRiver(),
    ...SETTLEMENTS.flatMap((settlement) => createStreets(settlement, getRandom)),
    ...SETTLEMENTS.slice(1).map(createCountryRoad),
  ];
}
