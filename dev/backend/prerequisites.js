import which from 'which';

const PROGRAM_DESCRIPTIONS = {
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
  java: 'Java 17 or later, which runs the Firestore emulator',
  osmium: 'osmium-tool, which reads OpenStreetMap files',
};

/** Throws an error that names every one of `programNames` that is not on PATH. */
export function assertProgramsInstalled(programNames) {
  const missingPrograms = programNames.filter((name) => !which.sync(name, { nothrow: true }));
  if (missingPrograms.length === 0) return;
  const lines = missingPrograms.map((name) => `  ${name}: ${PROGRAM_DESCRIPTIONS[name]}`);
  throw new Error(`Not found on PATH:\n${lines.join('\n')}`);
}

export function findChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!chromiumPath) throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  return chromiumPath;
}
