import { useTranslation } from 'react-i18next';
import { usePlaceTitle } from '../../places/hooks/usePlaceTitle.js';
import Card from '../../ui/Card.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import ListRow from '../../ui/ListRow.js';

/** The place that a stop links to, as seen under the optional `category`. */
export default function PlaceSummary({ place, category, trailing }) {
  const { t } = useTranslation();
  const title = usePlaceTitle(place, category);
  const kind = t(`category.${category ?? place.category}`);
  return (
    <Card isList>
      <ListRow
        leading={<CategoryDisc category={category ?? place.category} size={36} />}
        title={title}
        subtitle={kind === title ? undefined : kind}
        trailing={trailing}
      />
    </Card>
  );
}
