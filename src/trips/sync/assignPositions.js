// Thirty-two stops can be dropped into one gap before a neighbour has to move.
const POSITION_GAP = 2 ** 32;

/**
 * Returns `{ positions, shiftedStops }` for `count` stops inserted before `stops[index]`.
 * `shiftedStops` lists `{ stop, position }` for the following stops that have to make room. It is
 * empty unless the gap is used up, or two devices gave both neighbours the same position.
 */
export function assignPositions(stops, index, count) {
  const lowerBound =
    stops[index - 1]?.position ?? (stops[0]?.position ?? 0) - (count + 1) * POSITION_GAP;

  function getStep(endIndex) {
    if (endIndex === stops.length) return POSITION_GAP;
    const slotCount = count + endIndex - index + 1;
    return Math.floor((stops[endIndex].position - lowerBound) / slotCount);
  }

  let endIndex = index;
  while (getStep(endIndex) < 1) endIndex += 1;
  const getPosition = (offset) => lowerBound + (offset + 1) * getStep(endIndex);

  return {
    positions: Array.from({ length: count }, (_, offset) => getPosition(offset)),
    shiftedStops: stops
      .slice(index, endIndex)
      .map((stop, offset) => ({ stop, position: getPosition(count + offset) })),
  };
}
