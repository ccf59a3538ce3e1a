import { useTranslation } from 'react-i18next';
import Tag from '../../ui/Tag.js';

export default function RoleTag({ role }) {
  const { t } = useTranslation();
  return <Tag label={t(`tripRoles.${role}`)} tone={role === 'owner' ? 'primary' : 'neutral'} />;
}
