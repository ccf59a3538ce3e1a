import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { resolveLocale } from '../../functions/domain/locales.js';
import { createFormatters } from './createFormatters.js';
import { createI18n } from './createI18n.js';
import { FormattersContext } from './useFormatters.js';

/** Supplies translations and formatters. Null `units` means those of `deviceLocale`. */
export default function LocaleProvider({ locale, units, deviceLocale, children }) {
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatters = useMemo(() => {
    // The device's tag adds its region, which separates en-US from en-GB formats.
    const isDeviceLanguage = resolveLocale(deviceLocale.languageTag) === locale;
    const deviceUnits = ['us', 'uk'].includes(deviceLocale.measurementSystem) ? 'mi' : 'km';
    return createFormatters({
      languageTag: isDeviceLanguage
        ? [locale, deviceLocale.regionCode].filter(Boolean).join('-')
        : locale,
      units: units ?? deviceUnits,
      t: i18n.t,
    });
  }, [i18n, locale, units, deviceLocale]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
