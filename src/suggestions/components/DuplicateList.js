import { useTextContext } from '../../places/hooks/useTextContext.js';
import { getPlaceTitle } from '../../places/placeTitle.js';
import { summarizeFacility } from '../../places/fieldValues.js';
import Card from '../../ui/Card.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import ListRow from '../../ui/ListRow.js';

/** Unlike in a PlaceRow, each distance is from the suggested pin and not from the device. */
export default function DuplicateList({ duplicates, category, onSelect }) {
  const context = useTextContext();
  const { t, formatters } = context;

  function describeDuplicate({ place, distanceMeters }) {
    const distance = t('suggestions.duplicates.distance', {
      distance: formatters.formatDistance(distanceMeters),
    });
    return [distance, summarizeFacility(place, category, context)].filter(Boolean).join(' · ');
  }

  return (
    <Card isList>
      {duplicates.map((duplicate) => (
        <ListRow
          key={duplicate.place.id}
          leading={<CategoryDisc category={category} size={32} />}
          title={getPlaceTitle(duplicate.place, category, context)}
          subtitle={describeDuplicate(duplicate)}
          onPress={() => onSelect(duplicate.place)}
        />
      ))}
    </Card>
  );
}
