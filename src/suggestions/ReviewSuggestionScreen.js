import { doc } from 'firebase/firestore';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listCategories } from '../../functions/domain/listCategories.js';
import { useSession } from '../account/hooks/useSession.js';
import { useServices } from '../core/ServicesContext.js';
import Banner from '../ui/Banner.js';
import ErrorState from '../ui/ErrorState.js';
import Screen from '../ui/Screen.js';
import Skeleton from '../ui/Skeleton.js';
import ModeratorGate from './components/ModeratorGate.js';
import { useCurrentPlace } from './hooks/useCurrentPlace.js';
import { useSnapshot } from './hooks/useSnapshot.js';
import DecisionFooter from './review/DecisionFooter.js';
import ExportFooter from './review/ExportFooter.js';
import SuggestionDetails from './review/SuggestionDetails.js';
import { parseSuggestionSnapshot } from './services/suggestionQueries.js';

function PlaceholderScreen({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('suggestions.review.detailTitle')}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton rowCount={4} />}
    </Screen>
  );
}

function isPlaceRemoved(place, { isRemoval, payload }) {
  return isRemoval || listCategories(place, payload).length === 0;
}

function PendingScreen({ suggestion }) {
  const { t } = useTranslation();
  const { isLoading, place, error, retryLoad } = useCurrentPlace(suggestion.placeId);
  if (isLoading || error) return <PlaceholderScreen error={error} onRetry={retryLoad} />;

  const isPlaceMissing = suggestion.kind === 'correction' && !place;
  return (
    <Screen
      title={t('suggestions.review.detailTitle')}
      footer={<DecisionFooter suggestion={suggestion} canApprove={!isPlaceMissing} />}
    >
      {isPlaceMissing && <Banner message={t('errors.suggestion-place-missing')} />}
      {place && isPlaceRemoved(place, suggestion) && (
        <Banner
          icon="material:map-marker-off-outline"
          message={t('suggestions.review.removalWarning')}
        />
      )}
      <SuggestionDetails suggestion={suggestion} currentPlace={place} />
    </Screen>
  );
}

function ReviewedScreen({ suggestion }) {
  const { t } = useTranslation();
  const { uid } = useSession().user;
  return (
    <Screen
      title={t('suggestions.review.detailTitle')}
      footer={suggestion.status === 'approved' && <ExportFooter suggestion={suggestion} />}
    >
      {suggestion.reviewerId !== uid && (
        <Banner
          tone="primary"
          icon="people-outline"
          message={t('suggestions.review.reviewedByOther')}
        />
      )}
      <SuggestionDetails suggestion={suggestion} currentPlace={null} />
    </Screen>
  );
}

/** The suggestion is live, so another moderator's decision replaces the buttons at once. */
function LiveSuggestion({ suggestionId }) {
  const { firestore } = useServices().adapters.backend;
  const reference = useMemo(
    () => doc(firestore, 'suggestions', suggestionId),
    [firestore, suggestionId],
  );
  const { snapshot, error, retryLoad } = useSnapshot(reference);
  if (!snapshot?.exists()) return <PlaceholderScreen error={error} onRetry={retryLoad} />;

  const suggestion = parseSuggestionSnapshot(snapshot);
  return suggestion.status === 'pending' ? (
    <PendingScreen suggestion={suggestion} />
  ) : (
    <ReviewedScreen suggestion={suggestion} />
  );
}

export default function ReviewSuggestionScreen({ route }) {
  return (
    <ModeratorGate>
      <LiveSuggestion suggestionId={route.params.suggestionId} />
    </ModeratorGate>
  );
}
