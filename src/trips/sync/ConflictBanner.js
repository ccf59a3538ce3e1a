import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../ui/Banner.js';
import { useQueuedOperations } from './useQueuedOperations.js';

/** Leads to the conflicts of one trip or of all, including those of a trip that is gone. */
export default function ConflictBanner({ tripId, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasConflict = useQueuedOperations(tripId).some(({ conflictReason }) => conflictReason);
  if (!hasConflict) return null;
  return (
    <Banner
      tone="danger"
      message={t('sync.conflictBanner')}
      actionLabel={t('sync.review')}
      onAction={() => navigation.navigate('SyncStatus', { tripId })}
      style={style}
    />
  );
}
