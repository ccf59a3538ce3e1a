import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CategoryDisc from '../../ui/CategoryDisc.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';

/** The disc and name of a place that may not be in the catalogue, above `subtitle` and `children`. */
export default function PlaceHeading({
  place: { name, category },
  subtitle,
  trailing,
  isPadded,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Row gap={SPACING.md} style={isPadded && styles.padded}>
      <CategoryDisc category={category} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name ?? t(`category.${category}`)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { padding: 14 },
  texts: { flex: 1, gap: 2 },
});
