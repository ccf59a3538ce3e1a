import Icon from '../../ui/Icon.js';
import ListRow from '../../ui/ListRow.js';
import { useOpenUrl } from '../../ui/useOpenUrl.js';

/** A ListRow that opens `url` in the browser. */
export default function LinkRow({ url, ...rowProps }) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={() => openUrl(url)}
      {...rowProps}
    />
  );
}
