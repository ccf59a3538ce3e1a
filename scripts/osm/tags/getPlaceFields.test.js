import { CATEGORIES } from '../../../functions/domain/categories.js';
import { getFacility } from '../../../functions/domain/place.js';
import { getPlaceFields } from './getPlaceFields.js';

/** Returns the place fields for tags written as `key=value key=value`. */
function convertTags(text) {
  return getPlaceFields(Object.fromEntries(text.split(' ').map((tag) => tag.split('='))));
}

const TAGS_BY_CATEGORY = {
  toilet: 'amenity=toilets',
  water: 'amenity=drinking_water',
  shower: 'amenity=shower',
  fuel: 'amenity=fuel',
  campsite: 'tourism=camp_site',
  caravan_site: 'tourism=caravan_site',
  ev_charger: 'amenity=charging_station',
  parking: 'amenity=parking',
  supermarket: 'shop=supermarket',
  pharmacy: 'healthcare=pharmacy',
  atm: 'amenity=atm',
  wifi: 'internet_access=WLAN',
  laundromat: 'shop=laundry',
  cafe: 'amenity=cafe',
  rest_area: 'highway=services',
  spring: 'natural=spring',
  emergency: 'amenity=hospital',
  other: 'tourism=picnic_site',
};

describe('categories', () => {
  test.each(CATEGORIES)('%s is imported', (category) => {
    expect(convertTags(TAGS_BY_CATEGORY[category])).toMatchObject({
      category,
      categories: [category],
    });
  });

  test.each([
    ['amenity=fuel shop=convenience toilets=yes shower=hot', 'fuel supermarket toilet shower'],
    ['tourism=camp_site caravans=yes washing_machine=yes', 'campsite caravan_site laundromat'],
    ['tourism=caravan_site sanitary_dump_station=yes water_point=yes', 'caravan_site water other'],
    ['shop=convenience;gas', 'supermarket other'],
    ['natural=spring drinking_water=yes', 'spring water'],
    ['natural=spring drinking_water=boil', 'spring'],
    ['amenity=fountain drinking_water=yes', 'water'],
    ['amenity=cafe toilets:wheelchair=yes', 'cafe toilet'],
    ['amenity=cafe toilets:wheelchair=no', 'cafe'],
    ['amenity=cafe disused:shop=bakery', 'cafe'],
    ['amenity=toilets drinking_water=no', 'toilet'],
  ])('%s is listed under %s', (tags, expectedCategories) => {
    expect(convertTags(tags).categories).toEqual(expectedCategories.split(' '));
  });

  test.each([
    ['shop=convenience', 'convenience'],
    ['emergency=defibrillator', 'defibrillator'],
    ['amenity=charging_station motorcar=no', 'bicycle_charger'],
    ['amenity=toilets toilets:position=urinal', 'urinal'],
    ['amenity=toilets toilets:position=seated;urinal', undefined],
    ['leisure=marina name=Quay sanitary_dump_station=yes', 'dump_station'],
  ])('%s has the subtype %s', (tags, expectedSubtype) => {
    expect(convertTags(tags).subtype).toBe(expectedSubtype);
  });
});

describe('unusable places', () => {
  test.each([
    'amenity=toilets access=private',
    'amenity=toilets toilets:access=no',
    'amenity=toilets access=private toilets:access=yes',
    'amenity=toilets disused=yes',
    'amenity=charging_station access=employees',
    'amenity=drinking_water drinking_water=no',
    'amenity=drinking_water operational_status=broken',
    'amenity=fountain',
    'man_made=water_well',
    'man_made=water_well drinking_water=yes pump:status=broken',
    'man_made=pipeline drinking_water=yes',
    'man_made=reservoir_covered drinking_water=yes',
    'disused:amenity=cafe toilets=yes internet_access=wlan',
    'disused:amenity=toilets building=toilets',
    'shop=vacant toilets=yes',
    'amenity=school name=Primary toilets:wheelchair=yes',
    'leisure=sports_centre access=private shower=yes',
    'amenity=parking parking=street_side',
    'amenity=parking_space',
    'tourism=caravan_site permanent_camping=only',
    'emergency=fire_hydrant',
    'amenity=library internet_access=yes',
  ])('%s is not listed', (tags) => {
    expect(convertTags(tags)).toBeNull();
  });

  test('a toilet for customers is labelled', () => {
    expect(convertTags('amenity=toilets access=customers').access).toBe('customers');
  });

  test('a toilet without an access tag is not claimed to be public', () => {
    expect(convertTags('amenity=toilets').access).toBe('unknown');
  });

  test('a café with only a staff toilet has no toilet', () => {
    expect(convertTags('amenity=cafe toilets=yes toilets:access=private')).toMatchObject({
      categories: ['cafe'],
      hasToilet: false,
    });
  });

  test('an undrinkable spring says so', () => {
    expect(convertTags('natural=spring drinking_water=no')).toMatchObject({
      categories: ['spring'],
      potability: 'no',
    });
  });
});

