import { StyleSheet, View } from 'react-native';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import OsmAttribution from '../../ui/map/OsmAttribution.js';
import { MIN_TOUCH_SIZE } from '../../ui/theme/tokens.js';
import { useTextContext } from '../hooks/useTextContext.js';

/** Where the place's data comes from and how recent it is, beside the way to correct it. */
export default function PlaceSource({ place, onSuggest }) {
  const { t, formatters } = useTextContext();
  const source = t(`place.sources.${place.source}`);
  return (
    <Row isWrapping style={styles.footer}>
      <View style={styles.texts}>
        <Text variant="tag" color="textMuted">
          {t('place.sourceUpdated', {
            source,
            date: formatters.formatInstantDate(place.updatedAt),
          })}
        </Text>
        {place.surveyDate && (
          <Text variant="tag" color="textMuted">
            {t('place.surveyed', { date: formatters.formatDate(place.surveyDate) })}
          </Text>
        )}
        {place.osmId && <OsmAttribution />}
      </View>
      <Touchable onPress={onSuggest} style={styles.link}>
        <Text variant="secondaryStrong" color="link">
          {t('place.suggestCorrection')}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between' },
  texts: { flexShrink: 1, gap: 2 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
