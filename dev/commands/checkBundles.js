// npm run check:bundles: compiles the Android and iOS bundles to Hermes bytecode, prints their
// sizes, and fails when one contains development code.
import { execFileSync } from 'node:child_process';
import { readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT } from '../backend/projectRoot.js';
import { runCommand } from '../backend/runCommand.js';
import { findBundleViolations } from '../findBundleViolations.js';

const PLATFORMS = ['android', 'ios'];

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function checkBundle(outputDirectory, platform, { bundle, assets }) {
  const bundlePath = path.join(outputDirectory, bundle);
  const bytecode = await readFile(bundlePath);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const assetStats = await Promise.all(
    assets.map((asset) => stat(path.join(outputDirectory, asset.path))),
  );
  const assetByteCount = assetStats.reduce((sum, { size }) => sum + size, 0);
  console.log(
    `${platform}: ${formatMegabytes(bytecode.length)} of bytecode, ${formatMegabytes(assetByteCount)} of assets`,
  );
  return findBundleViolations({ sources, bytecode }).map(
    (violation) => `${platform}: ${violation}`,
  );
}

await runCommand(async (addCleanup) => {
  const outputDirectory = path.join(PROJECT_ROOT, 'dist');
  addCleanup(() => rm(outputDirectory, { recursive: true, force: true }));
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const { fileMetadata } = JSON.parse(
    await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  const violations = [];
  for (const platform of PLATFORMS)
    violations.push(...(await checkBundle(outputDirectory, platform, fileMetadata[platform])));
  violations.forEach((violation) => console.error(violation));
  return violations.length === 0 ? 0 : 1;
});
