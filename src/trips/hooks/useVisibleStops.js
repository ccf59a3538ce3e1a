import { useEffect, useMemo, useRef, useState } from 'react';

const SCROLL_SETTLE_MS = 250;
const INITIAL_RANGE = { start: 0, end: 6 };
const OVERSCAN_ROW_COUNT = 2;

/** Returns the stops among the timeline's `rows` at which scrolling last came to rest. */
export function useVisibleStops(rows) {
  const [{ start, end }, setRange] = useState(INITIAL_RANGE);
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function handleViewableItemsChanged({ viewableItems }) {
    clearTimeout(timerRef.current);
    if (viewableItems.length === 0) return;
    const range = { start: viewableItems[0].index, end: viewableItems.at(-1).index + 1 };
    timerRef.current = setTimeout(() => setRange(range), SCROLL_SETTLE_MS);
  }

  const visibleStops = useMemo(
    () =>
      rows
        .slice(Math.max(0, start - OVERSCAN_ROW_COUNT), end + OVERSCAN_ROW_COUNT)
        .flatMap((row) => row.stop ?? []),
    [rows, start, end],
  );
  return { visibleStops, handleViewableItemsChanged };
}
