import { memo } from 'react';
import { View } from 'react-native';
import { useTextContext } from '../../places/hooks/useTextContext.js';
import { getPlaceTitle } from '../../places/placeTitle.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import Icon from '../../ui/Icon.js';
import MapMarker from '../../ui/map/MapMarker.js';
import { createStyles } from '../../ui/theme/theme.js';
import { LIGHT_COLORS, MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme/tokens.js';
import { PIN_SIZE, SELECTED_PIN_SIZE, Z_INDEXES } from './markerStyle.js';

const SHADOW_MARGIN = MIN_TOUCH_SIZE - PIN_SIZE;

/** The marker of one place. `onPress` receives `pinKey`. */
function PlacePin({ pinKey, place, category, isFavourite, isSelected, onPress }) {
  const styles = useStyles();
  const context = useTextContext();
  const title = getPlaceTitle(place, category, context);
  const discSize = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  return (
    <MapMarker
      testID={isSelected ? 'selected-pin' : `pin-${category}`}
      point={place}
      width={discSize + SHADOW_MARGIN}
      height={discSize + SHADOW_MARGIN}
      zIndex={isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin}
      appearanceKey={`${category}/${isFavourite}`}
      accessibilityLabel={isFavourite ? context.t('map.pin.favourite', { title }) : title}
      onPress={() => onPress?.(pinKey)}
    >
      <CategoryDisc category={category} size={discSize} hasRing />
      {isFavourite && (
        <View style={styles.heart}>
          <Icon name="heart" size={12} color={LIGHT_COLORS.danger} />
        </View>
      )}
    </MapMarker>
  );
}

export default memo(PlacePin);

const useStyles = createStyles(({ colors }) => ({
  heart: {
    position: 'absolute',
    top: 1,
    end: 1,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
