import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useServices } from '../../core/ServicesContext.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import IconButton from '../../ui/IconButton.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens.js';
import { useTripDates } from '../hooks/useTripDates.js';
import { getMonthStart, listDates } from '../services/calendarDates.js';
import CalendarDay from './CalendarDay.js';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const MAX_MONTH_DAY_COUNT = 31;
const MAX_WEEK_COUNT = 6;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** `firstDay` is 0 for Sunday. */
function WeekdayNames({ firstDay }) {
  const { formatWeekday } = useFormatters();
  return (
    <Row aria-hidden gap={0} style={styles.weekdays}>
      {WEEKDAY_OFFSETS.map((offset) => (
        <Text
          key={offset}
          variant="tag"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.fill}
        >
          {formatWeekday((firstDay + offset + 6) % 7, 'narrow')}
        </Text>
      ))}
    </Row>
  );
}

function getMarking(date, { range: { startDate, endDate }, selectedDates, today }) {
  const isInRange = Boolean(startDate && endDate) && date >= startDate && date <= endDate;
  return {
    isInRange,
    continuesBefore: isInRange && date > startDate,
    continuesAfter: isInRange && date < endDate,
    isSelected: selectedDates.includes(date),
    isToday: date === today,
  };
}

/**
 * A month that tints `range` ({ startDate, endDate }) and marks `selectedDates`. `onPickDate` gets
 * the YYYY-MM-DD string: the library's timestamp would move the day in some time zones.
 */
export default function MonthCalendar({ initialDate, range, selectedDates, onPickDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { today } = useTripDates();
  const { firstWeekday } = useServices().adapters.device.getLocale();
  const [month, setMonth] = useState(getMonthStart(initialDate ?? today));
  const markedDates = Object.fromEntries(
    listDates(month, MAX_MONTH_DAY_COUNT).map((date) => [
      date,
      getMarking(date, { range, selectedDates, today }),
    ]),
  );

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <Text role="heading" aria-live="polite" variant="rowTitle" isCentered style={styles.fill}>
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          onPress={() => setMonth(getMonthStart(month, 1))}
        />
      </Row>
      {/* The key remounts it, because it announces its own month changes in English. */}
      <Calendar
        key={month}
        current={month}
        firstDay={firstWeekday - 1}
        hideExtraDays
        disableMonthChange
        markedDates={markedDates}
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onPickDate(dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  weekdays: { paddingVertical: SPACING.sm },
  // A constant height keeps the month buttons in one position.
  calendar: { minHeight: (MAX_WEEK_COUNT + 1) * MIN_TOUCH_SIZE - SPACING.md },
});
