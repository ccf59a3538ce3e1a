import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '../../../functions/domain/account.js';
import EmailField from '../../account/components/EmailField.js';
import SubmitFooter from '../../account/components/SubmitFooter.js';
import { useServices } from '../../core/ServicesContext.js';
import { useAsyncAction } from '../../core/useAsyncAction.js';
import ModalSheet from '../../ui/ModalSheet.js';
import Text from '../../ui/Text.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

const resolver = zodResolver(z.object({ email: emailSchema }));

export default function AddModeratorSheet({ onClose }) {
  const { t } = useTranslation();
  const { suggestionService } = useServices();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' }, resolver });
  const { runAction, isPending, error } = useAsyncAction(async ({ email }) => {
    const { displayName } = await suggestionService.grantModerator(email);
    showSnackbar({ message: t('suggestions.moderators.added', { name: displayName }) });
    onClose();
  });
  const submitForm = handleSubmit(runAction);

  return (
    <ModalSheet
      isVisible
      title={t('suggestions.moderators.add')}
      onClose={onClose}
      footer={
        <SubmitFooter
          error={error}
          label={t('common.add')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{t('suggestions.moderators.hint')}</Text>
      <EmailField
        control={control}
        autoComplete="off"
        textContentType="none"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </ModalSheet>
  );
}
