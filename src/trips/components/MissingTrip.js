import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import SignedOutState from '../../account/components/SignedOutState.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import Screen from '../../ui/Screen.js';
import ConflictBanner from '../sync/ConflictBanner.js';
import ItinerarySkeleton from './ItinerarySkeleton.js';

const ICONS = { gone: 'trail-sign', unavailable: 'cloud-offline' };

/** The screen for a `status` of `useTrip` that comes without a trip. */
export default function MissingTrip({ tripId, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status === 'loading') return <ItinerarySkeleton />;
  if (status === 'signedOut') {
    return (
      <Screen>
        <SignedOutState />
      </Screen>
    );
  }
  return (
    <Screen>
      <ConflictBanner tripId={tripId} />
      <EmptyState
        icon={ICONS[status]}
        tone="warning"
        title={t(`trip.${status}.title`)}
        message={t(`trip.${status}.message`)}
      >
        <Button
          label={t('trip.showAllTrips')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Trips' })}
        />
      </EmptyState>
    </Screen>
  );
}
