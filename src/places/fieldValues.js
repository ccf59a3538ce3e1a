// The words for the values of a place's fields. `context` is `{ t, formatters }`.
import { getFacility } from '../../functions/domain/place.js';

const INCHES_PER_METER = 39.3701;

// Product and standard names, which are the same in every language.
const CENTRAL_KEY_NAMES = { eurokey: 'Eurokey', nks: 'RADAR key', mlak: 'MLAK' };
const SOCKET_NAMES = {
  type2: 'Type 2',
  type2_cable: 'Type 2',
  type2_combo: 'CCS2',
  type1: 'Type 1',
  type1_combo: 'CCS1',
  chademo: 'CHAdeMO',
  tesla_supercharger: 'Supercharger',
  nacs: 'NACS',
  schuko: 'Schuko',
};
const FUEL_NAMES = {
  octane_91: '91',
  octane_95: '95',
  octane_98: '98',
  octane_100: '100',
  e10: 'E10',
  e85: 'E85',
  lpg: 'LPG',
  cng: 'CNG',
  adblue: 'AdBlue',
};

/** Returns the word for value, which is a boolean, null or an enumerated value of field. */
export function formatChoice(t, field, value) {
  if (value === null || value === 'unknown') return t('common.unknown');
  if (field === 'fee') return t(`place.values.fee.${value}`);
  if (value === true || value === 'yes') return t('common.yes');
  if (value === false || value === 'no') return t('common.no');
  return t(`place.values.${field}.${value}`);
}

/** Returns "Free", "Paid" or the amount, for a facility whose fee is known. */
export function formatFee({ fee, feeAmount }, { t, formatters }) {
  if (fee !== 'yes' || !feeAmount) return formatChoice(t, 'fee', fee);
  const [, amount, currency] = /^(\d+(?:\.\d+)?) ?([A-Z]{3})$/.exec(feeAmount) ?? [];
  return currency ? formatters.formatMoney(Number(amount), currency) : feeAmount;
}

export function formatHeight(meters, { t, formatters }) {
  if (formatters.units === 'km') {
    return t('units.meters', { value: formatters.formatNumber(meters, 2) });
  }
  // Rounded down, because a limit must never read higher than it is.
  const inches = Math.floor(meters * INCHES_PER_METER + 0.05);
  return `${Math.floor(inches / 12)}′${inches % 12}″`;
}

export function getCentralKeyName(place) {
  return CENTRAL_KEY_NAMES[place.centralKey];
}

export function formatSocket({ type, count, outputKw }, { t, formatters }) {
  const name =
    count > 1 ? `${formatters.formatNumber(count)} × ${SOCKET_NAMES[type]}` : SOCKET_NAMES[type];
  if (!outputKw) return name;
  return `${name} · ${t('place.kilowatts', { value: formatters.formatNumber(outputKw, 1) })}`;
}

export function formatFuelType(type, t) {
  return FUEL_NAMES[type] ?? t(`place.fuel.${type}`);
}

export function joinList(items, t) {
  return items.join(t('place.listSeparator'));
}

/** Returns what is known about the facility of category, such as "Free · Customers only". */
export function summarizeFacility(place, category, context) {
  const facility = getFacility(place, category);
  if (!facility) return null;
  const { t } = context;
  return [
    facility.fee !== 'unknown' && formatFee(facility, context),
    facility.access !== 'unknown' && formatChoice(t, 'access', facility.access),
    facility.wheelchair === 'yes' && t('place.tags.accessible'),
    category === 'toilet' && getCentralKeyName(place),
  ]
    .filter(Boolean)
    .join(' · ');
}
