import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import Icon from '../../ui/Icon.js';
import ListRow from '../../ui/ListRow.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/** A ListRow that opens `url` in the browser. */
export default function LinkRow({ url, ...rowProps }) {
  const { t } = useTranslation();
  const { linking } = useServices().adapters;
  const showSnackbar = useSnackbar();

  function openUrl() {
    linking.openUrl(url).catch(() => showSnackbar({ message: t('errors.unexpected') }));
  }

  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={openUrl}
      {...rowProps}
    />
  );
}
