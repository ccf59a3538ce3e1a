import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  MAX_COMMENT_LENGTH,
  commentSchema,
  rejectionNoteSchema,
} from '../../../functions/domain/suggestion.js';
import SubmitFooter from '../../account/components/SubmitFooter.js';
import Card from '../../ui/Card.js';
import FormTextField from '../../ui/FormTextField.js';
import ModalSheet from '../../ui/ModalSheet.js';
import SwitchRow from '../../ui/SwitchRow.js';

const RESOLVERS = {
  approved: zodResolver(z.object({ reviewerNote: commentSchema, shouldExport: z.boolean() })),
  rejected: zodResolver(z.object({ reviewerNote: rejectionNoteSchema })),
};

/** Confirms the decision `status`, which is final. It keeps its input while it is hidden. */
export default function DecisionSheet({ status, isVisible, isPending, error, onConfirm, onClose }) {
  const { t } = useTranslation();
  const isApproval = status === 'approved';
  const { control, handleSubmit } = useForm({
    defaultValues: { reviewerNote: '', shouldExport: false },
    resolver: RESOLVERS[status],
  });
  const { field: shouldExport } = useController({ control, name: 'shouldExport' });
  const label = t(`suggestions.review.confirm.${status}`);

  return (
    <ModalSheet
      isVisible={isVisible}
      title={label}
      onClose={onClose}
      footer={
        <SubmitFooter
          error={error}
          variant={isApproval ? 'primary' : 'danger'}
          label={label}
          isLoading={isPending}
          onPress={handleSubmit((values) => onConfirm({ status, ...values }))}
        />
      }
    >
      <FormTextField
        control={control}
        name="reviewerNote"
        label={t('suggestions.review.note')}
        isOptional={isApproval}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        getErrorText={({ message }) => t(message)}
      />
      {isApproval && (
        <Card isList>
          <SwitchRow
            title={t('suggestions.export.action')}
            subtitle={t('suggestions.export.hint')}
            isOn={shouldExport.value}
            onChange={shouldExport.onChange}
          />
        </Card>
      )}
    </ModalSheet>
  );
}
