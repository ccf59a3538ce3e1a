import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import PointPicker from '../../map/components/PointPicker.js';
import Button from '../../ui/Button.js';
import ModalSheet from '../../ui/ModalSheet.js';

const MAP_HEIGHT_FRACTION = 0.5;
const AREA_ZOOM = 12;

function PinPicker({ initialPoint, fallbackPoint, onPick }) {
  const { t } = useTranslation();
  const [point, setPoint] = useState(initialPoint);
  const height = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const initialCamera = fallbackPoint && {
    lat: fallbackPoint.lat,
    lon: fallbackPoint.lon,
    zoom: AREA_ZOOM,
  };
  return (
    <>
      <PointPicker
        point={point}
        onChange={setPoint}
        initialCamera={initialCamera}
        height={height}
      />
      <Button label={t('stopForm.useThisSpot')} isDisabled={!point} onPress={() => onPick(point)} />
    </>
  );
}

/** Picks a point on a map, which opens at `initialPoint`, or else around `fallbackPoint`. */
export default function PinSheet({ isVisible, onClose, ...pickerProps }) {
  const { t } = useTranslation();
  return (
    <ModalSheet isVisible={isVisible} title={t('stopForm.pickOnMap')} onClose={onClose}>
      <PinPicker {...pickerProps} />
    </ModalSheet>
  );
}
