import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const RESTING_LIST_INDEX = 1;
// The search field and the chips.
const CONTROLS_HEIGHT = 108;
const COLLAPSED_LIST_HEIGHT = 72;
const LIST_HEIGHT_RATIO = 0.42;
const PLACE_HEIGHT_RATIO = 0.62;
const EXPANDED_GAP = 4;

/**
 * Returns the screen's `size`, the heights at which each sheet rests, the map's insets under each,
 * and `viewSize`, the part of the map that the controls and the list leave visible.
 */
export function useMapLayout() {
  const { width, height } = useWindowDimensions();
  const safeTop = useSafeAreaInsets().top;
  const tabBarHeight = useBottomTabBarHeight();
  const [size, setSize] = useState({ width, height: height - tabBarHeight });
  const [listIndex, setListIndex] = useState(RESTING_LIST_INDEX);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden tab has no size.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  const heights = useMemo(() => {
    const expandedHeight = size.height - safeTop - EXPANDED_GAP;
    return {
      listHeights: [
        COLLAPSED_LIST_HEIGHT,
        Math.round(size.height * LIST_HEIGHT_RATIO),
        expandedHeight,
      ],
      placeHeights: [Math.round(size.height * PLACE_HEIGHT_RATIO), expandedHeight],
    };
  }, [size, safeTop]);

  // An expanded list covers the map, which keeps the insets of the resting height.
  const top = safeTop + CONTROLS_HEIGHT;
  const bottom = heights.listHeights[Math.min(listIndex, RESTING_LIST_INDEX)];
  const viewSize = useMemo(
    () => ({ width: size.width, height: size.height - top - bottom }),
    [size, top, bottom],
  );

  return {
    size,
    viewSize,
    ...heights,
    listInsets: { top, bottom },
    placeInsets: { top: safeTop, bottom: heights.placeHeights[0] },
    handleLayout,
    setListIndex,
  };
}
