import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { editableProfileSchema } from '../../functions/domain/account.js';
import DisplayNameField from '../account/components/DisplayNameField.js';
import SessionFooter from '../account/components/SessionFooter.js';
import { useSession } from '../account/hooks/useSession.js';
import { useServices } from '../core/ServicesContext.js';
import { useAsyncAction } from '../core/useAsyncAction.js';
import Button from '../ui/Button.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import Screen from '../ui/Screen.js';
import { useUnsavedInputGuard } from '../ui/useUnsavedInputGuard.js';

const resolver = zodResolver(editableProfileSchema.pick({ displayName: true }));

export default function EditNameScreen({ navigation }) {
  const { t } = useTranslation();
  const { updateSettings } = useServices();
  const { user } = useSession();
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { displayName: user?.displayName },
  });
  const allowLeaving = useUnsavedInputGuard(formState.isDirty);
  const { error, isPending, runAction } = useAsyncAction(async (changes) => {
    if (formState.isDirty) await updateSettings(changes);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });
  const submitForm = handleSubmit(runAction);

  return (
    <Screen
      title={t('profile.editName')}
      footer={
        <SessionFooter>
          <Button label={t('common.save')} isLoading={isPending} onPress={submitForm} />
        </SessionFooter>
      }
    >
      <ErrorBanner error={error} />
      <DisplayNameField
        control={control}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={user ? submitForm : undefined}
      />
    </Screen>
  );
}
