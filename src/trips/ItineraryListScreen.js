import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequireAccount } from '../account/hooks/useRequireAccount.js';
import { useSession } from '../account/hooks/useSession.js';
import { useServices } from '../core/ServicesContext.js';
import { useAsyncAction } from '../core/useAsyncAction.js';
import QueueGate from '../offline/QueueGate.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import Skeleton from '../ui/Skeleton.js';
import { SPACING } from '../ui/theme/tokens.js';
import FloatingAddButton, { FLOATING_BUTTON_CLEARANCE } from './components/FloatingAddButton.js';
import OfflineBanner from './components/OfflineBanner.js';
import RoleTag from './components/RoleTag.js';
import TripCard, { THUMBNAIL_SIZE } from './components/TripCard.js';
import TripSectionList from './components/TripSectionList.js';
import ConflictBanner from './sync/ConflictBanner.js';
import SyncBadge from './sync/SyncBadge.js';
import { useTrips } from './sync/useTrips.js';

function EmptyTripList({ message, onCreate, onImport, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="map"
      categories={['campsite', 'fuel', 'shower']}
      title={t('tripList.emptyTitle')}
      message={message}
    >
      <Button icon="add" label={t('tripList.newTrip')} onPress={onCreate} />
      <Button variant="tonal" icon="download-outline" label={t('gpx.title')} onPress={onImport} />
      {children}
    </EmptyState>
  );
}

function AccountTripList({ navigation, InvitationList, onCreate, onImport }) {
  const { t } = useTranslation();
  const { tripService } = useServices();
  const { trips, isLoading, isOffline } = useTrips();
  // A failed refresh shows as the offline banner.
  const refreshAction = useAsyncAction(tripService.flushTrips);
  const hasTrips = trips.length > 0;

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('tabs.Trips')}
      actions={
        hasTrips && (
          <Button
            variant="tonal"
            icon="download-outline"
            label={t('gpx.title')}
            onPress={onImport}
            style={styles.importButton}
          />
        )
      }
    >
      <QueueGate>
        <TripSectionList
          trips={trips}
          renderTrip={(trip) => (
            <TripCard trip={trip} onPress={() => navigation.navigate('Trip', { tripId: trip.id })}>
              <RoleTag role={trip.role} />
              <SyncBadge trip={trip} isPressable={false} />
            </TripCard>
          )}
          refreshing={refreshAction.isPending}
          onRefresh={refreshAction.runAction}
          bottomPadding={hasTrips ? FLOATING_BUTTON_CLEARANCE : 0}
          ListHeaderComponent={
            <View style={styles.notices}>
              {isOffline && <OfflineBanner />}
              <ConflictBanner />
              {InvitationList && <InvitationList />}
            </View>
          }
          ListEmptyComponent={
            isLoading ? (
              <Skeleton thumbnailSize={THUMBNAIL_SIZE} />
            ) : (
              <EmptyTripList
                message={t('tripList.emptyMessage')}
                onCreate={onCreate}
                onImport={onImport}
              />
            )
          }
        />
      </QueueGate>
      {hasTrips && <FloatingAddButton label={t('tripList.newTrip')} onPress={onCreate} />}
    </Screen>
  );
}

/** The Trips tab. The navigator passes `InvitationList`, which belongs to a later feature. */
export default function ItineraryListScreen({ navigation, InvitationList }) {
  const { t } = useTranslation();
  const { status } = useSession();
  const requireAccount = useRequireAccount();
  const actions = {
    onCreate: () => requireAccount(() => navigation.navigate('EditTrip', {})),
    onImport: () => requireAccount(() => navigation.navigate('ImportGpx', {})),
  };

  if (status !== 'guest')
    return <AccountTripList navigation={navigation} InvitationList={InvitationList} {...actions} />;
  return (
    <Screen isTab title={t('tabs.Trips')}>
      <EmptyTripList message={t('tripList.guestMessage')} {...actions}>
        <Button
          variant="text"
          label={t('tripList.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </EmptyTripList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  importButton: { maxWidth: '60%', paddingHorizontal: SPACING.md },
  notices: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
