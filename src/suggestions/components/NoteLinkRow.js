import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import Icon from '../../ui/Icon.js';
import ListRow from '../../ui/ListRow.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/** Opens the OpenStreetMap note at `url`. */
export default function NoteLinkRow({ url }) {
  const { t } = useTranslation();
  const { linking } = useServices().adapters;
  const showSnackbar = useSnackbar();
  const openNote = () =>
    linking.openUrl(url).catch(() => showSnackbar({ message: t('errors.unexpected') }));
  return (
    <ListRow
      role="link"
      icon="earth"
      title={t('suggestions.export.openNote')}
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={openNote}
    />
  );
}
