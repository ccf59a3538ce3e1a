import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { formatCoordinates } from '../../../functions/domain/coordinates.js';
import { getDecimalSeparator } from '../../../functions/domain/money.js';
import { MAX_STOP_NAME_LENGTH } from '../../../functions/domain/trip.js';
import { useServices } from '../../core/ServicesContext.js';
import { useAsyncAction } from '../../core/useAsyncAction.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useUnsavedInputGuard } from '../../ui/useUnsavedInputGuard.js';
import { pickDirtyValues } from '../services/pickDirtyValues.js';
import { createStopFormSchema, getStopFields, getStopFormValues } from '../services/stopForm.js';
import { getIndexAfterDateChange, getInsertionIndex } from '../services/timeline.js';
import { useStopPlace } from '../sync/useStopPlace.js';
import { truncateText } from '../services/truncateText.js';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The state of the Stop editor. `stop` has no `id` when it is new. */
export function useStopForm(trip, stop) {
  const navigation = useNavigation();
  const { tripService, adapters } = useServices();
  const { languageTag } = useFormatters();
  const decimalSeparator = useMemo(() => getDecimalSeparator(languageTag), [languageTag]);
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createStopFormSchema(decimalSeparator)),
    defaultValues: getStopFormValues(stop, decimalSeparator),
  });
  const { dirtyFields, isDirty } = formState;
  const allowLeaving = useUnsavedInputGuard(isDirty);
  const [pickedPlace, setPickedPlace] = useState(null);
  const storedPlace = useStopPlace(useWatch({ control, name: 'placeId' }));
  const suggestedNameRef = useRef('');

  function linkPlace(place) {
    setPickedPlace(place);
    setValue('placeId', place?.id ?? null, SET_OPTIONS);
  }

  /** A suggested `name` replaces an earlier suggestion, but never a name that the traveler typed. */
  function setLocation({ point, name, place = null }) {
    setValue('point', formatCoordinates(point), SET_OPTIONS);
    linkPlace(place);
    if (!name || !['', suggestedNameRef.current].includes(getValues('name'))) return;
    suggestedNameRef.current = truncateText(name, MAX_STOP_NAME_LENGTH);
    setValue('name', suggestedNameRef.current, SET_OPTIONS);
  }

  async function addStop(values) {
    const index = getInsertionIndex(trip.stops, values.date);
    await tripService.addStop(trip.id, { ...getStopFields(values), place: pickedPlace }, { index });
  }

  async function updateStop(values) {
    const fields = getStopFields(pickDirtyValues(values, dirtyFields));
    await tripService.updateStop(trip.id, stop.id, { ...fields, place: pickedPlace });
    const index = trip.stops.findIndex(({ id }) => id === stop.id);
    if (!dirtyFields.date || index === -1) return;
    const toIndex = getIndexAfterDateChange(trip.stops, index, values.date);
    if (toIndex !== index) await tripService.moveStop(trip.id, stop.id, toIndex);
  }

  const { runAction, isPending, error } = useAsyncAction(async (values) => {
    await (stop.id ? updateStop(values) : addStop(values));
    adapters.haptics.playSuccess();
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return {
    control,
    linkedPlace: pickedPlace ?? storedPlace,
    setLocation,
    unlinkPlace: () => linkPlace(null),
    saveStop: handleSubmit(runAction),
    isSaving: isPending,
    saveError: error,
  };
}
