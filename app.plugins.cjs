// Config plugins for the Android settings that app.config.js cannot express. This is CommonJS
// because Expo loads it synchronously, which fails for an ES module that imports `expo`.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require('expo/config-plugins');

// Android's default of 6 MB would let the place cache crowd out trips and queued edits.
const ASYNC_STORAGE_SIZE_MB = 50;
const EXTRACTION_RULES_NAME = 'data_extraction_rules';
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <device-transfer>
    <exclude domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
`;

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

async function writeExtractionRules(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${EXTRACTION_RULES_NAME}.xml`), EXTRACTION_RULES);
  return config;
}

function addExtractionRulesAttribute(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${EXTRACTION_RULES_NAME}`;
  return config;
}

/** From Android 12, `allowBackup: false` does not stop a transfer of AsyncStorage to a new phone. */
function withoutDeviceTransfer(config) {
  const configWithRules = withDangerousMod(config, ['android', writeExtractionRules]);
  return withAndroidManifest(configWithRules, addExtractionRulesAttribute);
}

module.exports = { withAsyncStorageSize, withoutDeviceTransfer };
