/** Returns `[key, group]` for each distinct `getKey(operation)`, in the order of `operations`. */
export function groupOperations(operations, getKey) {
  const groups = new Map();
  for (const operation of operations) {
    const key = getKey(operation);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(operation);
  }
  return [...groups];
}
