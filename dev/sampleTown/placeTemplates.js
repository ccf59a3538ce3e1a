// A template gives `count` places. A tag with a list of values takes one at random, and null leaves
// the tag out. `{}` in a name stands for a word of NAME_WORDS.

export const NAME_WORDS = [
  'Linden',
  'Mühlbach',
  'Rathaus',
  'Kloster',
  'Brücken',
  'Schloss',
  'Markt',
  'Turm',
  'Rosen',
  'Sonnen',
  'Anger',
  'Hafen',
  'Berg',
  'Garten',
  'Weiher',
];

const WHEELCHAIR = ['yes', 'yes', 'limited', 'no', null];
const YES_OR_UNKNOWN = ['yes', null];
const SHOP_HOURS = ['Mo-Sa 07:00-21:00; PH off', 'Mo-Fr 08:00-20:00; Sa 08:00-18:00', null];
const PAYMENT = { 'payment:cash': YES_OR_UNKNOWN, 'payment:cards': YES_OR_UNKNOWN };

export const PLACE_TEMPLATES = [
  {
    count: 22,
    tags: {
      amenity: 'toilets',
      fee: ['no', 'no', null],
      access: ['yes', 'yes', null],
      wheelchair: WHEELCHAIR,
      changing_table: ['yes', 'no', null],
      opening_hours: ['24/7', '06:00-22:00', 'sunrise-sunset', null],
    },
  },
  {
    count: 8,
    tags: {
      amenity: 'toilets',
      name: 'WC {}platz',
      charge: '0.50 EUR',
      'payment:coins': 'yes',
      wheelchair: WHEELCHAIR,
      opening_hours: 'Mo-Su 07:00-21:00',
    },
  },
  {
    count: 26,
    tags: {
      amenity: 'drinking_water',
      fee: 'no',
      bottle: YES_OR_UNKNOWN,
      seasonal: ['summer', null, null],
    },
  },
  {
    count: 6,
    spread: 3,
    tags: { natural: 'spring', name: '{}quelle', drinking_water: YES_OR_UNKNOWN },
  },
  {
    count: 6,
    tags: {
      amenity: 'shower',
      fee: ['yes', 'no'],
      hot_water: ['yes', 'no'],
      wheelchair: WHEELCHAIR,
    },
  },
  {
    count: 6,
    tags: {
      shop: 'laundry',
      name: 'Waschsalon {}',
      self_service: 'yes',
      opening_hours: '06:00-23:00',
      ...PAYMENT,
    },
  },
  {
    count: 6,
    spread: 2.4,
    tags: {
      tourism: 'camp_site',
      name: 'Camping {}wiese',
      charge: '24 EUR/night',
      toilets: 'yes',
      shower: 'hot',
      drinking_water: 'yes',
      caravans: ['yes', 'no'],
      opening_hours: ['Apr-Oct 08:00-20:00', '24/7'],
    },
  },
  {
    count: 5,
    spread: 1.8,
    tags: {
      tourism: 'caravan_site',
      name: 'Stellplatz {}',
      charge: '12 EUR/day',
      sanitary_dump_station: ['yes', 'yes', 'no'],
      water_point: 'yes',
      power_supply: 'yes',
      opening_hours: '24/7',
    },
  },
  {
    count: 70,
    tags: {
      amenity: 'parking',
      name: ['Parkplatz {}', null, null],
      fee: ['yes', 'no', null],
      access: ['yes', 'customers', null],
      maxheight: ['2.1', null, null],
      'capacity:disabled': ['2', null],
    },
  },
  {
    count: 11,
    spread: 1.1,
    tags: {
      amenity: 'fuel',
      name: '{} Tankstelle',
      'fuel:diesel': 'yes',
      'fuel:octane_95': 'yes',
      'fuel:lpg': YES_OR_UNKNOWN,
      toilets: YES_OR_UNKNOWN,
      'toilets:access': 'customers',
      opening_hours: ['24/7', 'Mo-Sa 06:00-22:00; Su 08:00-20:00'],
      ...PAYMENT,
    },
  },
  {
    count: 22,
    tags: {
      amenity: 'charging_station',
      operator: 'Stadtwerke Lindenfurt',
      'socket:type2': '2',
      'socket:type2_combo': ['2', null],
      fee: 'yes',
      opening_hours: '24/7',
    },
  },
  {
    count: 16,
    tags: { amenity: 'atm', operator: '{}bank', wheelchair: WHEELCHAIR, opening_hours: '24/7' },
  },
  {
    count: 18,
    tags: {
      shop: ['supermarket', 'supermarket', 'convenience'],
      name: '{} Markt',
      wheelchair: WHEELCHAIR,
      opening_hours: SHOP_HOURS,
      ...PAYMENT,
    },
  },
  {
    count: 11,
    tags: {
      amenity: 'pharmacy',
      name: '{}-Apotheke',
      wheelchair: WHEELCHAIR,
      opening_hours: 'Mo-Fr 08:30-12:30,14:00-18:30; Sa 09:00-13:00; PH off',
    },
  },
  { count: 12, tags: { emergency: 'defibrillator', opening_hours: ['24/7', null] } },
  { count: 2, tags: { amenity: 'police', name: 'Polizei {}straße' } },
  { count: 1, tags: { amenity: 'hospital', name: 'Klinikum Lindenfurt', emergency: 'yes' } },
  {
    count: 36,
    spread: 0.7,
    tags: {
      amenity: 'cafe',
      name: 'Café {}',
      wheelchair: WHEELCHAIR,
      toilets: ['yes', 'no', null],
      'toilets:access': 'customers',
      internet_access: ['wlan', null],
      opening_hours: ['Tu-Su 09:00-18:00', 'Mo-Su 08:00-20:00', null],
      ...PAYMENT,
    },
  },
  {
    count: 6,
    tags: {
      internet_access: 'wlan',
      'internet_access:fee': 'no',
      amenity: 'community_centre',
      name: '{}haus',
    },
  },
  {
    count: 4,
    spread: 3,
    tags: { highway: 'rest_area', name: 'Rastplatz {}blick', toilets: 'yes' },
  },
  { count: 4, tags: { amenity: 'sanitary_dump_station', fee: ['yes', 'no'] } },
  { count: 7, tags: { amenity: 'bicycle_repair_station', fee: 'no' } },
  { count: 6, spread: 1.5, tags: { tourism: 'picnic_site' } },
];

