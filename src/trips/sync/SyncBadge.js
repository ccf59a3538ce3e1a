import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tag from '../../ui/Tag.js';
import Touchable from '../../ui/Touchable.js';

// Extends the 22-point tag to a 44-point target.
const HIT_SLOP = 11;

function getTagProps(t, { hasConflict, pendingCount }) {
  if (hasConflict) return { tone: 'danger', icon: 'alert-circle', label: t('sync.badge.conflict') };
  if (pendingCount === 0) {
    return { tone: 'success', icon: 'cloud-done', label: t('sync.badge.synced') };
  }
  const label = t('sync.badge.pending', { count: pendingCount });
  return { tone: 'warning', icon: 'time-outline', label };
}

/** Shows whether `trip`, a `TripView`, is synced, and opens its pending changes and conflicts. */
export default function SyncBadge({ trip, isPressable = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tagProps = getTagProps(t, trip);
  if (!isPressable) return <Tag {...tagProps} />;
  return (
    <Touchable
      aria-label={tagProps.label}
      accessibilityHint={t('sync.badge.hint')}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('SyncStatus', { tripId: trip.id })}
    >
      <Tag {...tagProps} />
    </Touchable>
  );
}
