import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
// The phone's tab bar and icons do not scale, and the map's labels are Google's.
const UNSCALED_SELECTOR = '[style*="font-family"], [role="tab"] *, .leaflet-pane *';

/** react-native-web drops the font scaling props, so they are read from the React tree. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleRenderedText(fontScale) {
  const measurements = [...document.querySelectorAll(TEXT_SELECTOR)]
    .filter((element) => !element.matches(UNSCALED_SELECTOR))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/**
 * Stands in for the phone's text size setting, for one screenshot. Call it before the app renders.
 * `setFontScale` changes what `useWindowDimensions` reports, and `scaleText` then enlarges the text
 * that is on the screen.
 */
export function simulateFontScale() {
  let fontScale = 1;
  Dimensions.addEventListener('change', (dimensions) => (dimensions.window.fontScale = fontScale));

  function setFontScale(value) {
    fontScale = value;
    visualViewport.dispatchEvent(new Event('resize'));
  }

  return { setFontScale, scaleText: () => scaleRenderedText(fontScale) };
}
