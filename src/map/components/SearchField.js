import { useTranslation } from 'react-i18next';
import Icon from '../../ui/Icon.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { createStyles } from '../../ui/theme/theme.js';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../ui/theme/tokens.js';

/** A button that looks like the search screen's field. */
export default function SearchField({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('search.placeholder')} onPress={onPress} style={styles.field}>
      <Icon name="search" color="textMuted" />
      <Text color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.text}>
        {t('search.placeholder')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    backgroundColor: colors.mapControl,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, fontSize: 16 },
}));
