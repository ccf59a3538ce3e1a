import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../core/useIsConnected.js';
import Banner from '../../ui/Banner.js';

/** Renders nothing while the device is online. */
export default function NeedsConnectionBanner() {
  const { t } = useTranslation();
  if (useIsConnected()) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.needsConnection')}
      message={t('sharing.reconnect')}
    />
  );
}
