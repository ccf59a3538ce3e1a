import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '../../functions/domain/account.js';
import { useServices } from '../core/ServicesContext.js';
import { useAsyncAction } from '../core/useAsyncAction.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import EmailField from './components/EmailField.js';
import SubmitFooter from './components/SubmitFooter.js';

const resolver = zodResolver(z.object({ email: emailSchema }));

/** The route parameter `email` prefills the form. */
export default function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { accountService } = useServices();
  const [recipient, setRecipient] = useState(null);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { email: route.params.email },
  });
  const { error, isPending, runAction } = useAsyncAction(async ({ email }) => {
    await accountService.sendPasswordReset(email);
    setRecipient(email);
  });
  const submitForm = handleSubmit((values) => isPending || runAction(values));

  if (recipient) {
    return (
      <Screen title={t('account.reset.title')}>
        <EmptyState
          icon="mail"
          title={t('account.reset.sentTitle')}
          message={t('account.reset.sentMessage', { email: recipient })}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          <Button
            variant="text"
            label={t('account.sendAgain')}
            onPress={() => setRecipient(null)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('account.reset.title')}
      footer={
        <SubmitFooter
          label={t('account.reset.submit')}
          error={error}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{t('account.reset.message')}</Text>
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
    </Screen>
  );
}
