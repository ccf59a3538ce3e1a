import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../core/useIsConnected.js';
import Banner from '../../ui/Banner.js';
import Button from '../../ui/Button.js';
import ErrorBanner from '../../ui/ErrorBanner.js';

/** The button of a form that needs the server, below the reason why it failed or cannot work. */
export default function SubmitFooter({ error, ...buttonProps }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  return (
    <>
      {!isConnected && !error && (
        <Banner icon="cloud-offline-outline" title={t('common.needsConnection')} />
      )}
      <ErrorBanner error={error} />
      <Button {...buttonProps} />
    </>
  );
}
