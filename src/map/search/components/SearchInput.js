import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import Icon from '../../../ui/Icon.js';
import IconButton from '../../../ui/IconButton.js';
import { createStyles, useTheme } from '../../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../../ui/theme/tokens.js';
import { useFieldStyles } from '../../../ui/useFieldStyles.js';

// Longer than any query, because a pasted map link can be.
const MAX_INPUT_LENGTH = 2000;

export default function SearchInput({ value, isLoading, onChangeText }) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.frame}>
      <View style={styles.glyph}>
        {isLoading ? (
          <ActivityIndicator size="small" color={colors.link} />
        ) : (
          <Icon name="search" color="textMuted" />
        )}
      </View>
      <TextInput
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={MAX_INPUT_LENGTH}
        maxFontSizeMultiplier={1.4}
        style={[fieldStyles.input, value === '' && styles.emptyInput]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('search.clearQuery')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  emptyInput: { marginEnd: SPACING.md },
  glyph: { width: 42, alignItems: 'center' },
}));
