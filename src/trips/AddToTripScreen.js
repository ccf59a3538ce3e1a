import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canEditStops, MAX_STOP_NAME_LENGTH } from '../../functions/domain/trip.js';
import SignedOutState from '../account/components/SignedOutState.js';
import { useSession } from '../account/hooks/useSession.js';
import { useServices } from '../core/ServicesContext.js';
import { useAsyncAction } from '../core/useAsyncAction.js';
import { usePlaceTitle } from '../places/hooks/usePlaceTitle.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import Screen from '../ui/Screen.js';
import Skeleton from '../ui/Skeleton.js';
import Tag from '../ui/Tag.js';
import { SPACING } from '../ui/theme/tokens.js';
import { useSnackbar } from '../ui/useSnackbar.js';
import OfflineBanner from './components/OfflineBanner.js';
import PlaceSummary from './components/PlaceSummary.js';
import TripCard from './components/TripCard.js';
import TripSectionList from './components/TripSectionList.js';
import { useErrorSnackbar } from './hooks/useErrorSnackbar.js';
import { getDefaultStopDate } from './services/timeline.js';
import { useTrips } from './sync/useTrips.js';
import { truncateText } from './services/truncateText.js';

const THUMBNAIL_SIZE = 56;

/** Appends a place to a trip, or starts a trip with it. Params: `place`, and optionally `category`. */
export default function AddToTripScreen({ route, navigation }) {
  const { place, category } = route.params;
  const { t } = useTranslation();
  const { tripService, adapters } = useServices();
  const { user } = useSession();
  const { trips, isLoading, isOffline } = useTrips();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const name = truncateText(usePlaceTitle(place, category), MAX_STOP_NAME_LENGTH);
  const stop = { name, lat: place.lat, lon: place.lon, placeId: place.id, place };

  const { runAction, isPending, error } = useAsyncAction(async (trip) => {
    const stopId = await tripService.addStop(trip.id, { ...stop, date: getDefaultStopDate(trip) });
    adapters.haptics.playSuccess();
    if (navigation.isFocused()) navigation.goBack();
    showSnackbar({
      message: t('addToTrip.added', { title: trip.title }),
      onUndo: () => tripService.deleteStop(trip.id, stopId).catch(showError),
    });
  });

  function renderTrip(trip) {
    const hasPlace = trip.stops.some(({ placeId }) => placeId === place.id);
    return (
      <TripCard
        trip={trip}
        thumbnailSize={THUMBNAIL_SIZE}
        isDisabled={isPending}
        onPress={() => runAction(trip)}
      >
        {hasPlace && <Tag tone="success" icon="checkmark" label={t('addToTrip.alreadyAdded')} />}
      </TripCard>
    );
  }

  if (!user) {
    return (
      <Screen title={t('addToTrip.title')}>
        <SignedOutState />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('addToTrip.title')}
      isScrollable={false}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            icon="add"
            label={t('tripList.newTrip')}
            onPress={() => navigation.replace('EditTrip', { firstStop: stop })}
          />
        </>
      }
    >
      <TripSectionList
        trips={trips.filter(({ role }) => canEditStops(role))}
        renderTrip={renderTrip}
        ListHeaderComponent={
          <View style={styles.header}>
            <PlaceSummary place={place} category={category} />
            {isOffline && <OfflineBanner />}
          </View>
        }
        ListEmptyComponent={
          isLoading ? (
            <Skeleton thumbnailSize={THUMBNAIL_SIZE} />
          ) : (
            <EmptyState
              icon="map"
              title={t('tripList.emptyTitle')}
              message={t('addToTrip.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
