import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../core/errors.js';
import Banner from './Banner.js';
import { useIosAnnouncement } from './useIosAnnouncement.js';

/** Shows why an action failed. Renders nothing without an `error`. */
export default function ErrorBanner({ error, style }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(t, error) : null;
  useIosAnnouncement(message);
  return message && <Banner tone="danger" message={message} style={style} />;
}
