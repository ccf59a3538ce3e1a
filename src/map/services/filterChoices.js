export function countFilters({ categories, conditions }) {
  return categories.length + conditions.length;
}

/** Returns `values` without `value` when it has it, and otherwise with it. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
