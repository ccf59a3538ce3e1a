import { useTranslation } from 'react-i18next';
import { useServices } from '../core/ServicesContext.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import Screen from '../ui/Screen.js';
import LinkRow from './components/LinkRow.js';

const ICONS_BY_TOPIC = {
  location: 'location-outline',
  account: 'person-outline',
  sharing: 'people-outline',
  suggestions: 'chatbox-ellipses-outline',
  diagnostics: 'pulse-outline',
  map: 'map-outline',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const { linking } = useServices().adapters;
  return (
    <Screen title={t('privacy.title')}>
      <Banner tone="success" icon="shield-checkmark-outline" title={t('privacy.summary')} />
      <Card isList>
        {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
          <ListRow
            key={topic}
            accessible
            icon={icon}
            title={t(`privacy.topics.${topic}.title`)}
            subtitle={t(`privacy.topics.${topic}.text`)}
          />
        ))}
      </Card>
      <Card isList>
        <LinkRow
          icon="document-text-outline"
          title={t('privacy.policy')}
          url={`${linking.publicBaseUrl}/privacy`}
        />
      </Card>
    </Screen>
  );
}
