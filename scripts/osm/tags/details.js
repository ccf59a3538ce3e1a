import {
  CENTRAL_KEYS,
  CHANGING_TABLE_LOCATIONS,
  FUEL_TYPES,
  PAYMENT_METHODS,
  SOCKET_TYPES,
} from '../../../functions/domain/place.js';
import {
  hasValue,
  parseBoolean,
  parseEnum,
  parseLengthMeters,
  parseText,
  splitValues,
} from './tagValues.js';

export const SHOWER_VALUES = ['yes', 'hot', 'cold', 'indoor', 'outdoor'];

const PAYMENT_KEYS = {
  cash: ['cash', 'notes'],
  coins: ['coins'],
  cards: [
    ...['cards', 'card', 'credit_cards', 'credit_card', 'debit_cards', 'visa', 'visa_debit'],
    ...['mastercard', 'maestro', 'girocard', 'v_pay', 'american_express', 'jcb', 'unionpay'],
  ],
  contactless: ['contactless', 'apple_pay', 'google_pay', 'samsung_pay'],
  app: ['app', 'qr_code', 'alipay', 'wechat', 'paypay', 'easypark', 'paybyphone', 'twint'],
};
const SEASONS = ['yes', 'spring', 'summer', 'autumn', 'winter', 'wet_season', 'dry_season'];
const KILOWATTS_PER_UNIT = { w: 0.001, kw: 1, kva: 1, mw: 1000 };

/** Returns the names after `keyPrefix`, in lower case, of the keys set to `yes` or `only`. */
function listEnabledSuffixes(tags, keyPrefix) {
  return Object.keys(tags)
    .filter((key) => key.startsWith(keyPrefix) && hasValue(tags, key, ['yes', 'only']))
    .map((key) => key.slice(keyPrefix.length).toLowerCase());
}

export function getPaymentMethods(tags) {
  const enabledKeys = listEnabledSuffixes(tags, 'payment:');
  const methods = PAYMENT_METHODS.filter((method) =>
    PAYMENT_KEYS[method].some((key) => enabledKeys.includes(key)),
  );
  if (!methods.includes('cash')) return methods;
  const otherMethods = methods.filter((method) => !['cash', 'coins'].includes(method));
  return [tags['payment:notes'] === 'no' ? 'coins' : 'cash', ...otherMethods];
}

/** Returns `yes`, `conditional`, `no`, or undefined when the tags do not say. */
export function getPotability(tags) {
  const value = tags.drinking_water ?? tags.drinkable;
  if (value === 'no') return 'no';
  if (parseEnum(value, ['conditional', 'boil', 'untreated'])) return 'conditional';
  const isDrinkable =
    parseEnum(value, ['yes', 'treated', 'seasonal']) ||
    hasValue(tags, 'amenity', ['drinking_water', 'water_point']) ||
    tags['drinking_water:refill'] === 'yes';
  if (!isDrinkable) return undefined;
  const isUntested = tags['drinking_water:legal'] === 'no' || tags.emergency === 'drinking_water';
  return isUntested ? 'conditional' : 'yes';
}

function parseOutputKilowatts(value) {
  const outputs = splitValues(value).flatMap((item) => {
    const match = item.match(/^(\d+(?:[.,]\d+)?) ?(w|kw|kva|mw)$/);
    return match ? [Number(match[1].replace(',', '.')) * KILOWATTS_PER_UNIT[match[2]]] : [];
  });
  return Math.round(Math.max(0, ...outputs) * 10) / 10;
}

function isPresentCount(value) {
  return value === 'yes' || Number(value) > 0;
}

function listSockets(tags) {
  return SOCKET_TYPES.filter((type) => isPresentCount(tags[`socket:${type}`])).map((type) => {
    const count = Number(tags[`socket:${type}`]);
    const outputKw = parseOutputKilowatts(tags[`socket:${type}:output`]);
    return { type, ...(Number.isInteger(count) && { count }), ...(outputKw > 0 && { outputKw }) };
  });
}

