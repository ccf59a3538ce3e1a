import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '../../account/hooks/useRequireAccount.js';
import { useServices } from '../../core/ServicesContext.js';
import { useErrorSnackbar } from '../../trips/hooks/useErrorSnackbar.js';
import Banner from '../../ui/Banner.js';
import Button from '../../ui/Button.js';
import Text from '../../ui/Text.js';
import { useSnackbar } from '../../ui/useSnackbar.js';
import { useSharingAction } from '../hooks/useSharingAction.js';
import ActionButton from './ActionButton.js';
import ButtonRow from './ButtonRow.js';

/** What a link reader can do, by their `memberStatus`. `onChange` reloads the shared trip. */
export default function VisitorActions({ token, sharedTrip, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharingService, tripService } = useServices();
  const requireAccount = useRequireAccount();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const joinAction = useSharingAction();
  const { trip, memberStatus, tripId } = sharedTrip;

  async function openTrip() {
    await tripService.flushTrip(tripId);
    if (navigation.isFocused()) navigation.replace('Trip', { tripId });
  }

  async function acceptInvitation() {
    await sharingService.acceptInvitation(tripId).finally(onChange);
    await openTrip();
  }

  function requestToJoin() {
    return joinAction.runAction(() => sharingService.requestToJoin(token).finally(onChange));
  }

  async function saveCopy() {
    try {
      const copyId = await tripService.createTrip(trip, trip.stops);
      if (navigation.isFocused()) navigation.replace('Trip', { tripId: copyId });
      showSnackbar({ message: t('sharing.visitor.copySaved') });
    } catch (error) {
      showError(error);
    }
  }

  if (memberStatus === 'accepted') {
    return <ActionButton label={t('sharing.visitor.open')} action={openTrip} />;
  }
  return (
    <>
      {memberStatus === 'requested' && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('sharing.visitor.requested')}
        />
      )}
      <ButtonRow>
        {memberStatus === 'invited' && (
          <ActionButton label={t('sharing.visitor.acceptInvitation')} action={acceptInvitation} />
        )}
        {memberStatus === 'none' && (
          <Button
            label={t('sharing.visitor.request')}
            isLoading={joinAction.isPending}
            onPress={() => requireAccount(requestToJoin)}
          />
        )}
        <Button
          variant="tonal"
          label={t('sharing.visitor.saveCopy')}
          onPress={() => requireAccount(saveCopy)}
        />
      </ButtonRow>
      {memberStatus === 'none' && (
        <Text variant="tag" color="textMuted" isCentered>
          {t('sharing.visitor.requestHint')}
        </Text>
      )}
    </>
  );
}
