import { useTranslation } from 'react-i18next';
import { EMPTY_FILTERS } from '../../../functions/domain/filters.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Skeleton from '../../ui/Skeleton.js';
import { useFilters } from '../hooks/useFilters.js';
import { countFilters } from '../services/filterChoices.js';
import ListMessage from './ListMessage.js';

/** Says why the nearest list has no rows. */
export default function NearestEmptyState({ nearest, load, onSuggest }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [filters, setFilters] = useFilters();
  const isLoading = load.status === 'loading' || nearest.searchStatus === 'loading';
  const isSearchCutShort = nearest.searchStatus === 'failed';
  const distance = formatDistance(nearest.radiusMeters);

  if (isLoading) return <Skeleton />;
  if (nearest.radiusMeters === 0 && load.status === 'failed') {
    return (
      <ListMessage
        icon="alert-circle"
        title={t('errorState.title')}
        message={t('errors.unexpected')}
        actionLabel={t('common.retry')}
        onAction={load.retry}
      />
    );
  }
  if (nearest.radiusMeters === 0) {
    return (
      <ListMessage
        icon="cloud-offline"
        title={t('nearest.offline.title')}
        message={t('nearest.offline.message')}
      />
    );
  }
  if (countFilters(filters) > 0) {
    const message = isSearchCutShort
      ? t('nearest.cannotSearchFarther')
      : t('nearest.noMatch.message');
    return (
      <ListMessage
        icon="options"
        title={t('nearest.noMatch.title', { distance })}
        message={message}
        actionLabel={t('nearest.noMatch.action')}
        onAction={() => setFilters(EMPTY_FILTERS)}
      />
    );
  }
  return (
    <ListMessage
      icon="map"
      title={t('nearest.unmapped.title', { distance })}
      message={t('nearest.unmapped.message')}
      actionLabel={t('nearest.unmapped.action')}
      onAction={onSuggest}
    />
  );
}
