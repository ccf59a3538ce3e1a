// npm run render:icons: draws the app icon, its Android forms and the splash image into assets/.
import path from 'node:path';
import { LIGHT_COLORS } from '../../src/ui/theme/tokens.js';
import { launchChromium } from '../backend/launchChromium.js';
import { PROJECT_ROOT } from '../backend/projectRoot.js';
import { runCommand } from '../backend/runCommand.js';

const SIZE = 1024;
const { primary, onPrimary } = LIGHT_COLORS;
const BACKGROUND = `
  <linearGradient id="fill" x2="0" y2="1"><stop stop-color="#3B82F6"/><stop offset="1" stop-color="#1D4ED8"/></linearGradient>
  <rect width="${SIZE}" height="${SIZE}" fill="url(#fill)"/>`;

/** A map pin with a W cut out of it, standing on a dotted route. */
function drawMark(color, scale) {
  return `
    <mask id="letter">
      <rect width="${SIZE}" height="${SIZE}" fill="#fff"/>
      <path d="M382 334l62 162 68-122 68 122 62-162" fill="none" stroke="#000" stroke-width="58" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="${color}">
      <path mask="url(#letter)" d="M512 144c-146 0-262 114-262 258 0 158 176 308 240 366a33 33 0 0 0 44 0c64-58 240-208 240-366 0-144-116-258-262-258z"/>
      <circle cx="296" cy="814" r="19"/><circle cx="400" cy="844" r="23"/><circle cx="512" cy="854" r="28"/>
      <circle cx="624" cy="844" r="23"/><circle cx="728" cy="814" r="19"/>
    </g>`;
}

// Android masks an adaptive icon to its central 61%, and tints the foreground for themed icons.
const IMAGES = {
  'icon.png': BACKGROUND + drawMark(onPrimary, 1),
  'adaptive-icon.png': drawMark(onPrimary, 0.68),
  'splash-icon.png': drawMark(primary, 0.85),
};

await runCommand(async (addCleanup) => {
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [fileName, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" display="block">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(PROJECT_ROOT, 'assets', fileName),
      omitBackground: true,
    });
  }
  return 0;
});
