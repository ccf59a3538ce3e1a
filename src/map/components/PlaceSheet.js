import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FavouriteButton from '../../favourites/components/FavouriteButton.js';
import PlaceDetails from '../../places/components/PlaceDetails.js';
import { usePlaceTitle } from '../../places/hooks/usePlaceTitle.js';
import IconButton from '../../ui/IconButton.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import MapSheet from './MapSheet.js';
import MatchList from './MatchList.js';

/** The summary of the selected place, or a choice between places that share a pin. */
export default function PlaceSheet({ selection, onSelect, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const [{ place, category }] = selection;
  const placeTitle = usePlaceTitle(place, category);
  const title =
    selection.length === 1 ? placeTitle : t('map.sheet.placesHere', { count: selection.length });

  // The sheet is no new screen, so a screen reader would not notice it.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <MapSheet scrollKey={`${place.id}/${selection.length}`} onClose={onClose} {...sheetProps}>
      {selection.length === 1 ? (
        <PlaceDetails
          isSummary
          place={place}
          category={category}
          FavouriteButton={FavouriteButton}
          onClose={onClose}
        />
      ) : (
        <>
          <Row>
            <Text role="heading" variant="sheetTitle" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <MatchList items={selection} onSelect={onSelect} />
        </>
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
