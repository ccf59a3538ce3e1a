import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../ui/Banner.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/Card.js';
import Row from '../../../ui/Row.js';
import Tag from '../../../ui/Tag.js';
import Text from '../../../ui/Text.js';
import { SPACING } from '../../../ui/theme/tokens.js';
import RouteThumbnail from '../../components/RouteThumbnail.js';

const THUMBNAIL_SIZE = 88;
const NOTICE_PROPS = { tone: 'primary', icon: 'information-circle-outline' };

/** The picked file with its counts, and what the traveler should know before importing it. */
export default function GpxSummary({ preview, onPickFile }) {
  const { t } = useTranslation();
  const { fileName, source, stops, skippedWaypoints, hasTruncatedText } = preview;
  return (
    <>
      <Card>
        <Row gap={SPACING.md}>
          <RouteThumbnail stops={stops} size={THUMBNAIL_SIZE} />
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2}>
              {fileName}
            </Text>
            <Row isWrapping gap={6}>
              <Tag
                tone="primary"
                icon="location"
                label={t('gpx.waypointCount', { count: stops.length })}
              />
              {skippedWaypoints.length > 0 && (
                <Tag
                  tone="warning"
                  icon="alert-circle-outline"
                  label={t('gpx.skippedCount', { count: skippedWaypoints.length })}
                />
              )}
            </Row>
          </View>
        </Row>
        <Button variant="tonal" label={t('gpx.chooseAnotherFile')} onPress={onPickFile} />
      </Card>
      {stops.length === 0 && <Banner tone="danger" message={t('gpx.noValidWaypoints')} />}
      {source !== 'waypoints' && <Banner {...NOTICE_PROPS} message={t(`gpx.sources.${source}`)} />}
      {hasTruncatedText && <Banner {...NOTICE_PROPS} message={t('gpx.truncatedText')} />}
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: SPACING.sm } });
