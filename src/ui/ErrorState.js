import { useTranslation } from 'react-i18next';
import { getErrorMessage, isNetworkError } from '../core/errors.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

/** Replaces content that failed to load with the cause of `error` and Retry. */
export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isNetworkError(error) ? 'cloud-offline' : 'alert-circle'}
      tone="warning"
      title={t('errorState.title')}
      message={getErrorMessage(t, error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
