import { useTranslation } from 'react-i18next';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import { useOpenUrl } from '../useOpenUrl.js';

export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const HIT_SLOP = { top: 14, bottom: 14 };

/** The credit that the ODbL requires wherever the catalogue is shown. */
export default function OsmAttribution({ style }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      hitSlop={HIT_SLOP}
      onPress={() => openUrl(OSM_COPYRIGHT_URL)}
      style={style}
    >
      <Text variant="tag" color="textMuted" maxFontSizeMultiplier={1.2}>
        {t('common.osmAttribution')}
      </Text>
    </Touchable>
  );
}
