// The field that says whether a place offers each of these categories.
const OFFER_FIELDS = [
  { category: 'toilet', field: 'hasToilet', offeredValues: [true] },
  { category: 'water', field: 'potability', offeredValues: ['yes', 'conditional'] },
  { category: 'shower', field: 'hasShower', offeredValues: [true] },
  { category: 'other', field: 'hasDumpStation', offeredValues: [true] },
];

/** Returns the categories of `place` after the change `fields`. With none, it leaves the catalogue. */
export function listCategories(place, fields) {
  const ownCategory = fields.category ?? place.category;
  const categories = new Set(
    ownCategory === place.category
      ? place.categories
      : [ownCategory, ...place.categories.filter((category) => category !== place.category)],
  );
  for (const { category, field, offeredValues } of OFFER_FIELDS) {
    if (offeredValues.includes(fields[field])) categories.add(category);
    else if (field in fields && category !== ownCategory) categories.delete(category);
  }
  if ((fields.potability ?? place.potability) === 'no') categories.delete('water');
  return [...categories];
}

/** Returns false for the `payload` of a new place that would have no category. */
export function isListable({ category, ...fields }) {
  return listCategories({ category, categories: [category] }, fields).length > 0;
}
