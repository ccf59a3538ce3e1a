import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../core/ServicesContext.js';
import Card from '../ui/Card.js';
import Illustration from '../ui/Illustration.js';
import ListRow from '../ui/ListRow.js';
import Screen from '../ui/Screen.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import { OSM_COPYRIGHT_URL } from '../ui/map/OsmAttribution.js';
import { SPACING } from '../ui/theme/tokens.js';
import LinkRow from './components/LinkRow.js';

const ILLUSTRATION_CATEGORIES = ['toilet', 'water', 'fuel'];

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const { device } = useServices().adapters;
  return (
    <Screen title={t('about.title')}>
      <Illustration icon="location" categories={ILLUSTRATION_CATEGORIES} />
      <View style={styles.texts}>
        <Text variant="rowTitle" isCentered>
          {t('about.tagline')}
        </Text>
        <Text variant="secondary" color="textMuted" isCentered>
          {t('about.version', { version: device.appVersion })}
        </Text>
      </View>
      <Card isList>
        <ListRow
          icon="lock-closed-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="code-slash-outline"
          title={t('about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
      <Section title={t('about.sources')}>
        <Card isList>
          <LinkRow
            icon="earth-outline"
            title={t('common.osmAttribution')}
            subtitle={t('about.placeData')}
            url={OSM_COPYRIGHT_URL}
          />
          <LinkRow
            icon="map-outline"
            title="Google Maps"
            subtitle={t('about.baseMap')}
            url="https://maps.google.com/help/terms_maps/"
          />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { alignSelf: 'center', maxWidth: 300, gap: SPACING.xs, paddingVertical: SPACING.sm },
});