function getMaxHeightMeters(tags) {
  const heights = [tags.maxheight, tags['maxheight:physical']].map(parseLengthMeters);
  const knownHeights = heights.filter(Boolean);
  return knownHeights.length > 0 ? Math.min(...knownHeights) : undefined;
}

function getSurveyDate(tags) {
  return [tags.check_date, tags['check_date:opening_hours'], tags['survey:date']]
    .filter(
      (value) => /^\d{4}-\d\d-\d\d$/.test(value) && new Date(value).toJSON()?.startsWith(value),
    )
    .sort()
    .at(-1);
}

function getSanitaryDetails(tags) {
  return {
    centralKey: parseEnum(tags.centralkey ?? tags['toilets:centralkey'], CENTRAL_KEYS),
    changingTable: parseEnum(tags.changing_table ?? tags.diaper, ['yes', 'limited', 'no']),
    changingTableLocations: CHANGING_TABLE_LOCATIONS.filter((location) =>
      hasValue(tags, 'changing_table:location', [location]),
    ),
    hasShower: hasValue(tags, 'amenity', ['shower']) || parseBoolean(tags.shower, SHOWER_VALUES),
    hotWater:
      parseEnum(tags.hot_water, ['yes', 'fee', 'no']) ??
      (hasValue(tags, 'shower', ['hot']) ? 'yes' : undefined),
  };
}

function getWaterDetails(tags) {
  const isSeasonal =
    hasValue(tags, 'seasonal', SEASONS) ||
    hasValue(tags, 'drinking_water:seasonal', SEASONS) ||
    tags.drinking_water === 'seasonal' ||
    tags.intermittent === 'yes';
  return {
    potability: getPotability(tags),
    isSeasonal: isSeasonal || undefined,
    hasWaterPoint: hasValue(tags, 'amenity', ['water_point']) || parseBoolean(tags.water_point),
  };
}

function getVehicleDetails(tags) {
  const fuelKeys = listEnabledSuffixes(tags, 'fuel:');
  const disabledCapacity = tags['capacity:disabled'];
  return {
    hasDumpStation:
      hasValue(tags, 'amenity', ['sanitary_dump_station']) ||
      parseBoolean(tags.sanitary_dump_station, ['yes', 'customers']),
    acceptsGreyWater: parseBoolean(tags['sanitary_dump_station:grey_water']),
    acceptsChemicalToilet: parseBoolean(tags['sanitary_dump_station:chemical_toilet']),
    hasPowerSupply: tags.power_supply ? tags.power_supply !== 'no' : undefined,
    allowsTents: parseBoolean(tags.tents),
    allowsMotorhomes: parseBoolean(tags.motorhome),
    requiresReservation: parseBoolean(tags.reservation, ['required']),
    maxHeightMeters: getMaxHeightMeters(tags),
    maxStay: /\d/.test(tags.maxstay) ? parseText(tags.maxstay) : undefined,
    hasDisabledParking: /^(yes|no|\d+)$/.test(disabledCapacity)
      ? isPresentCount(disabledCapacity)
      : undefined,
    fuelTypes: FUEL_TYPES.filter((type) => fuelKeys.includes(type)),
    sockets: listSockets(tags),
  };
}

function getServiceDetails(tags, { categories, subtype }) {
  return {
    isSelfService: categories.includes('laundromat') ? parseBoolean(tags.self_service) : undefined,
    isDispensing: categories.includes('pharmacy') ? parseBoolean(tags.dispensing) : undefined,
    hasEmergencyDepartment: subtype === 'hospital' ? parseBoolean(tags.emergency) : undefined,
  };
}

/** Returns the optional fields of a place in groups; an unknown value is undefined or empty. */
export function listDetailGroups(tags, kind) {
  const wheelchairDescription = parseText(tags['wheelchair:description']);
  return [
    { surveyDate: getSurveyDate(tags), wheelchairDescription },
    getSanitaryDetails(tags),
    getWaterDetails(tags),
    getVehicleDetails(tags),
    getServiceDetails(tags, kind),
  ];
}
