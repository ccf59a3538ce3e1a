import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import MapMarker from '../../ui/map/MapMarker.js';
import { LIGHT_COLORS, RADIUS } from '../../ui/theme/tokens.js';
import { PIN_SIZE, Z_INDEXES } from './markerStyle.js';

const WIDTH = 56;
const HEIGHT = 50;
const MAX_SHOWN_COUNT = 999;

/** The marker of `count` places. A disc of `secondCategory` behind it shows that they are mixed. */
function ClusterPin({ pinKey, lat, lon, category, secondCategory, count, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const countText =
    count > MAX_SHOWN_COUNT ? `${formatNumber(MAX_SHOWN_COUNT)}+` : formatNumber(count);
  return (
    <MapMarker
      testID={`cluster-${category}`}
      point={{ lat, lon }}
      width={WIDTH}
      height={HEIGHT}
      zIndex={Z_INDEXES.pin}
      appearanceKey={`${category}/${secondCategory}/${countText}`}
      accessibilityLabel={t('map.pin.cluster', { count, category: t(`categories.${category}`) })}
      onPress={() => onPress(pinKey)}
    >
      {secondCategory && (
        <CategoryDisc
          category={secondCategory}
          size={PIN_SIZE - 6}
          hasRing
          style={styles.secondDisc}
        />
      )}
      <CategoryDisc category={category} size={PIN_SIZE} hasRing />
      <View style={styles.badge}>
        <Text allowFontScaling={false} style={styles.count}>
          {countText}
        </Text>
      </View>
    </MapMarker>
  );
}

export default memo(ClusterPin);

// The badge is white in both themes, like the ring.
const styles = StyleSheet.create({
  secondDisc: { position: 'absolute', start: 5, bottom: 7 },
  badge: {
    position: 'absolute',
    top: 2,
    end: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_COLORS.card,
    boxShadow: '0px 0px 2px rgba(0, 0, 0, 0.35)',
  },
  count: { fontSize: 11, lineHeight: 17, fontWeight: '700', color: LIGHT_COLORS.text },
});
