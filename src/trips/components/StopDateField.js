import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isStopDateOutOfRange } from '../../../functions/domain/itinerary.js';
import Button from '../../ui/Button.js';
import ModalSheet from '../../ui/ModalSheet.js';
import SelectField from '../../ui/SelectField.js';
import { useTripDates } from '../hooks/useTripDates.js';
import MonthCalendar from './MonthCalendar.js';

/** The `date` field of the stop form. A date outside `trip` gets a warning but can be saved. */
export default function StopDateField({ control, trip }) {
  const { t } = useTranslation();
  const { formatDay } = useTripDates();
  const { field } = useController({ control, name: 'date' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function pickDate(date) {
    field.onChange(date);
    setIsPickerVisible(false);
  }

  return (
    <>
      <SelectField
        label={t('stopForm.date')}
        value={field.value && formatDay(field.value)}
        placeholder={t('stop.noDate')}
        warning={isStopDateOutOfRange(field.value, trip) ? t('stop.outsideTripDates') : undefined}
        onPress={openPicker}
      />
      <ModalSheet
        isVisible={isPickerVisible}
        title={t('stopForm.date')}
        onClose={() => setIsPickerVisible(false)}
        footer={
          <Button variant="neutral" label={t('calendar.clear')} onPress={() => pickDate(null)} />
        }
      >
        <MonthCalendar
          initialDate={field.value ?? trip.startDate}
          range={trip}
          selectedDates={[field.value]}
          onPickDate={pickDate}
        />
      </ModalSheet>
    </>
  );
}