describe('facilities', () => {
  test('the toilet of a library is listed under toilets only', () => {
    const place = convertTags('amenity=library name=Library toilets=yes toilets:access=yes');

    expect(place).toMatchObject({ category: 'other', categories: ['toilet'], hasToilet: true });
    expect(getFacility(place, 'toilet').access).toBe('public');
  });

  test('the toilet of an unnamed host stands alone', () => {
    expect(convertTags('amenity=library toilets=yes toilets:fee=no fee=yes')).toMatchObject({
      category: 'toilet',
      fee: 'no',
    });
  });

  test('a toilet inherits neither the fee nor the entrance of its host', () => {
    const place = convertTags('amenity=parking fee=yes wheelchair=yes access=yes toilets=yes');

    expect(getFacility(place, 'toilet')).toEqual({
      access: 'unknown',
      fee: 'unknown',
      feeAmount: null,
      wheelchair: 'unknown',
    });
  });

  test('a public toilet on a private car park is listed without the car park', () => {
    const place = convertTags('amenity=parking access=private toilets=yes toilets:access=yes');

    expect(place).toMatchObject({ category: 'toilet', categories: ['toilet'], access: 'public' });
  });

  test.each([
    ['amenity=cafe toilets=customers', 'toilet', { access: 'customers' }],
    ['amenity=fuel toilets=yes toilets:charge=1EUR', 'toilet', { fee: 'yes', feeAmount: '1EUR' }],
    ['amenity=toilets wheelchair=yes toilets:wheelchair=no', 'toilet', { wheelchair: 'no' }],
    ['amenity=toilets wheelchair=designated', 'toilet', { wheelchair: 'yes' }],
    ['amenity=dentist name=Smile toilets=yes', 'toilet', { access: 'customers' }],
    ['tourism=hotel name=Inn internet_access=wlan', 'wifi', { access: 'customers' }],
    [
      'amenity=cafe internet_access=wlan internet_access:fee=customers',
      'wifi',
      { access: 'customers', fee: 'no' },
    ],
    ['natural=spring drinking_water=yes fee=no', 'water', { fee: 'no' }],
  ])('%s describes its %s as %j', (tags, category, expectedFacility) => {
    expect(getFacility(convertTags(tags), category)).toMatchObject(expectedFacility);
  });

  test("a bank's hours are not those of its ATM", () => {
    expect(convertTags('amenity=bank atm=yes opening_hours=09:00-16:00').openingHours).toBeNull();
  });
});

describe('details', () => {
  test.each([
    [{ fee: 'donation' }, { fee: 'no' }],
    [{ charge: '0.70 EUR' }, { fee: 'yes', feeAmount: '0.70 EUR' }],
    [{ charge: '0 EUR' }, { fee: 'unknown', feeAmount: null }],
    [{ fee: 'Mo-Fr 08:00-18:00' }, { fee: 'yes', feeCondition: 'Mo-Fr 08:00-18:00' }],
    [
      { fee: 'no', 'fee:conditional': 'yes @ Sa' },
      { fee: 'yes', feeCondition: 'yes @ Sa' },
    ],
    [{ 'payment:cash': 'no', 'payment:visa': 'yes' }, { payment: ['cards'] }],
    [{ 'payment:coins': 'only' }, { payment: ['coins'] }],
    [{ 'payment:coins': 'yes', 'payment:notes': 'yes' }, { payment: ['cash'] }],
    [{ 'payment:cash': 'yes', 'payment:notes': 'no' }, { payment: ['coins'] }],
    [
      { centralkey: 'eurokey', diaper: 'yes' },
      { centralKey: 'eurokey', changingTable: 'yes' },
    ],
    [{ drinking_water: 'yes', 'drinking_water:legal': 'no' }, { potability: 'conditional' }],
    [
      { drinking_water: 'yes', water_point: 'no' },
      { potability: 'yes', hasWaterPoint: false },
    ],
    [{ 'sanitary_dump_station:grey_water': 'no' }, { acceptsGreyWater: false }],
    [{ maxheight: '2.1 m', 'maxheight:physical': '2,3' }, { maxHeightMeters: 2.1 }],
    [{ maxheight: `6'11"` }, { maxHeightMeters: 2.1 }],
    [{ 'capacity:disabled': '0' }, { hasDisabledParking: false }],
    [{ 'fuel:HGV_diesel': 'yes', 'fuel:lpg': 'no' }, { fuelTypes: ['hgv_diesel'] }],
    [
      { 'socket:type2': '2', 'socket:type2:output': '11 kW;22000 W', 'socket:chademo': '0' },
      { sockets: [{ type: 'type2', count: 2, outputKw: 22 }] },
    ],
    [
      { check_date: '2025-01-02', 'check_date:opening_hours': '2026-03-04' },
      { surveyDate: '2026-03-04' },
    ],
  ])('%j gives %j', (tags, expectedFields) => {
    expect(getPlaceFields({ amenity: 'fuel', ...tags })).toMatchObject(expectedFields);
  });

  test.each([
    [{ maxheight: 'default' }, 'maxHeightMeters'],
    [{ check_date: '2026-02-30' }, 'surveyDate'],
    [{ 'capacity:disabled': 'unknown' }, 'hasDisabledParking'],
    [{ emergency: 'yes' }, 'hasEmergencyDepartment'],
  ])('%j leaves %s absent', (tags, field) => {
    expect(getPlaceFields({ amenity: 'fuel', ...tags })).not.toHaveProperty(field);
  });

  test('localised names hold only languages that differ from the name', () => {
    const place = convertTags(
      'amenity=cafe name=Hafen name:de=Hafen name:en=Harbour name:no=Havn name:etymology=Port',
    );

    expect(place.localizedNames).toEqual({ en: 'Harbour', no: 'Havn', nb: 'Havn' });
  });
});
