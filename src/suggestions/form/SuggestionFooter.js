import { useTranslation } from 'react-i18next';
import { MAX_PENDING_COUNT } from '../../../functions/domain/suggestion.js';
import SessionFooter from '../../account/components/SessionFooter.js';
import { useIsConnected } from '../../core/useIsConnected.js';
import Banner from '../../ui/Banner.js';
import Button from '../../ui/Button.js';
import ErrorBanner from '../../ui/ErrorBanner.js';

/** Inputs may be scrolled out of view, so the error is rendered next to the button. */
function SubmitNotice({ fieldErrors, error }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const formError = fieldErrors.changes ?? fieldErrors.point;

  if (Object.keys(fieldErrors).length > 0) {
    return (
      <Banner
        tone="danger"
        message={t(formError?.message ?? 'suggestions.validation.checkFields')}
      />
    );
  }
  if (error?.details?.reason === 'suggestion-limit-reached') {
    return (
      <Banner
        title={t('suggestions.form.limitTitle')}
        message={t('suggestions.form.limitMessage', { maxCount: MAX_PENDING_COUNT })}
      />
    );
  }
  if (!isConnected) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('common.needsConnection')}
        message={t('suggestions.form.offline')}
      />
    );
  }
  return <ErrorBanner error={error} />;
}

export default function SuggestionFooter({ fieldErrors, error, isPending, onSubmit }) {
  const { t } = useTranslation();
  return (
    <SessionFooter>
      <SubmitNotice fieldErrors={fieldErrors} error={error} />
      <Button label={t('suggestions.form.submit')} isLoading={isPending} onPress={onSubmit} />
    </SessionFooter>
  );
}
