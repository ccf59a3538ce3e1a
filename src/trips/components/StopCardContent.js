import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { CATEGORY_STYLES } from '../../ui/theme/categoryStyles.js';
import { useAmenityText } from '../hooks/useAmenityText.js';
import { AMENITY_CATEGORIES } from '../hooks/useNearestAmenities.js';

/** The pressable part of a StopRow: name, cost, note, and the nearest toilet and water. */
export default function StopCardContent({ stop, number, currency, amenities, ...touchableProps }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const formatAmenity = useAmenityText();
  const costText = stop.estCost === null ? null : formatMoney(stop.estCost, currency);
  const labelParts = [
    formatNumber(number),
    stop.name,
    costText,
    ...AMENITY_CATEGORIES.flatMap((category) => [
      t(`stop.nearest.${category}`),
      formatAmenity(amenities, category),
    ]),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={stop.note}
      {...touchableProps}
    >
      <Row isWrapping style={styles.titleRow}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {stop.name}
        </Text>
        {costText && <Text variant="bodyStrong">{costText}</Text>}
      </Row>
      {stop.note !== '' && (
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {stop.note}
        </Text>
      )}
      <Row isWrapping gap={6} style={styles.tags}>
        {AMENITY_CATEGORIES.map((category) => (
          <Tag
            key={category}
            icon={CATEGORY_STYLES[category].icon}
            label={formatAmenity(amenities, category)}
          />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-start', rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  tags: { marginTop: 6 },
});
