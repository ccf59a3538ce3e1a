import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { WEEKDAY_INDEXES, parseTimeOfDay } from '../../../functions/domain/weeklyHours.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Field from '../../ui/Field.js';
import IconButton from '../../ui/IconButton.js';
import Text from '../../ui/Text.js';
import TextField from '../../ui/TextField.js';
import Touchable from '../../ui/Touchable.js';
import { createStyles } from '../../ui/theme/theme.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/tokens.js';
import { toggleValue } from './toggleValue.js';

// On a narrower window the seven days take two rows.
const MIN_SINGLE_ROW_WIDTH = 362;

function DaysInput({ control, name }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width < MIN_SINGLE_ROW_WIDTH * Math.max(1, fontScale);
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error && t(fieldState.error.message)}>
      <View style={styles.days}>
        {WEEKDAY_INDEXES.map((day) => {
          const isSelected = field.value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day, 'long')}
              aria-checked={isSelected}
              hitSlop={2}
              onPress={() => field.onChange(toggleValue(WEEKDAY_INDEXES, field.value, day))}
              style={[styles.day, hasTwoRows && styles.wideDay, isSelected && styles.selectedDay]}
            >
              <Text variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {formatWeekday(day)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

function TimeInput({ control, name, ...textFieldProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      placeholder="--:--"
      inputMode="numeric"
      maxLength={5}
      selectTextOnFocus
      onChangeText={field.onChange}
      onBlur={() => field.onChange(parseTimeOfDay(field.value) ?? field.value)}
      error={fieldState.error && t(fieldState.error.message)}
      style={styles.time}
      {...textFieldProps}
    />
  );
}

/** The days and the two times of one opening period. Without `onRemove` it cannot be removed. */
export default function PeriodInput({ control, name, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.period}>
      <DaysInput control={control} name={`${name}.days`} />
      <View style={styles.times}>
        <TimeInput
          control={control}
          name={`${name}.opensAt`}
          label={t('suggestions.hours.opensAt')}
        />
        <TimeInput
          control={control}
          name={`${name}.closesAt`}
          label={t('suggestions.hours.closesAt')}
        />
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={t('suggestions.hours.removePeriod')}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  period: { gap: SPACING.md, padding: SPACING.md },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  day: {
    flexGrow: 1,
    minWidth: 40,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutralContainer,
  },
  wideDay: { minWidth: '22%' },
  selectedDay: { backgroundColor: colors.primary },
  times: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  time: { flex: 1 },
  removeButton: { marginTop: SPACING.xl },
}));
