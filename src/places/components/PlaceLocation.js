import { useTranslation } from 'react-i18next';
import { formatCoordinates } from '../../../functions/domain/coordinates.js';
import Card from '../../ui/Card.js';
import Icon from '../../ui/Icon.js';
import ListRow from '../../ui/ListRow.js';
import { useCopyCoordinates } from '../hooks/useCopyCoordinates.js';

export default function PlaceLocation({ place, onShowOnMap }) {
  const { t } = useTranslation();
  const copyCoordinates = useCopyCoordinates();
  return (
    <Card isList>
      <ListRow icon="material:map-outline" title={t('place.showOnMap')} onPress={onShowOnMap} />
      <ListRow
        icon="material:crosshairs-gps"
        title={t('place.copyCoordinates')}
        subtitle={formatCoordinates(place)}
        trailing={<Icon name="copy-outline" size={18} color="textMuted" />}
        onPress={() => copyCoordinates(place, t('place.coordinatesCopied'))}
      />
    </Card>
  );
}
