import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import PlaceRow from '../../places/components/PlaceRow.js';
import { usePlaceTitle } from '../../places/hooks/usePlaceTitle.js';
import { getShownCategory } from '../../places/placeTitle.js';
import Button from '../../ui/Button.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import Icon from '../../ui/Icon.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { createStyles, useTheme } from '../../ui/theme/theme.js';
import { DISABLED_STYLE, RADIUS, SPACING } from '../../ui/theme/tokens.js';

const ACTION_WIDTH = 112;

function RemoveAction() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="heart-dislike-outline" size={22} color="onDangerContainer" />
      <Text variant="secondaryStrong" color="onDangerContainer" maxFontSizeMultiplier={1.3}>
        {t('common.remove')}
      </Text>
    </View>
  );
}

/** Its hours and fees are out of date, so the row shows none and opens no detail screen. */
function RemovedPlaceRow({ place, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = usePlaceTitle(place);
  return (
    <Row gap={SPACING.md} isWrapping style={[styles.row, styles.removedRow]}>
      <CategoryDisc category={getShownCategory(place)} style={DISABLED_STYLE} />
      <View accessible style={styles.texts}>
        <Text variant="rowTitle" color="textMuted" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondaryStrong" color="warning">
          {t('favourites.placeRemoved')}
        </Text>
      </View>
      <Button variant="neutral" label={t('common.remove')} onPress={onRemove} />
    </Row>
  );
}

/** A favourite that a swipe removes. `onOpen` receives the place and `onRemove` its id. */
function FavouriteRow({ place, isPlaceRemoved, onOpen, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const removeFavourite = () => onRemove(place.id);
  const renderAction = () => <RemoveAction />;

  return (
    <Swipeable
      testID={`favourite-${place.id}`}
      renderLeftActions={isRtl ? renderAction : undefined}
      renderRightActions={isRtl ? undefined : renderAction}
      onSwipeableOpen={removeFavourite}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      {isPlaceRemoved ? (
        <RemovedPlaceRow place={place} onRemove={removeFavourite} />
      ) : (
        <PlaceRow
          place={place}
          onPress={onOpen}
          accessibilityActions={[{ name: 'remove', label: t('common.remove') }]}
          onAccessibilityAction={removeFavourite}
          style={styles.row}
        />
      )}
    </Swipeable>
  );
}

export default memo(FavouriteRow);

const useStyles = createStyles(({ colors }) => ({
  container: { borderRadius: RADIUS.card, backgroundColor: colors.dangerContainer },
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { paddingHorizontal: SPACING.md },
  removedRow: { paddingVertical: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 1 },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
