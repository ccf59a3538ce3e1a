import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../core/ServicesContext.js';
import Row from '../../../ui/Row.js';
import Text from '../../../ui/Text.js';
import Touchable from '../../../ui/Touchable.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens.js';
import { useSnackbar } from '../../../ui/useSnackbar.js';
import SearchResultList from './SearchResultList.js';

export default function RecentSearches({ onSelect }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { entries, addEntries, clearEntries } = useStore(useServices().searchHistoryStore);

  function clearHistory() {
    // The keyboard would cover the snackbar and its Undo.
    Keyboard.dismiss();
    clearEntries();
    showSnackbar({ message: t('search.historyCleared'), onUndo: () => addEntries(entries) });
  }

  if (entries.length === 0) return null;
  return (
    <View style={styles.section}>
      <Row>
        <Text role="heading" variant="secondaryStrong" color="textMuted" style={styles.title}>
          {t('search.recent')}
        </Text>
        <Touchable onPress={clearHistory} style={styles.clear}>
          <Text variant="secondaryStrong" color="link">
            {t('search.clearHistory')}
          </Text>
        </Touchable>
      </Row>
      <SearchResultList results={entries} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The heading is as tall as its button's touch target, and gives that space back.
  section: { marginTop: -SPACING.sm },
  title: { flex: 1 },
  clear: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
