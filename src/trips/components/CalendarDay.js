import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { createStyles } from '../../ui/theme/theme.js';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme/tokens.js';

const DISC_SIZE = 38;

function getTextColor({ isSelected, isToday }) {
  if (isSelected) return 'onPrimary';
  return isToday ? 'link' : 'text';
}

/** The `dayComponent` of MonthCalendar. The library's own has English labels and small targets. */
export default function CalendarDay({ date, marking, onPress }) {
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatters();
  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'full')}
      aria-selected={marking.isSelected}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {marking.continuesBefore && <View style={[styles.band, styles.startBand]} />}
      {marking.continuesAfter && <View style={[styles.band, styles.endBand]} />}
      <View
        style={[
          styles.disc,
          marking.isInRange && styles.rangeDisc,
          marking.isSelected && styles.selectedDisc,
        ]}
      >
        <Text
          variant={marking.isSelected || marking.isToday ? 'bodyStrong' : 'body'}
          color={getTextColor(marking)}
          maxFontSizeMultiplier={1.4}
        >
          {formatNumber(date.day)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    width: '50%',
    height: DISC_SIZE,
    backgroundColor: colors.primaryContainer,
  },
  startBand: { start: 0 },
  endBand: { end: 0 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  rangeDisc: { backgroundColor: colors.primaryContainer },
  selectedDisc: { backgroundColor: colors.primary },
}));
