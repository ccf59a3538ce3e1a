import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import { useConfirmation } from '../../ui/useConfirmation.js';
import { useRoleMenuItems } from '../hooks/useRoleMenuItems.js';
import PersonRow from './PersonRow.js';

/** An accepted member, as the owner sees them. */
export default function MemberRow({ tripId, member }) {
  const { t } = useTranslation();
  const { sharingService } = useServices();
  const requestConfirmation = useConfirmation();
  const roleMenuItems = useRoleMenuItems(tripId, member);

  async function removeMember() {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.people.removeTitle', { name: member.displayName }),
      message: t('sharing.people.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await sharingService.removeMember(tripId, member.id);
  }

  return (
    <PersonRow
      title={member.displayName}
      subtitle={member.inviteEmail}
      role={member.role}
      menuItems={[
        ...roleMenuItems,
        {
          label: t('common.remove'),
          icon: 'person-remove-outline',
          isDanger: true,
          action: removeMember,
        },
      ]}
    />
  );
}
