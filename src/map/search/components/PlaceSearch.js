import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CATEGORIES } from '../../../../functions/domain/categories.js';
import { isSearchableQuery, MAX_QUERY_LENGTH } from '../../../../functions/domain/searchText.js';
import { useServices } from '../../../core/ServicesContext.js';
import { useIsConnected } from '../../../core/useIsConnected.js';
import { useTextContext } from '../../../places/hooks/useTextContext.js';
import { useDevicePosition } from '../../../places/position/useDevicePosition.js';
import Banner from '../../../ui/Banner.js';
import Row from '../../../ui/Row.js';
import Text from '../../../ui/Text.js';
import { SPACING } from '../../../ui/theme/tokens.js';
import { useGeocoderSearch } from '../hooks/useGeocoderSearch.js';
import { createCategoryMatcher } from '../matchCategories.js';
import { createCoordinatesResult, describeResult, filterResults } from '../searchResults.js';
import CategoryShortcuts from './CategoryShortcuts.js';
import RecentSearches from './RecentSearches.js';
import SearchInput from './SearchInput.js';
import SearchOutcome from './SearchOutcome.js';
import SearchResultList from './SearchResultList.js';

const POPULAR_CATEGORIES = CATEGORIES.slice(0, 8);

/** Returns 'coordinates', 'text', 'tooLong', or 'empty' when there is too little to search for. */
function classifyQuery(query) {
  if (createCoordinatesResult(query)) return 'coordinates';
  if (query.length > MAX_QUERY_LENGTH) return 'tooLong';
  return isSearchableQuery(query) ? 'text' : 'empty';
}

/**
 * A search field above its scrolling results, which fills its parent.
 *
 * @param {function} props.onSelect Receives the chosen result (see searchResults.js) with its
 *   `title`.
 * @param {function} [props.onSelectCategory] When given, categories are offered too.
 * @param {{lat: number, lon: number}} [props.near] Ranks results; the default is the device's
 *   position.
 * @param {ReactNode} [props.leading] Shown before the field.
 */
export default function PlaceSearch({ onSelect, onSelectCategory, near, leading }) {
  const context = useTextContext();
  const { t } = context;
  const { position } = useDevicePosition();
  const isConnected = useIsConnected();
  const { entries, addEntries } = useStore(useServices().searchHistoryStore);
  const matchCategories = useMemo(() => createCategoryMatcher(t), [t]);
  const [text, setText] = useState('');
  const query = text.trim();
  const queryKind = classifyQuery(query);
  const search = useGeocoderSearch(
    queryKind === 'text' && isConnected ? query : null,
    near ?? position,
  );

  function selectResult(result) {
    addEntries([result]);
    onSelect({ ...result, title: describeResult(result, context).title });
  }

  function renderContent() {
    if (queryKind === 'coordinates') {
      return (
        <SearchResultList results={[createCoordinatesResult(query)]} onSelect={selectResult} />
      );
    }
    if (queryKind === 'tooLong') return <Banner message={t('search.tooLong')} />;
    if (queryKind === 'empty') {
      return (
        <>
          <RecentSearches onSelect={selectResult} />
          {onSelectCategory && (
            <CategoryShortcuts categories={POPULAR_CATEGORIES} onSelect={onSelectCategory} />
          )}
          <Text variant="secondary" color="textMuted">
            {t('search.hint')}
          </Text>
        </>
      );
    }
    const categories = onSelectCategory ? matchCategories(query) : [];
    return (
      <>
        <CategoryShortcuts categories={categories} onSelect={onSelectCategory} />
        <SearchOutcome
          search={search}
          recentMatches={filterResults(entries, query, context)}
          hasCategoryMatch={categories.length > 0}
          onSelect={selectResult}
        />
      </>
    );
  }

  return (
    <View style={styles.fill}>
      <Row gap={SPACING.xs} style={[styles.header, leading && styles.headerWithLeading]}>
        {leading}
        <SearchInput value={text} isLoading={search.status === 'loading'} onChangeText={setText} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {!isConnected && (
          <Banner
            icon="cloud-offline-outline"
            title={t('common.offline')}
            message={t('search.offline')}
          />
        )}
        {renderContent()}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingStart: SPACING.lg, paddingEnd: SPACING.lg, paddingVertical: SPACING.sm },
  headerWithLeading: { paddingStart: SPACING.xs },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
