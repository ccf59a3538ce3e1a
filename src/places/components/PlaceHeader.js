import { StyleSheet, View } from 'react-native';
import { getDistanceMeters } from '../../../functions/domain/geometry.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import IconButton from '../../ui/IconButton.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useTextContext } from '../hooks/useTextContext.js';
import { getKindLabel, getLocalizedName } from '../placeTitle.js';
import { useDevicePosition } from '../position/useDevicePosition.js';

export default function PlaceHeader({ place, category, title, onClose }) {
  const { t, language, formatters } = useTextContext();
  const { position } = useDevicePosition();
  const kind = getKindLabel(place, category, t);
  const distance = position && formatters.formatDistance(getDistanceMeters(position, place));
  const subtitle = [kind !== title && kind, distance && t('place.distanceAway', { distance })]
    .filter(Boolean)
    .join(' · ');
  // The local name is the one on the sign.
  const localName = getLocalizedName(place, language) === place.name ? null : place.name;

  return (
    <Row gap={SPACING.md}>
      <CategoryDisc category={category} size={48} />
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle" numberOfLines={onClose && 3}>
          {title}
        </Text>
        {localName && <Text color="textMuted">{localName}</Text>}
        {subtitle !== '' && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {onClose && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  close: {
    alignSelf: 'flex-start',
    marginStart: -SPACING.sm,
    marginEnd: -SPACING.sm,
    marginTop: -SPACING.xs,
  },
});
