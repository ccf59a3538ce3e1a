import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getSuggestedPlace } from '../../functions/domain/suggestion.js';
import { useSession } from '../account/hooks/useSession.js';
import { useServices } from '../core/ServicesContext.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import EmptyState from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import Screen from '../ui/Screen.js';
import AccountGate from './components/AccountGate.js';
import NoteLinkRow from './components/NoteLinkRow.js';
import Quote from './components/Quote.js';
import SuggestionHeading from './components/SuggestionHeading.js';
import SuggestionList from './components/SuggestionList.js';
import { createAuthorQuery } from './services/suggestionQueries.js';

function AuthorCard({ suggestion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isRemoval, placeId, reviewerNote, osmNoteUrl } = suggestion;

  function showOnMap() {
    const { lat, lon } = getSuggestedPlace(suggestion);
    navigation.popTo('Tabs', { screen: 'Map', params: { focus: { lat, lon }, placeId } });
  }

  return (
    <Card isList>
      <SuggestionHeading suggestion={suggestion} />
      {reviewerNote && <Quote label={t('suggestions.reviewerNote')} text={reviewerNote} />}
      {status === 'approved' && !isRemoval && (
        <ListRow icon="map-outline" title={t('place.showOnMap')} onPress={showOnMap} />
      )}
      {osmNoteUrl && <NoteLinkRow url={osmNoteUrl} />}
    </Card>
  );
}

function AuthorList({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firestore } = useServices().adapters.backend;
  const { uid } = useSession().user;
  const query = useMemo(() => createAuthorQuery(firestore, uid), [firestore, uid]);
  const suggestPlace = () => navigation.navigate('SuggestPlace');

  const emptyState = (
    <EmptyState
      icon="material:map-marker-plus"
      categories={['toilet', 'water', 'campsite']}
      title={t('suggestions.mine.emptyTitle')}
      message={t('suggestions.mine.emptyMessage')}
    >
      <Button label={t('suggestions.form.newTitle')} onPress={suggestPlace} />
    </EmptyState>
  );

  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={
        <IconButton
          icon="add"
          color="link"
          label={t('suggestions.form.newTitle')}
          onPress={suggestPlace}
        />
      }
    >
      <SuggestionList
        key={uid}
        query={query}
        emptyState={emptyState}
        renderSuggestion={(suggestion) => <AuthorCard suggestion={suggestion} />}
      />
    </Screen>
  );
}

export default function MySuggestionsScreen() {
  const { t } = useTranslation();
  const title = t('suggestions.mine.title');
  return (
    <AccountGate title={title}>
      <AuthorList title={title} />
    </AccountGate>
  );
}
