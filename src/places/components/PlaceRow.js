import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getBearingDegrees, getDistanceMeters } from '../../../functions/domain/geometry.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import Icon from '../../ui/Icon.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useCurrentTime } from '../hooks/useCurrentTime.js';
import { useTextContext } from '../hooks/useTextContext.js';
import { describeOpenState } from '../hours/describeOpenState.js';
import { getPlaceTags } from '../placeTags.js';
import { getPlaceTitle, getShownCategory } from '../placeTitle.js';
import { useDevicePosition } from '../position/useDevicePosition.js';
import OpenStateText from './OpenStateText.js';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
// Above this, the distance moves below the name, which would otherwise break inside its words.
const MAX_INLINE_FONT_SCALE = 1.3;

function describeHeading(position, place, { t, formatters }) {
  const bearingDegrees = getBearingDegrees(position, place);
  const distance = formatters.formatDistance(getDistanceMeters(position, place));
  const compassPoint = COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
  return { bearingDegrees, distance, label: t(`place.directions.${compassPoint}`, { distance }) };
}

function HeadingLabel({ heading: { bearingDegrees, distance } }) {
  return (
    <Row gap={SPACING.xs}>
      <View style={{ transform: [{ rotate: `${Math.round(bearingDegrees)}deg` }] }}>
        <Icon name="material:navigation" size={16} color="link" />
      </View>
      <Text variant="bodyStrong">{distance}</Text>
    </Row>
  );
}

/**
 * A place in a list, as seen under the optional `category`. `onPress` receives the place. The
 * distance and the north-up arrow appear only while the device's position is known.
 */
function PlaceRow({ place, category, onPress, style, ...touchableProps }) {
  const context = useTextContext();
  const { position } = useDevicePosition();
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const shownCategory = getShownCategory(place, category);
  const title = getPlaceTitle(place, shownCategory, context);
  const openState = describeOpenState(place, useCurrentTime(), context);
  const tags = getPlaceTags(place, shownCategory, context);
  const heading = position && describeHeading(position, place, context);
  const headingLabel = heading && <HeadingLabel heading={heading} />;
  const spokenParts = [
    title,
    heading?.label,
    openState.label,
    openState.detail,
    ...tags.map(({ label }) => label),
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(place)}
      style={[styles.row, style]}
      {...touchableProps}
    >
      <CategoryDisc category={shownCategory} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <OpenStateText openState={openState} variant="secondary" />
        {tags.length > 0 && (
          <Row isWrapping gap={SPACING.xs} style={styles.tags}>
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
        )}
        {isStacked && headingLabel}
      </View>
      {!isStacked && headingLabel}
    </Touchable>
  );
}

export default memo(PlaceRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 1 },
  tags: { marginTop: SPACING.xs },
});
