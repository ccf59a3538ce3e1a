import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import ActionMenu from '../../ui/ActionMenu.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import Tag from '../../ui/Tag.js';
import { useRoleMenuItems } from '../hooks/useRoleMenuItems.js';
import { useSharingAction } from '../hooks/useSharingAction.js';
import ActionButton from './ActionButton.js';
import ButtonRow from './ButtonRow.js';
import Summary from './Summary.js';

export default function JoinRequestCard({ tripId, member }) {
  const { t } = useTranslation();
  const { sharingService } = useServices();
  const { isPending, runAction } = useSharingAction();
  const roleMenuItems = useRoleMenuItems(tripId, member);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <Card>
      <Summary title={member.displayName} subtitle={member.inviteEmail}>
        {!member.isEmailVerified && <Tag tone="warning" label={t('sharing.requests.unverified')} />}
      </Summary>
      <ButtonRow>
        <Button
          label={t('sharing.requests.approve')}
          isLoading={isPending}
          onPress={() => setIsMenuVisible(true)}
        />
        <ActionButton
          variant="neutral"
          label={t('sharing.decline')}
          action={() => sharingService.removeMember(tripId, member.id)}
        />
      </ButtonRow>
      <ActionMenu
        title={member.displayName}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={roleMenuItems.map(({ action, ...item }) => ({
          ...item,
          onPress: () => runAction(action),
        }))}
      />
    </Card>
  );
}
