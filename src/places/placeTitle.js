// Elsewhere the operator is a utility or a contractor, whose name means nothing to a traveler.
const CATEGORIES_KNOWN_BY_OPERATOR = ['atm', 'ev_charger', 'fuel', 'supermarket', 'pharmacy'];

/** Returns category when the place is listed under it, and otherwise the place's first category. */
export function getShownCategory(place, category) {
  return place.categories.includes(category) ? category : place.categories[0];
}

/** Returns the name of a place or locality in language, falling back to its local name. */
export function getLocalizedName({ name, localizedNames }, language) {
  return localizedNames?.[language] ?? name;
}

/** Returns the translated kind of what the place offers under category, such as "Hospital". */
export function getKindLabel(place, category, t) {
  const hasSubtype = place.subtype && category === place.category;
  return hasSubtype ? t(`place.subtypes.${place.subtype}`) : t(`category.${category}`);
}

function getOwnName(place, language) {
  const operator = CATEGORIES_KNOWN_BY_OPERATOR.includes(place.category) ? place.operator : null;
  return getLocalizedName(place, language) ?? place.brand ?? operator;
}

/** Returns false when category is a use of the whole place and not a facility inside it. */
function isInsideHost(place, category) {
  return category !== place.category && category !== 'caravan_site' && place.category !== 'spring';
}

/** Returns the place's name or kind, or "Toilet in …" when category is a facility of a host. */
export function getPlaceTitle(place, category, { t, language }) {
  const shownCategory = getShownCategory(place, category);
  const kind = getKindLabel(place, shownCategory, t);
  const name = getOwnName(place, language);
  if (!isInsideHost(place, shownCategory)) return name ?? kind;
  if (!name && place.category === 'other' && !place.subtype) return kind;
  const host = name ?? getKindLabel(place, place.category, t);
  return t('place.facilityInHost', { facility: kind, host });
}
