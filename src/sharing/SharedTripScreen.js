import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../core/useIsConnected.js';
import ItinerarySkeleton from '../trips/components/ItinerarySkeleton.js';
import ItineraryView from '../trips/components/ItineraryView.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import ErrorState from '../ui/ErrorState.js';
import Screen from '../ui/Screen.js';
import Tag from '../ui/Tag.js';
import NeedsConnectionState from './components/NeedsConnectionState.js';
import VisitorActions from './components/VisitorActions.js';
import { useSharedTrip } from './hooks/useSharedTrip.js';

/** The read-only trip behind a share link. */
export default function SharedTripScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { token } = route.params;
  const isConnected = useIsConnected();
  const { data: sharedTrip, error, reloadData } = useSharedTrip(token);

  if (sharedTrip) {
    return (
      <ItineraryView
        trip={sharedTrip.trip}
        stops={sharedTrip.trip.stops}
        badge={<Tag icon="link-outline" tone="primary" label={t('sharing.visitor.title')} />}
        footer={<VisitorActions token={token} sharedTrip={sharedTrip} onChange={reloadData} />}
      />
    );
  }
  if (isConnected && !error) return <ItinerarySkeleton />;

  function renderFailure() {
    if (error?.details?.reason !== 'link-invalid') {
      return isConnected ? (
        <ErrorState error={error} onRetry={reloadData} />
      ) : (
        <NeedsConnectionState />
      );
    }
    return (
      <EmptyState
        icon="unlink"
        title={t('errors.link-invalid')}
        message={t('sharing.visitor.invalidMessage')}
      >
        <Button label={t('common.close')} onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }

  return <Screen title={t('sharing.visitor.title')}>{renderFailure()}</Screen>;
}
