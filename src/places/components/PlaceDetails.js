import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useRequireAccount } from '../../account/hooks/useRequireAccount.js';
import Button from '../../ui/Button.js';
import Row from '../../ui/Row.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useCurrentTime } from '../hooks/useCurrentTime.js';
import { useNavigateToPoint } from '../hooks/useNavigateToPoint.js';
import { useTextContext } from '../hooks/useTextContext.js';
import { describeOpenState } from '../hours/describeOpenState.js';
import { getPlaceTitle, getShownCategory } from '../placeTitle.js';
import OpenStateText from './OpenStateText.js';
import PlaceFacts from './PlaceFacts.js';
import PlaceHeader from './PlaceHeader.js';
import PlaceSource from './PlaceSource.js';

/**
 * The content of the pin sheet and of the Place detail screen, as seen under the optional
 * `category`. `isSummary` shows only the first facts and a link to the screen. `children` go
 * between the facts and the source.
 */
export default function PlaceDetails({
  place,
  category,
  FavouriteButton,
  isSummary,
  onClose,
  children,
}) {
  const context = useTextContext();
  const { t } = context;
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const navigateToPoint = useNavigateToPoint();
  const now = useCurrentTime();
  const shownCategory = getShownCategory(place, category);
  const title = getPlaceTitle(place, shownCategory, context);
  const params = { place, category: shownCategory };

  function suggestChange(field) {
    requireAccount(() => navigation.navigate('SuggestPlace', { ...params, field }));
  }

  return (
    <View style={styles.details}>
      <PlaceHeader place={place} category={shownCategory} title={title} onClose={onClose} />
      <OpenStateText openState={describeOpenState(place, now, context)} />
      <Row isWrapping style={styles.actions}>
        <Button
          icon="navigate"
          label={t('common.navigate')}
          onPress={() => navigateToPoint({ lat: place.lat, lon: place.lon, name: title })}
          style={styles.mainAction}
        />
        {FavouriteButton && (
          <View style={styles.action}>
            <FavouriteButton place={place} />
          </View>
        )}
        <Button
          variant="tonal"
          icon="add"
          label={t('place.addToTrip')}
          onPress={() => requireAccount(() => navigation.navigate('AddToTrip', params))}
          style={styles.action}
        />
      </Row>
      <PlaceFacts
        place={place}
        category={shownCategory}
        now={now}
        onAdd={suggestChange}
        onShowAll={isSummary ? () => navigation.navigate('PlaceDetail', params) : undefined}
      />
      {children}
      <PlaceSource place={place} onSuggest={() => suggestChange()} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md },
  actions: { marginBottom: SPACING.xs },
  mainAction: { flexGrow: 3, paddingHorizontal: SPACING.md },
  action: { flexGrow: 1 },
});
