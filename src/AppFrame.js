import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { isRtlLocale, resolveLocale } from '../functions/domain/locales.js';
import { useServices } from './core/ServicesContext.js';
import LocaleProvider from './i18n/LocaleProvider.js';
import { useDeviceLocale } from './i18n/useDeviceLocale.js';
import { ICON_FONTS } from './ui/Icon.js';
import { ThemeContext, createTheme } from './ui/theme/theme.js';

/** Applies the language, direction, units and theme. Renders once they and the session are known. */
export default function AppFrame({ children }) {
  const { adapters, settingsStore, sessionStore } = useServices();
  const { appearance } = adapters;
  const settings = useStore(settingsStore);
  const isSessionKnown = useStore(sessionStore, (session) => session.status !== 'loading');
  // Markers are drawn as snapshots, so their glyphs must be there from the first frame.
  const [areFontsLoaded, fontError] = useFonts(ICON_FONTS);
  const deviceLocale = useDeviceLocale();
  const systemScheme = useColorScheme();

  const locale = settings.locale ?? resolveLocale(deviceLocale.languageTag);
  const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const { isRtl } = appearance;
  const theme = useMemo(() => createTheme({ isDark, isRtl }), [isDark, isRtl]);
  const isReady = settings.isLoaded && isSessionKnown;

  useEffect(() => {
    if (isReady) appearance.applyTheme(settings.theme);
  }, [isReady, settings.theme, appearance]);

  useEffect(() => {
    if (isReady && isRtlLocale(locale) !== isRtl)
      appearance.reloadWithDirection(isRtlLocale(locale));
  }, [isReady, locale, isRtl, appearance]);

  if (!isReady || !(areFontsLoaded || fontError)) return null;
  return (
    <ThemeContext value={theme}>
      <LocaleProvider locale={locale} units={settings.units} deviceLocale={deviceLocale}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
          {children}
        </GestureHandlerRootView>
      </LocaleProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
