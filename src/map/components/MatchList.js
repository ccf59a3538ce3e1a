import { Fragment, memo } from 'react';
import { View } from 'react-native';
import PlaceRow from '../../places/components/PlaceRow.js';
import { createStyles } from '../../ui/theme/theme.js';

const MatchRow = memo(function MatchRow({ place, category, onSelect }) {
  return (
    <PlaceRow
      testID="place-row"
      place={place}
      category={category}
      onPress={() => onSelect(place, category)}
    />
  );
});

/** Rows for `items` ({ place, category }). `onSelect` receives the place and the category. */
export default function MatchList({ items, onSelect }) {
  const styles = useStyles();
  return items.map(({ place, category }, index) => (
    <Fragment key={place.id}>
      {index > 0 && <View style={styles.divider} />}
      <MatchRow place={place} category={category} onSelect={onSelect} />
    </Fragment>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
