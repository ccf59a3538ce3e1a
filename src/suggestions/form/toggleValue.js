/** Returns `selectedValues` with `value` added or removed, in the order of `allValues`. */
export function toggleValue(allValues, selectedValues, value) {
  return allValues.filter((other) => selectedValues.includes(other) !== (other === value));
}
