import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditStops, canManageTrip, MAX_STOP_COUNT } from '../../functions/domain/trip.js';
import { useSession } from '../account/hooks/useSession.js';
import { useServices } from '../core/ServicesContext.js';
import ActionMenu from '../ui/ActionMenu.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import { useSnackbar } from '../ui/useSnackbar.js';
import ItineraryView from './components/ItineraryView.js';
import MissingTrip from './components/MissingTrip.js';
import OfflineBanner from './components/OfflineBanner.js';
import RoleTag from './components/RoleTag.js';
import { useErrorSnackbar } from './hooks/useErrorSnackbar.js';
import { useTripMenuActions } from './hooks/useTripMenuActions.js';
import SyncBadge from './sync/SyncBadge.js';
import { useTrip } from './sync/useTrip.js';

function getMembersText(t, trip, userId) {
  const [firstId, ...otherIds] = trip.memberIds.filter((memberId) => memberId !== userId);
  const name = trip.memberNames[firstId];
  if (!name) return null;
  if (otherIds.length === 0) return t('trip.withMember', { name });
  return t('trip.withMembers', { name, count: otherIds.length });
}

function TripActions({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menuActions = useTripMenuActions(trip);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isOwner = canManageTrip(trip.role);
  return (
    <>
      <IconButton
        isFloating
        icon={isOwner ? 'share-outline' : 'people-outline'}
        label={isOwner ? t('trip.share') : t('trip.people')}
        onPress={() => navigation.navigate('ShareTrip', { tripId: trip.id })}
      />
      <IconButton
        isFloating
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        title={trip.title}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

export default function ItineraryScreen({ route, navigation }) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const { tripService } = useServices();
  const { user } = useSession();
  const { trip, status, isOffline } = useTrip(tripId);
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  if (!trip) return <MissingTrip tripId={tripId} status={status} />;

  function addStop(date) {
    if (trip.stops.length < MAX_STOP_COUNT) navigation.navigate('EditStop', { tripId, date });
    else showSnackbar({ message: t('errors.stop-limit') });
  }

  function moveStop(stop, { index, date }) {
    return tripService.moveStop(tripId, stop.id, index, { date }).catch(showError);
  }

  return (
    <ItineraryView
      tripId={tripId}
      trip={trip}
      stops={trip.stops}
      editor={canEditStops(trip.role) ? { addStop, moveStop } : undefined}
      membersText={getMembersText(t, trip, user?.uid)}
      badge={
        <Row isWrapping gap={6}>
          {!canManageTrip(trip.role) && <RoleTag role={trip.role} />}
          <SyncBadge trip={trip} />
        </Row>
      }
      banner={isOffline && <OfflineBanner />}
      mapActions={<TripActions trip={trip} />}
    />
  );
}
