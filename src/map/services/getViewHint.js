/**
 * Returns why the view has no pins, or not all of them: `zoomIn`, `loading`, `failed`, `sparse`,
 * `outOfView`, `noMatch` or null. Only a successful load can show that an area is empty.
 *
 * @param {?{matchCount, hasPlaces}} counts Null when the view is too far out.
 */
export function getViewHint({ counts, loadStatus, hasNearestMatch }) {
  if (!counts) return 'zoomIn';
  if (loadStatus === 'loading' || loadStatus === 'failed') return loadStatus;
  if (counts.matchCount > 0) return null;
  if (counts.hasPlaces) return hasNearestMatch ? 'outOfView' : 'noMatch';
  return loadStatus === 'loaded' ? 'sparse' : null;
}
