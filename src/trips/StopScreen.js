import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { canEditStops } from '../../functions/domain/trip.js';
import { useServices } from '../core/ServicesContext.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import Screen from '../ui/Screen.js';
import { createStyles } from '../ui/theme/theme.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../ui/theme/tokens.js';
import { useSnackbar } from '../ui/useSnackbar.js';
import MissingTrip from './components/MissingTrip.js';
import StopMap from './components/StopMap.js';
import StopPanel from './components/StopPanel.js';
import TopBar from './components/TopBar.js';
import { useErrorSnackbar } from './hooks/useErrorSnackbar.js';
import { useNearestAmenities } from './hooks/useNearestAmenities.js';
import { useTrip } from './sync/useTrip.js';

const MAP_HEIGHT_FRACTION = 0.54;

function StopBrowser({ trip, index, isOverview, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tripService } = useServices();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const { stops } = trip;
  const stop = stops[index];
  const amenities = useNearestAmenities(useMemo(() => [stop], [stop]))(stop);
  const isEditable = canEditStops(trip.role);

  const selectStop = ({ id }) => navigation.setParams({ stopId: id });
  const openPlace = (place, category) => navigation.navigate('PlaceDetail', { place, category });
  const editStop = () => navigation.navigate('EditStop', { tripId: trip.id, stopId: stop.id });

  async function deleteStop() {
    navigation.goBack();
    await tripService.deleteStop(trip.id, stop.id);
    showSnackbar({
      message: t('trip.deleted', { name: stop.name }),
      onUndo: () => tripService.restoreStop(trip.id, stop.id).catch(showError),
    });
  }

  return (
    <View style={styles.screen}>
      <StopMap
        stops={stops}
        selectedIndex={index}
        isOverview={isOverview}
        height={mapHeight}
        amenities={amenities}
        onSelectStop={selectStop}
        onOpenPlace={openPlace}
      />
      <TopBar />
      {stops.length > 1 && (
        <Row style={[styles.pager, { top: mapHeight - MIN_TOUCH_SIZE - SPACING.md }]}>
          <IconButton
            isFloating
            icon="arrow-back"
            label={t('stop.previous')}
            isDisabled={index === 0}
            onPress={() => selectStop(stops[index - 1])}
          />
          <IconButton
            isFloating
            icon="arrow-forward"
            label={t('stop.next')}
            isDisabled={index === stops.length - 1}
            onPress={() => selectStop(stops[index + 1])}
          />
        </Row>
      )}
      <ScrollView
        key={stop.id}
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <StopPanel
          trip={trip}
          stop={stop}
          number={index + 1}
          amenities={amenities}
          onOpenPlace={openPlace}
          onEdit={isEditable ? editStop : undefined}
          onDelete={isEditable ? () => deleteStop().catch(showError) : undefined}
        />
      </ScrollView>
    </View>
  );
}

/**
 * One stop on the trip's map. Params: `tripId`, or the `tripCopy` of a share link, and `stopId`.
 * Without a `stopId` the map shows the whole route, with the first stop selected.
 */
export default function StopScreen({ route, navigation }) {
  const { tripId, tripCopy, stopId } = route.params;
  const { t } = useTranslation();
  const { trip: storedTrip, status } = useTrip(tripId);
  const trip = tripCopy ?? storedTrip;
  if (!trip) return <MissingTrip tripId={tripId} status={status} />;

  const index = trip.stops.findIndex(({ id }) => !stopId || id === stopId);
  if (index === -1) {
    return (
      <Screen title={trip.title}>
        <EmptyState icon="flag" tone="warning" title={t('stop.gone')}>
          <Button label={t('common.close')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return <StopBrowser trip={trip} index={index} isOverview={!stopId} navigation={navigation} />;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pager: { position: 'absolute', end: SPACING.lg },
  panel: {
    flex: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  panelContent: { gap: SPACING.md, padding: SPACING.lg },
}));
