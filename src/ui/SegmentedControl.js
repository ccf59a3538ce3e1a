import { View } from 'react-native';
import Text from './Text.js';
import Touchable from './Touchable.js';
import { createStyles } from './theme/theme.js';
import { RADIUS, SPACING } from './theme/tokens.js';

const TRACK_PADDING = 3;

/** A single choice among two to four `options` of `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange, isDisabled }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.neutralContainer,
  },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
