// npm run capture:screenshots [-- --only map,trips] [--scene <pattern>] [--variants all] [--osm <file>]
//
// Saves screenshots/<variant>/<scene>.png. A file in dev/screenshots/scenes/ exports SCENES, each
// { name, account?, device?, path?, prepare(preview) }: a test login, the state of the simulated
// device, a link to open such as /t/<token>, and the steps that lead to the state to capture.
import { createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../backend/launchChromium.js';
import { PROJECT_ROOT } from '../backend/projectRoot.js';
import { runCommand } from '../backend/runCommand.js';
import { startPreview } from '../backend/startPreview.js';
import { openPreview } from '../screenshots/openPreview.js';
import { VARIANTS, applyVariant } from '../screenshots/variants.js';

const SCENE_DIRECTORY_URL = new URL('../screenshots/scenes/', import.meta.url);
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const OPTIONS = {
  only: { type: 'string' },
  scene: { type: 'string', default: '' },
  variants: { type: 'string', default: 'light,dark' },
  osm: { type: 'string' },
};

async function loadScenes({ only, scene: namePattern }) {
  const fileNames =
    only?.split(',').map((name) => `${name}.js`) ?? (await readdir(SCENE_DIRECTORY_URL));
  const modules = await Promise.all(
    fileNames.map((name) => import(new URL(name, SCENE_DIRECTORY_URL))),
  );
  return modules
    .flatMap((module) => module.SCENES)
    .filter(({ name }) => new RegExp(namePattern).test(name));
}

/** Resolves with true when the scene was captured; a failure leaves a screenshot in failed/. */
async function captureScene(preview, scene, variantNames) {
  const { page } = preview;
  const saveScreenshot = (directory) =>
    page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directory, `${scene.name}.png`) });
  try {
    await scene.prepare(preview);
    for (const variantName of variantNames) {
      await applyVariant(page, VARIANTS[variantName]);
      await saveScreenshot(variantName);
    }
    console.log(`Saved ${scene.name}`);
    return true;
  } catch (error) {
    console.error(`Failed ${scene.name}: ${error.message}`);
    await saveScreenshot('failed');
    return false;
  } finally {
    await page.context().close();
  }
}

await runCommand(async (addCleanup) => {
  const { values } = parseArgs({ options: OPTIONS });
  const variantNames = Object.keys(VARIANTS).filter(
    (name) => values.variants === 'all' || values.variants.split(',').includes(name),
  );
  const browser = await launchChromium();
  addCleanup(() => browser.close());

  const logStream = createWriteStream(path.join(PROJECT_ROOT, 'screenshots.log'));
  const { backend, previewUrl } = await startPreview({
    projectId: 'demo-wayside-screenshots',
    osmPath: values.osm,
    onLine: (line) => logStream.write(`${line}\n`),
    addCleanup,
  });

  let failureCount = 0;
  for (const scene of await loadScenes(values)) {
    const preview = await openPreview({ browser, previewUrl, ports: backend.ports, scene });
    if (!(await captureScene(preview, scene, variantNames))) failureCount += 1;
  }
  return failureCount === 0 ? 0 : 1;
});
