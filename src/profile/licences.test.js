import { readFileSync } from 'node:fs';
import { PACKAGE_LICENCES } from './licences.js';

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

test("the licence list names each of the app's dependencies", () => {
  const listedNames = PACKAGE_LICENCES.map(([name]) => name);

  const dependencyNames = Object.keys(readManifest('.').dependencies);

  expect(dependencyNames.filter((name) => !listedNames.includes(name))).toEqual([]);
});

test('each listed licence is the one that the installed package declares', () => {
  const mismatches = PACKAGE_LICENCES.filter(
    ([name, licence]) => readManifest(`node_modules/${name}`).license !== licence,
  );

  expect(mismatches).toEqual([]);
});
