import { useTranslation } from 'react-i18next';
import Icon from '../../ui/Icon.js';
import ListRow from '../../ui/ListRow.js';
import { useOpenUrl } from '../../ui/useOpenUrl.js';

/** Opens the OpenStreetMap note at `url`. */
export default function NoteLinkRow({ url }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      role="link"
      icon="earth"
      title={t('suggestions.export.openNote')}
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={() => openUrl(url)}
    />
  );
}
