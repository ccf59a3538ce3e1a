import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { parseCoordinates } from '../../../functions/domain/coordinates.js';
import { usePositionInput } from '../../map/hooks/usePositionInput.js';
import PlaceSearch from '../../map/search/components/PlaceSearch.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import IconButton from '../../ui/IconButton.js';
import ModalSheet from '../../ui/ModalSheet.js';
import Row from '../../ui/Row.js';
import TextField from '../../ui/TextField.js';
import MapMarker from '../../ui/map/MapMarker.js';
import { RADIUS } from '../../ui/theme/tokens.js';
import { useFieldErrorText } from '../hooks/useFieldErrorText.js';
import PinSheet from './PinSheet.js';
import PlaceSummary from './PlaceSummary.js';
import SourceTile from './SourceTile.js';
import StaticMap from './StaticMap.js';

const PREVIEW_ZOOM = 15;
const MARKER_SIZE = 36;
const COORDINATES_EXAMPLE = '46.5, 7.25';

function PointPreview({ point, category = 'other', onPress }) {
  const { t } = useTranslation();
  return (
    <StaticMap
      camera={{ ...point, zoom: PREVIEW_ZOOM }}
      label={t('stopForm.movePin')}
      onPress={onPress}
      style={styles.preview}
    >
      <MapMarker point={point} width={MARKER_SIZE} height={MARKER_SIZE} appearanceKey={category}>
        <CategoryDisc category={category} size={MARKER_SIZE} hasRing />
      </MapMarker>
    </StaticMap>
  );
}

/**
 * The `point` field of the stop form, with the ways to fill it: search, a pin, the device's
 * position and typing. Search and the pin start near `fallbackPoint`.
 */
export default function StopLocationFields({
  control,
  linkedPlace,
  fallbackPoint,
  onPickLocation,
  onUnlinkPlace,
}) {
  const { t } = useTranslation();
  const getErrorText = useFieldErrorText();
  const { isLocating, fillPosition, cancelFill } = usePositionInput((position) =>
    onPickLocation({ point: position }),
  );
  const { field, fieldState } = useController({ control, name: 'point' });
  const [sheetName, setSheetName] = useState(null);
  const point = parseCoordinates(field.value);
  const closeSheet = () => setSheetName(null);

  function openSheet(name) {
    Keyboard.dismiss();
    setSheetName(name);
  }

  function pickLocation(location) {
    cancelFill();
    closeSheet();
    onPickLocation(location);
  }

  function pickSearchResult({ type, title, place, lat, lon }) {
    pickLocation({ point: { lat, lon }, name: type === 'coordinates' ? null : title, place });
  }

  function changeCoordinates(text) {
    cancelFill();
    field.onChange(text);
    onUnlinkPlace();
  }

  return (
    <>
      <Row isWrapping style={styles.sources}>
        <SourceTile
          icon="search"
          label={t('stopForm.search')}
          onPress={() => openSheet('search')}
        />
        <SourceTile
          icon="location-outline"
          label={t('stopForm.pickOnMap')}
          onPress={() => openSheet('pin')}
        />
        <SourceTile
          icon="locate"
          label={t('stopForm.myPosition')}
          isLoading={isLocating}
          onPress={fillPosition}
        />
      </Row>
      {linkedPlace && (
        <PlaceSummary
          place={linkedPlace}
          trailing={
            <IconButton
              icon="close"
              color="textMuted"
              label={t('stopForm.unlinkPlace')}
              onPress={onUnlinkPlace}
            />
          }
        />
      )}
      <TextField
        ref={field.ref}
        label={t('stopForm.coordinates')}
        placeholder={COORDINATES_EXAMPLE}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        autoCapitalize="none"
        value={field.value}
        error={getErrorText(fieldState.error)}
        onChangeText={changeCoordinates}
        onBlur={field.onBlur}
      />
      {point && (
        <PointPreview
          point={point}
          category={linkedPlace?.category}
          onPress={() => openSheet('pin')}
        />
      )}
      <ModalSheet
        isVisible={sheetName === 'search'}
        isScrollable={false}
        title={t('stopForm.search')}
        onClose={closeSheet}
      >
        <PlaceSearch
          near={fallbackPoint && { lat: fallbackPoint.lat, lon: fallbackPoint.lon }}
          onSelect={pickSearchResult}
        />
      </ModalSheet>
      <PinSheet
        isVisible={sheetName === 'pin'}
        initialPoint={point}
        fallbackPoint={fallbackPoint}
        onPick={(pickedPoint) => pickLocation({ point: pickedPoint })}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sources: { alignItems: 'stretch' },
  preview: { height: 120, overflow: 'hidden', borderRadius: RADIUS.card },
});
