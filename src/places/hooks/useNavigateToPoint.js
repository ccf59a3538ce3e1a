import { useTranslation } from 'react-i18next';
import { ActionSheetIOS, Platform } from 'react-native';
import { useServices } from '../../core/ServicesContext.js';
import { useTheme } from '../../ui/theme/theme.js';
import { openMapApp } from '../navigate/openMapApp.js';
import { useCopyCoordinates } from './useCopyCoordinates.js';

/**
 * Returns `navigateToPoint({ lat, lon, name })`, which opens a navigation app and copies the
 * coordinates when none opens. `name` is optional.
 */
export function useNavigateToPoint() {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { linking } = useServices().adapters;
  const copyCoordinates = useCopyCoordinates();

  function chooseApp(apps) {
    const sheetOptions = {
      title: t('place.navigateWith'),
      options: [...apps.map(({ name }) => name), t('common.cancel')],
      cancelButtonIndex: apps.length,
      userInterfaceStyle: isDark ? 'dark' : 'light',
    };
    return new Promise((resolve) => {
      ActionSheetIOS.showActionSheetWithOptions(sheetOptions, (index) => resolve(apps[index]));
    });
  }

  return async function navigateToPoint(destination) {
    const outcome = await openMapApp(destination, { platform: Platform.OS, linking, chooseApp });
    if (outcome === 'failed') await copyCoordinates(destination, t('place.noMapApp'));
  };
}
