import { useTranslation } from 'react-i18next';
import {
  MAX_STOP_NAME_LENGTH,
  MAX_STOP_NOTE_LENGTH,
  STOP_DEFAULTS,
} from '../../functions/domain/trip.js';
import SessionFooter from '../account/components/SessionFooter.js';
import Button from '../ui/Button.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import FormTextField from '../ui/FormTextField.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import FieldRow from './components/FieldRow.js';
import MissingTrip from './components/MissingTrip.js';
import StopDateField from './components/StopDateField.js';
import StopLocationFields from './components/StopLocationFields.js';
import { useFieldErrorText } from './hooks/useFieldErrorText.js';
import { useRetainedTrip } from './hooks/useRetainedTrip.js';
import { useStopForm } from './hooks/useStopForm.js';
import { getDefaultStopDate } from './services/timeline.js';

function StopForm({ trip, stop, isTripLoading }) {
  const { t } = useTranslation();
  const getErrorText = useFieldErrorText();
  const { control, linkedPlace, setLocation, unlinkPlace, saveStop, isSaving, saveError } =
    useStopForm(trip, stop);

  return (
    <Screen
      title={stop.id ? t('stopForm.editTitle') : t('stopForm.newTitle')}
      footer={
        <SessionFooter>
          <ErrorBanner error={saveError} />
          <Button
            label={t('common.save')}
            isLoading={isSaving || isTripLoading}
            onPress={saveStop}
          />
        </SessionFooter>
      }
    >
      <StopLocationFields
        control={control}
        linkedPlace={linkedPlace}
        fallbackPoint={trip.stops.at(-1)}
        onPickLocation={setLocation}
        onUnlinkPlace={unlinkPlace}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('stopForm.name')}
        returnKeyType="done"
        getErrorText={(fieldError) => getErrorText(fieldError, MAX_STOP_NAME_LENGTH)}
      />
      <FieldRow>
        <StopDateField control={control} trip={trip} />
        <FormTextField
          control={control}
          name="estCost"
          label={t('stopForm.cost')}
          inputMode="decimal"
          trailing={<Text color="textMuted">{trip.currency}</Text>}
          getErrorText={getErrorText}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="note"
        label={t('stopForm.note')}
        multiline
        getErrorText={(fieldError) => getErrorText(fieldError, MAX_STOP_NOTE_LENGTH)}
      />
    </Screen>
  );
}

/** Params: `tripId`, and the `stopId` of an existing stop or optionally the `date` of a new one. */
export default function StopEditScreen({ route }) {
  const { tripId, stopId, date } = route.params;
  const { trip, status } = useRetainedTrip(tripId);
  if (!trip) return <MissingTrip tripId={tripId} status={status} />;
  const stop = trip.stopsById[stopId] ?? {
    ...STOP_DEFAULTS,
    date: date ?? getDefaultStopDate(trip),
  };
  return <StopForm trip={trip} stop={stop} isTripLoading={status === 'loading'} />;
}
