const SETTLE_DURATION_MS = 700;

/** The looks in which a scene can be saved. */
export const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  de: { languageTag: 'de-DE' },
  ja: { languageTag: 'ja-JP' },
  ar: { languageTag: 'ar-EG', isRtl: true },
  narrow: { viewport: { width: 320, height: 640 } },
  // The scaling is not undone, so this variant comes last.
  largeText: { fontScale: 1.8 },
};

function setLanguage({ languageTag, isRtl }) {
  const { store, setIsActive } = window.simulatedDevice;
  const [languageCode, regionCode] = languageTag.split('-');
  if (store.getState().locale.languageTag === languageTag) return;
  store.setState({
    isRtl,
    locale: { ...store.getState().locale, languageTag, languageCode, regionCode },
  });
  setIsActive(true);
}

export async function applyVariant(
  page,
  {
    colorScheme = 'light',
    languageTag = 'en-GB',
    isRtl = false,
    viewport = { width: 390, height: 844 },
    fontScale,
  },
) {
  await page.emulateMedia({ colorScheme });
  // Chromium drops the scheme's change event when a render reads the scheme before the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize(viewport);
  await page.evaluate(setLanguage, { languageTag, isRtl });
  await page.waitForTimeout(SETTLE_DURATION_MS);
  if (fontScale) {
    await page.evaluate((value) => window.simulatedText.setFontScale(value), fontScale);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.evaluate(() => window.simulatedText.scaleText());
    await page.waitForTimeout(SETTLE_DURATION_MS);
  }
  await page.waitForFunction(
    () => !document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)'),
  );
}
