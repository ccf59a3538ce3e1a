// The sample town is invented. Its layout is drawn in metres east and north of its centre.

export const SAMPLE_TOWN_CENTER = { lat: 47.6, lon: 9.9 };
const METERS_PER_DEGREE = 111_195;

export const SETTLEMENTS = [
  { name: 'Lindenfurt', kind: 'town', population: 38_000, east: 0, north: 0, radius: 1700 },
  { name: 'Oberau', kind: 'village', population: 2100, east: 2600, north: 8200, radius: 550 },
  { name: 'Seebrück', kind: 'village', population: 1400, east: -7400, north: -3100, radius: 500 },
  { name: 'Tannwies', kind: 'village', population: 900, east: 3900, north: -7600, radius: 450 },
  { name: 'Hochmoos', kind: 'village', population: 600, east: 14_500, north: -5200, radius: 400 },
];

export const PARKS = [
  { east: 420, north: 330, radius: 170 },
  { east: -150, north: -620, radius: 130 },
  { east: 950, north: -480, radius: 220 },
  { east: -1150, north: 800, radius: 260 },
  { east: 160, north: 1150, radius: 150 },
  { east: 5200, north: 2500, radius: 2300 },
  { east: -4200, north: 4600, radius: 2000 },
  { east: 8800, north: -8200, radius: 2600 },
];

export const LAKE = { east: -9700, north: -3900, radius: 1400 };
export const RIVER_HALF_WIDTH = 38;

export function getRiverEast(north) {
  return -520 + 190 * Math.sin(north / 520) + 900 * Math.sin(north / 4100) - north * 0.18;
}

export function toPoint({ east, north }) {
  const { lat, lon } = SAMPLE_TOWN_CENTER;
  const lonScale = METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return { lat: lat + north / METERS_PER_DEGREE, lon: lon + east / lonScale };
}

/** Returns a deterministic generator of numbers in [0, 1) (Park and Miller's). */
export function createRandom(seed) {
  let state = seed;
  return function getRandom() {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}
