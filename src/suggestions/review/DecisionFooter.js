import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import { useAsyncAction } from '../../core/useAsyncAction.js';
import ButtonRow from '../../sharing/components/ButtonRow.js';
import Button from '../../ui/Button.js';
import { useSnackbar } from '../../ui/useSnackbar.js';
import DecisionSheet from './DecisionSheet.js';

export default function DecisionFooter({ suggestion, canApprove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { adapters, suggestionService } = useServices();
  const showSnackbar = useSnackbar();
  // The decision names the revision that was on screen when its sheet opened.
  const [draft, setDraft] = useState(null);
  const [submittedDraft, setSubmittedDraft] = useState(null);

  const { runAction, isPending, error } = useAsyncAction(async (decision) => {
    setSubmittedDraft(draft);
    await suggestionService.reviewSuggestion(draft.suggestion, decision);
    setDraft(null);
    adapters.haptics.playSuccess();
    showSnackbar({ message: t(`suggestions.status.${decision.status}`) });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <ButtonRow>
        <Button
          variant="danger"
          icon="close"
          label={t('suggestions.review.reject')}
          onPress={() => setDraft({ suggestion, status: 'rejected' })}
        />
        {canApprove && (
          <Button
            icon="checkmark"
            label={t('suggestions.review.approve')}
            onPress={() => setDraft({ suggestion, status: 'approved' })}
          />
        )}
      </ButtonRow>
      {['approved', 'rejected'].map((status) => (
        <DecisionSheet
          key={status}
          {...{ status, isPending }}
          error={draft === submittedDraft ? error : null}
          isVisible={draft?.status === status}
          onConfirm={runAction}
          onClose={() => setDraft(null)}
        />
      ))}
    </>
  );
}
