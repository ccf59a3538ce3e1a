import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getSuggestedPlace } from '../../../functions/domain/suggestion.js';
import Card from '../../ui/Card.js';
import ListRow from '../../ui/ListRow.js';
import Section from '../../ui/Section.js';
import DuplicateList from '../components/DuplicateList.js';
import Quote from '../components/Quote.js';
import SuggestionHeading from '../components/SuggestionHeading.js';
import { usePossibleDuplicates } from '../hooks/usePossibleDuplicates.js';
import ChangeTable from './ChangeTable.js';
import PositionMap from './PositionMap.js';

function PossibleDuplicates({ newPlace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplicates = usePossibleDuplicates(newPlace);
  const { category } = newPlace;
  if (duplicates.length === 0) return null;
  return (
    <Section title={t('suggestions.review.duplicates')}>
      <DuplicateList
        duplicates={duplicates}
        category={category}
        onSelect={(place) => navigation.navigate('PlaceDetail', { place, category })}
      />
    </Section>
  );
}

/** `currentPlace` is the catalogue's version of a place with a pending correction, or null. */
export default function SuggestionDetails({ suggestion, currentPlace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, status, payload, isRemoval, comment, reviewerNote } = suggestion;
  const place = currentPlace ?? suggestion.place;
  const suggestedPlace = getSuggestedPlace({ place, payload });

  return (
    <>
      <Card isList>
        <SuggestionHeading suggestion={suggestion} isForModerator />
        {comment !== '' && <Quote label={t('suggestions.review.comment')} text={comment} />}
        {reviewerNote && <Quote label={t('suggestions.reviewerNote')} text={reviewerNote} />}
        {currentPlace && (
          <ListRow
            icon="information-circle-outline"
            title={t('place.allDetails')}
            onPress={() => navigation.navigate('PlaceDetail', { place: currentPlace })}
          />
        )}
      </Card>
      <PositionMap
        key={suggestion.revision}
        place={suggestedPlace}
        currentPoint={'lat' in payload ? place : null}
      />
      {kind === 'new' && status === 'pending' && <PossibleDuplicates newPlace={suggestedPlace} />}
      {!isRemoval && <ChangeTable payload={payload} currentPlace={currentPlace} />}
    </>
  );
}
