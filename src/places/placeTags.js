import { getFacility } from '../../functions/domain/place.js';
import { formatChoice, formatFee, formatHeight, getCentralKeyName } from './fieldValues.js';

const MAX_TAG_COUNT = 3;
const RESTRICTED_ACCESS_VALUES = ['customers', 'key', 'permit'];
const WATER_CATEGORIES = ['water', 'spring'];
const CAMPING_CATEGORIES = ['campsite', 'caravan_site', 'rest_area'];

function getWarningLabels(place, category, { access }, context) {
  const { t } = context;
  const potability = WATER_CATEGORIES.includes(category) ? place.potability : null;
  return [
    RESTRICTED_ACCESS_VALUES.includes(access) && formatChoice(t, 'access', access),
    potability === 'no' && t('place.tags.notPotable'),
    potability === 'conditional' && formatChoice(t, 'potability', potability),
    place.maxHeightMeters &&
      t('place.tags.maxHeight', { height: formatHeight(place.maxHeightMeters, context) }),
    place.isSeasonal && t('place.fields.isSeasonal'),
  ];
}

function getToiletTags(place, t) {
  return [
    place.centralKey && { label: getCentralKeyName(place), icon: 'material:key-variant' },
    place.changingTable === 'yes' && {
      label: t('place.fields.changingTable'),
      icon: 'material:baby-face-outline',
    },
  ];
}

function getHostTags(place, category, { t, formatters }) {
  const outputKw = Math.max(0, ...(place.sockets ?? []).map((socket) => socket.outputKw ?? 0));
  return [
    outputKw > 0 && {
      label: t('place.kilowatts', { value: formatters.formatNumber(outputKw, 1) }),
      icon: 'material:flash',
    },
    place.hasToilet && { label: t('place.fields.hasToilet'), icon: 'material:human-male-female' },
    place.hasShower &&
      category !== 'shower' && { label: t('place.fields.hasShower'), icon: 'material:shower-head' },
    place.hasDumpStation &&
      CAMPING_CATEGORIES.includes(category) && {
        label: t('place.fields.hasDumpStation'),
        icon: 'material:rv-truck',
      },
  ];
}

/**
 * Returns the key facts `{ label, icon, tone }` of the place under category, one of its
 * categories, with restrictions first. `context` is `{ t, formatters }`.
 */
export function getPlaceTags(place, category, context) {
  const { t } = context;
  const facility = getFacility(place, category);
  const warningTags = getWarningLabels(place, category, facility, context).map(
    (label) => label && { label, tone: 'warning' },
  );
  return [
    ...warningTags,
    facility.fee !== 'unknown' && { label: formatFee(facility, context) },
    facility.wheelchair === 'yes' && {
      label: t('place.tags.accessible'),
      icon: 'material:wheelchair-accessibility',
    },
    ...(category === 'toilet' ? getToiletTags(place, t) : getHostTags(place, category, context)),
  ]
    .filter(Boolean)
    .slice(0, MAX_TAG_COUNT);
}
