import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../core/errors.js';
import Banner from './Banner.js';

/** Shows why an action failed. Renders nothing without an `error`. */
export default function ErrorBanner({ error, style }) {
  const { t } = useTranslation();
  return error ? <Banner tone="danger" message={getErrorMessage(t, error)} style={style} /> : null;
}
