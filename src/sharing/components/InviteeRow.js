import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import Tag from '../../ui/Tag.js';
import { useRoleMenuItems } from '../hooks/useRoleMenuItems.js';
import { useSendInvitation } from '../hooks/useSendInvitation.js';
import PersonRow from './PersonRow.js';

/** An unanswered invitation, as the owner sees it. */
export default function InviteeRow({ tripId, member }) {
  const { t } = useTranslation();
  const { sharingService } = useServices();
  const sendInvitation = useSendInvitation(tripId);
  const roleMenuItems = useRoleMenuItems(tripId, member);

  return (
    <PersonRow
      icon="mail-outline"
      title={member.inviteEmail}
      role={member.role}
      statusTag={
        member.mailStatus === 'failed' ? (
          <Tag tone="danger" icon="alert-circle-outline" label={t('sharing.people.mailFailed')} />
        ) : (
          <Tag tone="warning" icon="time-outline" label={t('sharing.people.invited')} />
        )
      }
      menuItems={[
        {
          label: t('sharing.people.resend'),
          icon: 'paper-plane-outline',
          action: () => sendInvitation({ email: member.inviteEmail, role: member.role }),
        },
        ...roleMenuItems,
        {
          label: t('sharing.people.cancelInvitation'),
          icon: 'close-circle-outline',
          isDanger: true,
          action: () => sharingService.removeMember(tripId, member.id),
        },
      ]}
    />
  );
}
