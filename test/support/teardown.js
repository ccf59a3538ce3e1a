const teardownsByScope = { test: [], file: [] };

/** Registers `teardown` to run after the current test, or after the file with `scope: 'file'`. */
export function addTeardown(teardown, { scope = 'test' } = {}) {
  teardownsByScope[scope].push(teardown);
}

export async function runTeardowns(scope) {
  const teardowns = teardownsByScope[scope];
  while (teardowns.length > 0) await teardowns.pop()();
}
