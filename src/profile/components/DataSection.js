import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../ui/Card.js';
import ListRow from '../../ui/ListRow.js';
import Section from '../../ui/Section.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { useSettings } from '../hooks/useSettings.js';
import PlaceCacheRow from './PlaceCacheRow.js';

export default function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { diagnosticsOptIn, changeSettings } = useSettings();
  return (
    <Section title={t('profile.data')}>
      <Card isList>
        <PlaceCacheRow />
        <SwitchRow
          icon="pulse-outline"
          title={t('profile.diagnostics')}
          subtitle={t('profile.diagnosticsHint')}
          isOn={diagnosticsOptIn}
          onChange={(isOn) => changeSettings({ diagnosticsOptIn: isOn })}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Section>
  );
}
