import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WEEKDAY_INDEXES } from '../../../functions/domain/weeklyHours.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import Field from '../../ui/Field.js';
import SegmentedControl from '../../ui/SegmentedControl.js';
import SwitchRow from '../../ui/SwitchRow.js';
import Text from '../../ui/Text.js';
import PeriodInput from './PeriodInput.js';
import { DEFAULT_PERIOD } from './hoursInput.js';

function WeeklyHoursEditor({ control }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'openingHours.periods' });
  const { field: holidays } = useController({ control, name: 'openingHours.isClosedOnHolidays' });
  const periods = useWatch({ control, name: 'openingHours.periods' });

  /** Starts on the days that have no hours yet, or else as a second shift of the last period. */
  function addPeriod() {
    const closedDays = WEEKDAY_INDEXES.filter(
      (day) => !periods.some(({ days }) => days.includes(day)),
    );
    const days = closedDays.length > 0 ? closedDays : periods.at(-1).days;
    append({ ...DEFAULT_PERIOD, days }, { shouldFocus: false });
  }

  return (
    <Card isList>
      {fields.map(({ id }, index) => (
        <PeriodInput
          key={id}
          control={control}
          name={`openingHours.periods.${index}`}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        variant="text"
        icon="add"
        label={t('suggestions.hours.addPeriod')}
        onPress={addPeriod}
      />
      <SwitchRow
        title={t('suggestions.hours.closedOnHolidays')}
        isOn={holidays.value}
        onChange={holidays.onChange}
      />
    </Card>
  );
}

/** Returns the error of the hours as a whole. The resolver nests it once a period is registered. */
function getHoursErrorKey({ openingHours: error }) {
  return error?.message ?? error?.root?.message;
}

/** `storedHours` is the place's value, which is offered as is when the editor cannot show it. */
export default function HoursField({ control, label, storedHours }) {
  const { t } = useTranslation();
  const { field: mode } = useController({ control, name: 'openingHours.mode' });
  const { errors, defaultValues } = useFormState({ control, name: 'openingHours' });
  const hasStoredMode = defaultValues.openingHours.mode === 'stored';
  const errorKey = getHoursErrorKey(errors);
  const isWeekly = mode.value === 'weekly';

  const options = [
    { value: 'weekly', label: t('suggestions.hours.weekly') },
    { value: 'always', label: t('suggestions.hours.always') },
    hasStoredMode
      ? { value: 'stored', label: t('suggestions.hours.stored') }
      : { value: 'unknown', label: t('common.unknown') },
  ];

  return (
    <Field
      label={label}
      error={errorKey && t(errorKey)}
      warning={
        hasStoredMode && mode.value !== 'stored' ? t('suggestions.hours.replaceWarning') : undefined
      }
      hint={isWeekly ? t('suggestions.hours.hint') : undefined}
    >
      <SegmentedControl
        label={label}
        options={options}
        value={mode.value}
        onChange={mode.onChange}
      />
      {hasStoredMode && (
        <Text variant="secondary" color="textMuted">
          {storedHours}
        </Text>
      )}
      {isWeekly && <WeeklyHoursEditor control={control} />}
    </Field>
  );
}
