import { reloadAppAsync } from 'expo';
import { Appearance, I18nManager } from 'react-native';

export const appearance = {
  isRtl: I18nManager.isRTL,

  /** Makes system dialogs and the keyboard follow `theme`: 'system', 'light' or 'dark'. */
  applyTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },

  /** React Native reads the layout direction only at start. */
  reloadWithDirection(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    return reloadAppAsync('The layout direction changed');
  },
};
