import { useTranslation } from 'react-i18next';
import { MEMBER_ROLES } from '../../../functions/domain/sharing.js';
import { useServices } from '../../core/ServicesContext.js';
import { ROLE_ICONS } from '../roleIcons.js';

/** Returns a `{ label, icon, action }` for each role that `member` does not have. */
export function useRoleMenuItems(tripId, member) {
  const { t } = useTranslation();
  const { sharingService } = useServices();
  return MEMBER_ROLES.filter((role) => role !== member.role).map((role) => ({
    label: t(`sharing.people.setRole.${role}`),
    icon: ROLE_ICONS[role],
    action: () => sharingService.setRole(tripId, member.id, role),
  }));
}
