import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../core/errors.js';
import Banner from '../../../ui/Banner.js';
import EmptyState from '../../../ui/EmptyState.js';
import ErrorState from '../../../ui/ErrorState.js';
import Skeleton from '../../../ui/Skeleton.js';
import RecentSearches from './RecentSearches.js';
import SearchResultList from './SearchResultList.js';

/**
 * What a query found. `search` is the state of createSearchStore. `recentMatches` stand in for its
 * results while there are none. `hasCategoryMatch` means that the query already has an answer.
 */
export default function SearchOutcome({ search, recentMatches, hasCategoryMatch, onSelect }) {
  const { t } = useTranslation();
  const { status, error, retrySearch } = search;
  const results = search.results.length > 0 ? search.results : recentMatches;
  const isAnswered = results.length > 0 || hasCategoryMatch;

  if (isAnswered) {
    return (
      <>
        {error && (
          <Banner
            message={getErrorMessage(t, error)}
            actionLabel={t('common.retry')}
            onAction={retrySearch}
          />
        )}
        <SearchResultList results={results} onSelect={onSelect} />
      </>
    );
  }
  if (status === 'loading') return <Skeleton rowCount={4} />;
  if (status === 'failed') return <ErrorState error={error} onRetry={retrySearch} />;
  // Without a connection nothing was searched, so "No matches" would be wrong.
  if (status === 'idle') return <RecentSearches onSelect={onSelect} />;
  return (
    <EmptyState icon="search" title={t('search.noMatches')} message={t('search.noMatchesHint')} />
  );
}
