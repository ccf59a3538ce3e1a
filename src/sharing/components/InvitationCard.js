import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import Card from '../../ui/Card.js';
import { useSnackbar } from '../../ui/useSnackbar.js';
import ActionButton from './ActionButton.js';
import ButtonRow from './ButtonRow.js';
import Summary from './Summary.js';

/** An invitation to the user. `onAnswer` reloads the list, also after a refusal. */
export default function InvitationCard({ invitation, onAnswer }) {
  const { t } = useTranslation();
  const { sharingService } = useServices();
  const showSnackbar = useSnackbar();
  const { tripId, title, inviterName, role } = invitation;

  async function acceptInvitation() {
    await sharingService.acceptInvitation(tripId).finally(onAnswer);
    showSnackbar({ message: t('sharing.invitations.accepted', { title }) });
  }

  return (
    <Card>
      <Summary
        icon="mail-unread-outline"
        title={title}
        subtitle={t(`sharing.invitations.summary.${role}`, { name: inviterName })}
      />
      <ButtonRow>
        <ActionButton label={t('sharing.accept')} action={acceptInvitation} />
        <ActionButton
          variant="neutral"
          label={t('sharing.decline')}
          action={() => sharingService.declineInvitation(tripId).finally(onAnswer)}
        />
      </ButtonRow>
    </Card>
  );
}
