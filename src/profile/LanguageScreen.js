import { useTranslation } from 'react-i18next';
import { LOCALES, LOCALE_NAMES, resolveLocale } from '../../functions/domain/locales.js';
import { useServices } from '../core/ServicesContext.js';
import Card from '../ui/Card.js';
import RadioRow from '../ui/RadioRow.js';
import Screen from '../ui/Screen.js';
import { useSettings } from './hooks/useSettings.js';

export default function LanguageScreen({ navigation }) {
  const { t } = useTranslation();
  const { device } = useServices().adapters;
  const { locale: selectedLocale, changeSettings } = useSettings();

  function selectLocale(locale) {
    if (locale !== selectedLocale) changeSettings({ locale });
    navigation.goBack();
  }

  return (
    <Screen title={t('profile.language')}>
      <Card isList>
        <RadioRow
          title={t('profile.deviceLanguage')}
          subtitle={LOCALE_NAMES[resolveLocale(device.getLocale().languageTag)]}
          isSelected={selectedLocale === null}
          onPress={() => selectLocale(null)}
        />
      </Card>
      <Card isList>
        {LOCALES.map((locale) => (
          <RadioRow
            key={locale}
            title={LOCALE_NAMES[locale]}
            accessibilityLanguage={locale}
            isSelected={locale === selectedLocale}
            onPress={() => selectLocale(locale)}
          />
        ))}
      </Card>
    </Screen>
  );
}
