import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../core/ServicesContext.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import IconButton from '../../ui/IconButton.js';
import Text from '../../ui/Text.js';
import BaseMap from '../../ui/map/BaseMap.js';
import MapMarker from '../../ui/map/MapMarker.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';
import { usePositionInput } from '../hooks/usePositionInput.js';
import { getPointAtOffset } from '../viewport.js';

const POINT_ZOOM = 17;
const PIN_SIZE = 44;
const MARKER_SIZE = PIN_SIZE + 8;
const STEP_SIZE = 12;
const STEPS = [
  { direction: 'west', icon: 'material:arrow-left', offset: { x: -STEP_SIZE, y: 0 } },
  { direction: 'north', icon: 'material:arrow-up', offset: { x: 0, y: -STEP_SIZE } },
  { direction: 'south', icon: 'material:arrow-down', offset: { x: 0, y: STEP_SIZE } },
  { direction: 'east', icon: 'material:arrow-right', offset: { x: STEP_SIZE, y: 0 } },
];

const roundCoordinate = (degrees) => Math.round(degrees * 1e6) / 1e6;

/**
 * A map with one pin, which moves by dragging, by a tap on the map, by arrow buttons and to the
 * device's position. `point` may be null; the map then opens on `initialCamera`, or by default
 * where the traveler last looked.
 */
export default function PointPicker({
  point,
  onChange,
  category = 'other',
  initialCamera,
  height = 240,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { mapViewStore } = useServices();
  const { isLocating, fillPosition, cancelFill } = usePositionInput(movePinToDevice);
  const mapRef = useRef(null);
  const [camera, setCamera] = useState(() =>
    point
      ? { lat: point.lat, lon: point.lon, zoom: POINT_ZOOM }
      : (initialCamera ?? mapViewStore.getState().camera),
  );

  const { lat, lon } = point ?? {};
  useEffect(() => {
    if (lat !== undefined) mapRef.current.moveCamera({ lat, lon });
  }, [lat, lon]);

  function movePin(target) {
    cancelFill();
    onChange({ lat: roundCoordinate(target.lat), lon: roundCoordinate(target.lon) });
  }

  function movePinToDevice(position) {
    mapRef.current?.moveCamera({ ...position, zoom: POINT_ZOOM });
    movePin(position);
  }

  return (
    <View style={styles.container}>
      <View style={{ height }}>
        <BaseMap
          ref={mapRef}
          testID="point-picker-map"
          initialCamera={camera}
          onCameraChange={setCamera}
          onPress={movePin}
        >
          {point && (
            <MapMarker
              testID="point-picker-pin"
              point={point}
              width={MARKER_SIZE}
              height={MARKER_SIZE}
              appearanceKey={category}
              accessibilityLabel={t('map.picker.pin')}
              onDragEnd={movePin}
            >
              <CategoryDisc category={category} size={PIN_SIZE} hasRing />
            </MapMarker>
          )}
        </BaseMap>
        <IconButton
          isFloating
          icon="locate"
          color="link"
          label={t('map.picker.useMyLocation')}
          isLoading={isLocating}
          onPress={fillPosition}
          style={styles.locateButton}
        />
      </View>
      <View style={styles.footer}>
        <Text variant="secondary" color="textMuted" style={styles.hint}>
          {t('map.picker.hint')}
        </Text>
        <View style={styles.steps}>
          {STEPS.map(({ direction, icon, offset }) => (
            <IconButton
              key={direction}
              icon={icon}
              color="link"
              label={t(`map.picker.move.${direction}`)}
              onPress={() => movePin(getPointAtOffset({ ...camera, ...point }, offset))}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isRtl }) => ({
  container: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  locateButton: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingStart: SPACING.md,
  },
  hint: { flexGrow: 1, flexBasis: 120, paddingVertical: SPACING.sm },
  // West stays on the left in a right-to-left language, as it does on the map.
  steps: { flexDirection: isRtl ? 'row-reverse' : 'row' },
}));
