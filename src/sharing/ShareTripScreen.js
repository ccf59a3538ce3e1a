import { useTranslation } from 'react-i18next';
import { canManageTrip } from '../../functions/domain/trip.js';
import SignedOutState from '../account/components/SignedOutState.js';
import { useSession } from '../account/hooks/useSession.js';
import TripSummary from '../trips/components/TripSummary.js';
import { useTrip } from '../trips/sync/useTrip.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import Skeleton from '../ui/Skeleton.js';
import MemberSharing from './components/MemberSharing.js';
import NeedsConnectionState from './components/NeedsConnectionState.js';
import OwnerSharing from './components/OwnerSharing.js';

const THUMBNAIL_SIZE = 56;

export default function ShareTripScreen({ route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { trip, status } = useTrip(route.params.tripId);
  const isOwner = canManageTrip(trip?.role);

  function renderContent() {
    if (status === 'loading') return <Skeleton />;
    if (status === 'signedOut') return <SignedOutState />;
    if (status === 'unavailable') return <NeedsConnectionState />;
    if (status === 'gone') {
      return (
        <EmptyState
          icon="people"
          tone="warning"
          title={t('trip.gone.title')}
          message={t('trip.gone.message')}
        />
      );
    }
    return isOwner ? (
      <OwnerSharing trip={trip} />
    ) : (
      <MemberSharing trip={trip} userId={user?.uid} />
    );
  }

  return (
    <Screen title={isOwner ? t('sharing.title') : t('sharing.people.title')}>
      {trip && <TripSummary accessible trip={trip} thumbnailSize={THUMBNAIL_SIZE} />}
      {renderContent()}
    </Screen>
  );
}
