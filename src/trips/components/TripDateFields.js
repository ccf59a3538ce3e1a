import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import Button from '../../ui/Button.js';
import ModalSheet from '../../ui/ModalSheet.js';
import Row from '../../ui/Row.js';
import SegmentedControl from '../../ui/SegmentedControl.js';
import SelectField from '../../ui/SelectField.js';
import { useFieldErrorText } from '../hooks/useFieldErrorText.js';
import FieldRow from './FieldRow.js';
import MonthCalendar from './MonthCalendar.js';

const FIELD_NAMES = ['startDate', 'endDate'];

function DateRangePicker({ range, initialFieldName, onChange }) {
  const { t } = useTranslation();
  const [fieldName, setFieldName] = useState(initialFieldName);
  const [hasPickedStart, setHasPickedStart] = useState(false);

  // Two taps pick a range, and an earlier second tap starts again. An end date that is picked on
  // its own is taken as it is, and the form says when it precedes the start.
  function pickDate(date) {
    const isRestart = hasPickedStart && (!range.startDate || date < range.startDate);
    if (fieldName === 'endDate' && !isRestart) {
      onChange({ ...range, endDate: date });
      return;
    }
    onChange({
      startDate: date,
      endDate: range.endDate && range.endDate >= date ? range.endDate : null,
    });
    setFieldName('endDate');
    setHasPickedStart(true);
  }

  return (
    <>
      <SegmentedControl
        label={t('tripForm.dates')}
        options={FIELD_NAMES.map((value) => ({ value, label: t(`tripForm.${value}`) }))}
        value={fieldName}
        onChange={setFieldName}
      />
      <MonthCalendar
        initialDate={range[initialFieldName] ?? range.startDate}
        range={range}
        selectedDates={[range.startDate, range.endDate]}
        onPickDate={pickDate}
      />
    </>
  );
}

/** The `startDate` and `endDate` fields of the trip form, which share one calendar. */
export default function TripDateFields({ control, isReadOnly, onValidate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getErrorText = useFieldErrorText();
  const controllers = {
    startDate: useController({ control, name: 'startDate' }),
    endDate: useController({ control, name: 'endDate' }),
  };
  const range = {
    startDate: controllers.startDate.field.value,
    endDate: controllers.endDate.field.value,
  };
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [initialFieldName, setInitialFieldName] = useState('startDate');

  function openPicker(fieldName) {
    Keyboard.dismiss();
    setInitialFieldName(fieldName);
    setIsPickerVisible(true);
  }

  function changeRange(nextRange) {
    FIELD_NAMES.forEach((name) => controllers[name].field.onChange(nextRange[name]));
    onValidate(FIELD_NAMES);
  }

  return (
    <>
      <FieldRow>
        {FIELD_NAMES.map((name) => (
          <SelectField
            key={name}
            label={t(`tripForm.${name}`)}
            value={range[name] && formatDate(range[name])}
            placeholder={t('stop.noDate')}
            error={getErrorText(controllers[name].fieldState.error)}
            onPress={isReadOnly ? undefined : () => openPicker(name)}
          />
        ))}
      </FieldRow>
      <ModalSheet
        isVisible={isPickerVisible}
        title={t('tripForm.dates')}
        onClose={() => setIsPickerVisible(false)}
        footer={
          <Row>
            <Button
              variant="neutral"
              label={t('calendar.clear')}
              onPress={() => changeRange({ startDate: null, endDate: null })}
              style={styles.button}
            />
            <Button
              label={t('common.done')}
              onPress={() => setIsPickerVisible(false)}
              style={styles.button}
            />
          </Row>
        }
      >
        <DateRangePicker range={range} initialFieldName={initialFieldName} onChange={changeRange} />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
