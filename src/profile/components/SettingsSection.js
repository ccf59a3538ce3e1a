import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { THEMES, UNITS } from '../../../functions/domain/account.js';
import { LOCALE_NAMES } from '../../../functions/domain/locales.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Card from '../../ui/Card.js';
import ListRow from '../../ui/ListRow.js';
import Section from '../../ui/Section.js';
import SegmentedControl from '../../ui/SegmentedControl.js';
import { useSettings } from '../hooks/useSettings.js';

function ChoiceRow({ icon, title, ...controlProps }) {
  return (
    <View>
      <ListRow icon={icon} title={title} />
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </View>
  );
}

export default function SettingsSection() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { theme, changeSettings } = useSettings();
  // The setting is null until chosen; the formatters hold the units in effect.
  const { units } = useFormatters();
  return (
    <Section title={t('profile.settings')}>
      <Card isList>
        <ListRow
          icon="language-outline"
          title={t('profile.language')}
          value={LOCALE_NAMES[i18n.language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ChoiceRow
          icon="material:map-marker-distance"
          title={t('profile.distances')}
          options={UNITS.map((value) => ({ value, label: t(`profile.units.${value}`) }))}
          value={units}
          onChange={(value) => changeSettings({ units: value })}
        />
        <ChoiceRow
          icon="contrast-outline"
          title={t('profile.appearance')}
          options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
          value={theme}
          onChange={(value) => changeSettings({ theme: value })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ control: { paddingHorizontal: 14, paddingBottom: 14 } });
