import { View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { CATEGORY_STYLES } from './theme/categoryStyles.js';
import { createStyles, useTheme } from './theme/theme.js';
import { FLOATING_SHADOW, RADIUS, SPACING } from './theme/tokens.js';

const HIT_SLOP = { top: 3, bottom: 3 };

function getGlyph({ icon, category, isDark }) {
  if (!category) return { name: icon, color: 'text' };
  const categoryStyle = CATEGORY_STYLES[category];
  return { name: categoryStyle.icon, color: isDark ? categoryStyle.darkTint : categoryStyle.color };
}

/** A toggle with the glyph of `category`, or `icon`, and an optional `count`. */
export default function Chip({
  label,
  icon,
  category,
  count,
  isSelected,
  isFloating,
  ...touchableProps
}) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const glyph = getGlyph({ icon, category, isDark: useTheme().isDark });
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}
      {...touchableProps}
    >
      {glyph.name && (
        <Icon name={glyph.name} size={18} color={isSelected ? 'onPrimary' : glyph.color} />
      )}
      <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tag" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {formatNumber(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: 38,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  floating: {
    backgroundColor: colors.mapControl,
    borderColor: colors.mapControlBorder,
    boxShadow: FLOATING_SHADOW,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
