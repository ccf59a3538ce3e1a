import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

export const device = {
  appVersion: Constants.expoConfig?.version,
  createId: () => randomUUID(),

  /** `firstWeekday` is 1 for Sunday and 2 for Monday. */
  getLocale() {
    const { languageTag, languageCode, regionCode, currencyCode, measurementSystem } =
      getLocales()[0];
    const firstWeekday = getCalendars()[0].firstWeekday ?? 2;
    return { languageTag, languageCode, regionCode, currencyCode, measurementSystem, firstWeekday };
  },
};
