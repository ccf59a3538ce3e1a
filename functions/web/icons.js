import { html } from './html.js';

// Stroked outlines on a 24-unit grid.
const ICON_PATHS = {
  pin: 'M12 21s7-6.1 7-11a7 7 0 0 0-14 0c0 4.9 7 11 7 11zM9.5 10a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0',
  download: 'M12 4v11m-4.5-4.5L12 15l4.5-4.5M5 20h14',
  brokenLink:
    'M9.5 7.5H6.5a4.5 4.5 0 0 0 0 9h3M14.5 7.5h3a4.5 4.5 0 0 1 0 9h-3M12 2v2.5M12 19.5V22',
  mail: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 7.5l8 6 8-6',
  warning: 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0M12 7.5V13m0 3.4v.1',
};

export function renderIcon(iconName) {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[iconName]}" />
  </svg>`;
}
