import { useTranslation } from 'react-i18next';
import Card from '../ui/Card.js';
import Screen from '../ui/Screen.js';
import LinkRow from './components/LinkRow.js';
import { ICON_FONT_LICENCES, PACKAGE_LICENCES } from './licences.js';

export default function LicenceListScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.licences')}>
      <Card isList>
        {[...ICON_FONT_LICENCES, ...PACKAGE_LICENCES].map(([name, licence, repository]) => (
          <LinkRow
            key={name}
            title={name}
            subtitle={licence}
            url={`https://github.com/${repository}`}
          />
        ))}
      </Card>
    </Screen>
  );
}
