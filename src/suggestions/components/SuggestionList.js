import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsConnected } from '../../core/useIsConnected.js';
import Banner from '../../ui/Banner.js';
import ErrorBanner from '../../ui/ErrorBanner.js';
import ErrorState from '../../ui/ErrorState.js';
import Skeleton from '../../ui/Skeleton.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useSuggestionPages } from '../hooks/useSuggestionPages.js';

/** The live, paged results of a memoized `query`. Give it a new `key` when the query changes. */
export default function SuggestionList({ query, emptyState, renderSuggestion }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isConnected = useIsConnected();
  const { suggestions, error, retryLoad, loadNextPage } = useSuggestionPages(query);

  function renderPlaceholder() {
    if (suggestions) return emptyState;
    return error ? <ErrorState error={error} onRetry={retryLoad} /> : <Skeleton rowCount={5} />;
  }

  function renderNotice() {
    if (!suggestions) return null;
    if (isConnected) return error && <ErrorBanner error={error} />;
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={t('suggestions.list.offline')}
      />
    );
  }

  return (
    <FlatList
      testID="suggestion-list"
      data={suggestions ?? []}
      renderItem={({ item }) => renderSuggestion(item)}
      onEndReached={loadNextPage}
      ListHeaderComponent={renderNotice()}
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
