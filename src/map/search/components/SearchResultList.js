import { View } from 'react-native';
import { getDistanceMeters } from '../../../../functions/domain/geometry.js';
import { useTextContext } from '../../../places/hooks/useTextContext.js';
import { useDevicePosition } from '../../../places/position/useDevicePosition.js';
import Card from '../../../ui/Card.js';
import CategoryDisc from '../../../ui/CategoryDisc.js';
import Icon from '../../../ui/Icon.js';
import Text from '../../../ui/Text.js';
import Touchable from '../../../ui/Touchable.js';
import { createStyles } from '../../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../../ui/theme/tokens.js';
import { describeResult } from '../searchResults.js';

const DISC_SIZE = 36;
const ICON_BY_TYPE = {
  locality: 'material:city-variant-outline',
  coordinates: 'material:crosshairs-gps',
};

function ResultRow({ result, position, onSelect }) {
  const styles = useStyles();
  const context = useTextContext();
  const { title, details } = describeResult(result, context);
  return (
    <Touchable onPress={() => onSelect(result)} style={styles.row}>
      {result.place ? (
        <CategoryDisc category={result.place.categories[0]} size={DISC_SIZE} />
      ) : (
        <View style={styles.disc}>
          <Icon name={ICON_BY_TYPE[result.type]} color="onPrimaryContainer" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {position && (
        <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3}>
          {context.formatters.formatDistance(getDistanceMeters(position, result))}
        </Text>
      )}
    </Touchable>
  );
}

export default function SearchResultList({ results, onSelect }) {
  const { position } = useDevicePosition();
  if (results.length === 0) return null;
  return (
    <Card isList>
      {results.map((result) => (
        <ResultRow key={result.id} result={result} position={position} onSelect={onSelect} />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));
