import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  canManageTrip,
  MAX_TITLE_LENGTH,
  MAX_TRIP_NOTES_LENGTH,
  TRIP_DEFAULTS,
  tripFieldsSchema,
} from '../../functions/domain/trip.js';
import SessionFooter from '../account/components/SessionFooter.js';
import { useServices } from '../core/ServicesContext.js';
import { useAsyncAction } from '../core/useAsyncAction.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import FormTextField from '../ui/FormTextField.js';
import Screen from '../ui/Screen.js';
import { useUnsavedInputGuard } from '../ui/useUnsavedInputGuard.js';
import CurrencyField from './components/CurrencyField.js';
import MissingTrip from './components/MissingTrip.js';
import TripDateFields from './components/TripDateFields.js';
import { useFieldErrorText } from './hooks/useFieldErrorText.js';
import { useRetainedTrip } from './hooks/useRetainedTrip.js';
import { getDefaultCurrency } from './services/currencies.js';
import { pickDirtyValues } from './services/pickDirtyValues.js';

/** `onSave(values, dirtyFields)` resolves with what `onSaved` receives. It is absent for a member. */
function TripForm({ trip, isTripLoading, screenTitle, saveLabel, onSave, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, haptics } = useServices().adapters;
  const getErrorText = useFieldErrorText();
  const defaultCurrency = getDefaultCurrency(device.getLocale().currencyCode);
  const { control, formState, handleSubmit, trigger } = useForm({
    resolver: zodResolver(tripFieldsSchema),
    defaultValues: trip
      ? tripFieldsSchema.parse(trip)
      : { ...TRIP_DEFAULTS, title: '', currency: defaultCurrency },
  });
  const { dirtyFields, isDirty } = formState;
  const allowLeaving = useUnsavedInputGuard(isDirty);
  const isReadOnly = !onSave;
  const hasCosts = trip?.stops.some(({ estCost }) => estCost !== null);

  const { runAction, isPending, error } = useAsyncAction(async (values) => {
    const result = await onSave(values, dirtyFields);
    haptics.playSuccess();
    allowLeaving();
    if (navigation.isFocused()) onSaved(result);
  });

  return (
    <Screen
      title={screenTitle}
      footer={
        !isReadOnly && (
          <SessionFooter>
            <ErrorBanner error={error} />
            <Button
              label={saveLabel}
              isLoading={isPending || isTripLoading}
              onPress={handleSubmit(runAction)}
            />
          </SessionFooter>
        )
      }
    >
      {isReadOnly && (
        <Banner tone="neutral" icon="lock-closed-outline" message={t('tripForm.ownerOnly')} />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('tripForm.title')}
        placeholder={t('tripForm.titlePlaceholder')}
        autoFocus={!trip}
        returnKeyType="done"
        readOnly={isReadOnly}
        getErrorText={(fieldError) => getErrorText(fieldError, MAX_TITLE_LENGTH)}
      />
      <TripDateFields control={control} isReadOnly={isReadOnly} onValidate={trigger} />
      <CurrencyField
        control={control}
        defaultCode={defaultCurrency}
        hint={hasCosts && dirtyFields.currency ? t('tripForm.costsNotConverted') : undefined}
        isReadOnly={isReadOnly}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('tripForm.notes')}
        isOptional={!isReadOnly}
        multiline
        readOnly={isReadOnly}
        getErrorText={(fieldError) => getErrorText(fieldError, MAX_TRIP_NOTES_LENGTH)}
      />
    </Screen>
  );
}

/** The trip's own fields. Params: `tripId`, or none for a new trip, which can have a `firstStop`. */
export default function ItineraryEditScreen({ route, navigation }) {
  const { tripId, firstStop } = route.params;
  const { t } = useTranslation();
  const { tripService } = useServices();
  const { trip, status } = useRetainedTrip(tripId);

  if (!tripId) {
    return (
      <TripForm
        screenTitle={t('tripList.newTrip')}
        saveLabel={t('tripForm.create')}
        onSave={(values) =>
          tripService.createTrip(
            values,
            firstStop ? [{ ...firstStop, date: values.startDate }] : [],
          )
        }
        onSaved={(createdTripId) => navigation.replace('Trip', { tripId: createdTripId })}
      />
    );
  }
  if (!trip) return <MissingTrip tripId={tripId} status={status} />;
  if (!canManageTrip(trip.role))
    return <TripForm trip={trip} screenTitle={t('tripForm.detailsTitle')} />;
  return (
    <TripForm
      trip={trip}
      isTripLoading={status === 'loading'}
      screenTitle={t('tripForm.editTitle')}
      saveLabel={t('common.save')}
      onSave={(values, dirtyFields) =>
        tripService.updateTrip(tripId, pickDirtyValues(values, dirtyFields))
      }
      onSaved={() => navigation.goBack()}
    />
  );
}
