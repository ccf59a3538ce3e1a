import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash.isequal';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import { useAsyncAction } from '../../core/useAsyncAction.js';
import { useSnackbar } from '../../ui/useSnackbar.js';
import { useUnsavedInputGuard } from '../../ui/useUnsavedInputGuard.js';
import { createFormSchema, createFormValues } from './formValues.js';

/** A category and a pin alone are quick to choose again, so leaving a new place then asks nothing. */
function hasUnsavedInput({ place }, values, initialValues) {
  const { category, point } = values;
  return !isEqual(values, place ? initialValues : { ...initialValues, category, point });
}

/**
 * Holds the state of the suggestion form. `submitForm()` validates and sends it, but stops with
 * `duplicates` set when a new place has neighbours of its category;
 * `submitAsNewPlace()` then sends it.
 */
export function useSuggestionForm(subject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { adapters, suggestionService } = useServices();
  // One id for every attempt lets the server recognize a retry.
  const [suggestionId] = useState(() => adapters.device.createId());
  const [duplicates, setDuplicates] = useState([]);
  const [dismissedPlaceIds, setDismissedPlaceIds] = useState([]);

  const defaultValues = useMemo(() => createFormValues(subject), [subject]);
  const resolver = useMemo(() => zodResolver(createFormSchema(subject)), [subject]);
  const { control, handleSubmit, trigger, formState } = useForm({ defaultValues, resolver });
  const values = useWatch({ control });
  const allowLeaving = useUnsavedInputGuard(hasUnsavedInput(subject, values, defaultValues));

  // The form library revalidates only the edited input, but an edit can resolve another's error.
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) trigger();
  }, [isSubmitted, trigger, values]);

  const { runAction, isPending, error } = useAsyncAction(async (request, ignoredPlaceIds) => {
    if (request.kind === 'new') {
      const results = await suggestionService.findPossibleDuplicates(request.payload);
      if (results.some(({ place }) => !ignoredPlaceIds.includes(place.id))) {
        setDuplicates(results);
        return;
      }
    }
    await suggestionService.submitSuggestion({ ...request, suggestionId });
    adapters.haptics.playSuccess();
    showSnackbar({ message: t('suggestions.form.sent') });
    allowLeaving();
    if (navigation.isFocused()) navigation.popTo('MySuggestions');
  });

  const submitIgnoringPlaces = (placeIds) =>
    handleSubmit((request) => runAction(request, placeIds))();

  function submitAsNewPlace() {
    const placeIds = duplicates.map(({ place }) => place.id);
    setDismissedPlaceIds(placeIds);
    setDuplicates([]);
    return submitIgnoringPlaces(placeIds);
  }

  return {
    control,
    values,
    fieldErrors: formState.errors,
    isPending,
    error,
    duplicates,
    submitForm: () => submitIgnoringPlaces(dismissedPlaceIds),
    submitAsNewPlace,
    closeDuplicates: () => setDuplicates([]),
  };
}
