import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { invitationSchema, MEMBER_ROLES } from '../../functions/domain/sharing.js';
import EmailField from '../account/components/EmailField.js';
import SessionFooter from '../account/components/SessionFooter.js';
import { getErrorMessage } from '../core/errors.js';
import { useIsConnected } from '../core/useIsConnected.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import RadioRow from '../ui/RadioRow.js';
import Screen from '../ui/Screen.js';
import Section from '../ui/Section.js';
import { useUnsavedInputGuard } from '../ui/useUnsavedInputGuard.js';
import NeedsConnectionBanner from './components/NeedsConnectionBanner.js';
import { useSendInvitation } from './hooks/useSendInvitation.js';
import { ROLE_ICONS } from './roleIcons.js';

export default function InviteMemberScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const sendInvitation = useSendInvitation(route.params.tripId);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'viewer' },
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const allowLeaving = useUnsavedInputGuard(Boolean(formState.dirtyFields.email));

  const submitInvitation = handleSubmit(async (invitation) => {
    try {
      await sendInvitation(invitation);
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setError('email', { type: 'server', message: getErrorMessage(t, error) });
    }
  });
  const canSubmit = isConnected && !formState.isSubmitting;

  return (
    <Screen
      title={t('sharing.invite.title')}
      footer={
        <SessionFooter>
          <Button
            label={t('sharing.invite.send')}
            isDisabled={!isConnected}
            isLoading={formState.isSubmitting}
            onPress={submitInvitation}
          />
        </SessionFooter>
      }
    >
      <NeedsConnectionBanner />
      <EmailField
        control={control}
        hint={t('sharing.invite.hint')}
        getErrorText={({ type, message }) =>
          type === 'server' ? message : t('account.validation.emailInvalid')
        }
        textContentType="emailAddress"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={canSubmit ? submitInvitation : undefined}
      />
      <Section title={t('sharing.invite.role')}>
        <Card isList role="radiogroup" aria-label={t('sharing.invite.role')}>
          {MEMBER_ROLES.map((role) => (
            <RadioRow
              key={role}
              icon={ROLE_ICONS[role]}
              title={t(`tripRoles.${role}`)}
              subtitle={t(`sharing.invite.roleDescriptions.${role}`)}
              isSelected={role === roleField.value}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
