import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/** Returns `sendInvitation({ email, role })`, which says in a snackbar whether the mail left. */
export function useSendInvitation(tripId) {
  const { t } = useTranslation();
  const { sharingService } = useServices();
  const { languageTag } = useFormatters();
  const showSnackbar = useSnackbar();

  return async function sendInvitation({ email, role }) {
    const { mailStatus } = await sharingService.inviteMember({ tripId, email, role, languageTag });
    const message =
      mailStatus === 'sent' ? t('sharing.invite.sent', { email }) : t('sharing.invite.mailFailed');
    showSnackbar({ message });
  };
}
