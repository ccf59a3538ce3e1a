import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapMarker from '../../ui/map/MapMarker.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS } from '../../ui/theme/tokens.js';
import { Z_INDEXES } from './markerStyle.js';

const HALO_SIZE = 44;
const DOT_SIZE = 20;

function LocationDot({ position }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <MapMarker
      testID="location-dot"
      point={position}
      width={HALO_SIZE}
      height={HALO_SIZE}
      zIndex={Z_INDEXES.locationDot}
      accessibilityLabel={t('map.myLocation')}
    >
      <View style={styles.halo} />
      <View style={styles.dot} />
    </MapMarker>
  );
}

export default memo(LocationDot);

const useStyles = createStyles(({ colors }) => ({
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADIUS.pill,
    opacity: 0.2,
    backgroundColor: colors.primary,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
    boxShadow: '0px 1px 3px rgba(0, 0, 0, 0.35)',
  },
}));
