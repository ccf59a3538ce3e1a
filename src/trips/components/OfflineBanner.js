import { useTranslation } from 'react-i18next';
import Banner from '../../ui/Banner.js';

export default function OfflineBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.offline')}
      message={t('sync.offlineMessage')}
    />
  );
}
