/**
 * Returns the `values` that react-hook-form lists in `dirtyFields`. Saving only these keeps what
 * another member changed while the form was open.
 */
export function pickDirtyValues(values, dirtyFields) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
}
