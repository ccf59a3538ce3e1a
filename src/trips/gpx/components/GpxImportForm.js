import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { MAX_TITLE_LENGTH, TRIP_FIELD_SCHEMAS } from '../../../../functions/domain/trip.js';
import SessionFooter from '../../../account/components/SessionFooter.js';
import { useServices } from '../../../core/ServicesContext.js';
import { useAsyncAction } from '../../../core/useAsyncAction.js';
import Button from '../../../ui/Button.js';
import ErrorBanner from '../../../ui/ErrorBanner.js';
import FormTextField from '../../../ui/FormTextField.js';
import Screen from '../../../ui/Screen.js';
import Section from '../../../ui/Section.js';
import { SPACING } from '../../../ui/theme/tokens.js';
import { useSnackbar } from '../../../ui/useSnackbar.js';
import { useUnsavedInputGuard } from '../../../ui/useUnsavedInputGuard.js';
import { getDefaultCurrency } from '../../services/currencies.js';
import DestinationField from './DestinationField.js';
import GpxSummary from './GpxSummary.js';
import SkippedWaypointList from './SkippedWaypointList.js';
import WaypointRow from './WaypointRow.js';

const newTripSchema = z.object({ title: TRIP_FIELD_SCHEMAS.title });

function renderWaypoint({ item, index }) {
  return <WaypointRow stop={item} number={index + 1} />;
}

/**
 * Shows the `preview` of `readGpxFile` and imports it, all or nothing. `draft` is `{ tripId, title }`
 * as entered for an earlier file, and `onPickFile` receives the current one.
 */
export default function GpxImportForm({ preview, initialTripId, draft, onPickFile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { adapters, tripService } = useServices();
  const showSnackbar = useSnackbar();
  const [tripId, setTripId] = useState(draft.tripId);
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(newTripSchema),
    defaultValues: { title: draft.title ?? preview.title },
  });
  const allowLeaving = useUnsavedInputGuard(formState.isDirty);
  const { stops, skippedWaypoints } = preview;
  const hasStops = stops.length > 0;

  function pickAnotherFile() {
    onPickFile({ tripId, title: formState.isDirty ? getValues('title') : draft.title });
  }

  function showTrip(importedTripId) {
    adapters.haptics.playSuccess();
    showSnackbar({ message: t('gpx.imported', { count: stops.length }) });
    allowLeaving();
    if (!navigation.isFocused()) return;
    if (importedTripId === initialTripId) navigation.goBack();
    else navigation.replace('Trip', { tripId: importedTripId });
  }

  async function importIntoNewTrip({ title }) {
    const currency = getDefaultCurrency(adapters.device.getLocale().currencyCode);
    showTrip(await tripService.createTrip({ title, currency }, stops));
  }

  async function appendToTrip() {
    await tripService.addStops(tripId, stops);
    showTrip(tripId);
  }

  const importAction = useAsyncAction(tripId ? appendToTrip : handleSubmit(importIntoNewTrip));

  const header = (
    <View style={styles.header}>
      <GpxSummary preview={preview} onPickFile={pickAnotherFile} />
      {hasStops && <DestinationField tripId={tripId} onChange={setTripId} />}
      {hasStops && !tripId && (
        <FormTextField
          control={control}
          name="title"
          label={t('gpx.tripTitle')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          getErrorText={() => t('tripFieldErrors.titleRequired')}
        />
      )}
      {skippedWaypoints.length > 0 && <SkippedWaypointList skippedWaypoints={skippedWaypoints} />}
      {hasStops && <Section title={t('gpx.waypointsTitle')} />}
    </View>
  );

  const footer = hasStops && (
    <SessionFooter>
      <ErrorBanner error={importAction.error} />
      <Button
        label={t('gpx.confirm', { count: stops.length })}
        isLoading={importAction.isPending}
        onPress={() => importAction.runAction()}
      />
    </SessionFooter>
  );

  return (
    <Screen title={t('gpx.title')} isScrollable={false} footer={footer}>
      <FlatList
        data={stops}
        renderItem={renderWaypoint}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  header: { gap: SPACING.lg },
});
