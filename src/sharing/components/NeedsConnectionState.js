import { useTranslation } from 'react-i18next';
import EmptyState from '../../ui/EmptyState.js';

export default function NeedsConnectionState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('common.needsConnection')}
      message={t('sharing.reconnect')}
    />
  );
}
