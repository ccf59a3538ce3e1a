import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import { getErrorMessage } from '../core/errors.js';
import Banner from './Banner.js';

/** Shows why an action failed. Renders nothing without an `error`. */
export default function ErrorBanner({ error, style }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(t, error) : null;

  // The banner's live region works only on Android.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message && <Banner tone="danger" message={message} style={style} />;
}