/** Places at fixed positions, which the sample trips and the screenshots refer to by name. */
export const LANDMARKS = [
  {
    east: 150,
    north: 120,
    tags: {
      amenity: 'toilets',
      name: 'Market Hall toilets',
      access: 'yes',
      charge: '0.50 EUR',
      'payment:coins': 'yes',
      'payment:contactless': 'yes',
      wheelchair: 'yes',
      centralkey: 'eurokey',
      opening_hours: 'Mo-Fr 08:00-20:00; Sa 09:00-16:00; Su,PH off',
      check_date: '2026-03-03',
    },
  },
  {
    east: -95,
    north: -70,
    tags: {
      amenity: 'toilets',
      access: 'yes',
      fee: 'no',
      wheelchair: 'yes',
      opening_hours: '24/7',
    },
  },
  {
    east: 190,
    north: -210,
    tags: {
      amenity: 'library',
      name: 'City Library',
      toilets: 'yes',
      'toilets:access': 'yes',
      'toilets:fee': 'no',
      changing_table: 'yes',
      internet_access: 'wlan',
      opening_hours: 'Mo-Sa 10:00-18:00; PH off',
    },
  },
  {
    east: -7900,
    north: -3500,
    tags: {
      tourism: 'camp_site',
      name: 'Camping Seebrück',
      charge: '28 EUR/night',
      toilets: 'yes',
      shower: 'hot',
      drinking_water: 'yes',
      caravans: 'yes',
      sanitary_dump_station: 'yes',
      opening_hours: '08:00-20:00',
    },
  },
];
