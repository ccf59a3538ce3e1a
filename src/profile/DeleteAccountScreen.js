import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { currentPasswordSchema } from '../../functions/domain/account.js';
import PasswordField from '../account/components/PasswordField.js';
import SubmitFooter from '../account/components/SubmitFooter.js';
import { useSession } from '../account/hooks/useSession.js';
import { getRefusalReason } from '../account/services/accountErrors.js';
import { useServices } from '../core/ServicesContext.js';
import { useAsyncAction } from '../core/useAsyncAction.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import Screen from '../ui/Screen.js';
import { useSnackbar } from '../ui/useSnackbar.js';

const resolver = zodResolver(z.object({ password: currentPasswordSchema }));
const ICONS_BY_CONSEQUENCE = {
  profile: 'heart-dislike-outline',
  trips: 'calendar-outline',
  memberships: 'people-outline',
  suggestions: 'chatbox-ellipses-outline',
};

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { accountService } = useServices();
  const { user } = useSession();
  const [email] = useState(user?.email);
  const showSnackbar = useSnackbar();
  const { control, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { password: '' },
  });
  const { error, isPending, runAction } = useAsyncAction(async ({ password }) => {
    try {
      await accountService.deleteAccount(password);
    } catch (deletionError) {
      if (getRefusalReason(deletionError) !== 'wrong-password') throw deletionError;
      setError(
        'password',
        { type: 'server', message: t('errors.wrong-password') },
        { shouldFocus: true },
      );
      return;
    }
    showSnackbar({ message: t('errors.account-deleted') });
  });

  // The session also ends when a deletion that timed out here completes in the background.
  useEffect(() => {
    if (!user) navigation.goBack();
  }, [user, navigation]);

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <SubmitFooter
          variant="danger"
          label={t('account.deletion.submit')}
          error={error}
          isLoading={isPending}
          onPress={handleSubmit(runAction)}
        />
      }
    >
      <Banner tone="danger" icon="warning-outline" title={t('account.deletion.warning')} />
      <Card isList>
        {Object.entries(ICONS_BY_CONSEQUENCE).map(([consequence, icon]) => (
          <ListRow
            key={consequence}
            icon={icon}
            title={t(`account.deletion.consequences.${consequence}`)}
          />
        ))}
      </Card>
      <PasswordField
        control={control}
        hint={t('account.deletion.passwordHint', { email })}
        enterKeyHint="done"
      />
    </Screen>
  );
}
