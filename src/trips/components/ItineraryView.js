import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import { createStyles } from '../../ui/theme/theme.js';
import { SPACING } from '../../ui/theme/tokens.js';
import FloatingAddButton, { FLOATING_BUTTON_CLEARANCE } from './FloatingAddButton.js';
import ItinerarySummary from './ItinerarySummary.js';
import RoutePreview, { ROUTE_PREVIEW_HEIGHT } from './RoutePreview.js';
import Timeline from './Timeline.js';
import TopBar, { TOP_BAR_HEIGHT } from './TopBar.js';

function EmptyItinerary({ editor }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="flag"
      categories={['campsite', 'fuel', 'water']}
      title={t('trip.emptyTitle')}
      message={editor && t('trip.emptyMessage')}
    >
      {editor && <Button icon="add" label={t('trip.addStop')} onPress={() => editor.addStop()} />}
    </EmptyState>
  );
}

/**
 * A whole screen with the map, totals and timeline of a trip. Other props go to ItinerarySummary.
 *
 * @param {string} [props.tripId] Of a trip in the trip store; absent for a share link's copy.
 * @param {object} [props.editor] See Timeline. Without it the view is read-only.
 * @param {ReactNode} [props.mapActions] Floating IconButtons opposite Back.
 * @param {ReactNode} [props.footer] Stays at the bottom of the screen.
 */
export default function ItineraryView({
  tripId,
  trip,
  stops,
  editor,
  mapActions,
  footer,
  ...summaryProps
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isPastMap, setIsPastMap] = useState(false);
  const hasStops = stops.length > 0;
  const hasAddButton = hasStops && Boolean(editor);
  const mapScrollDistance = hasStops ? ROUTE_PREVIEW_HEIGHT - TOP_BAR_HEIGHT : SPACING.lg;
  const paddingBottom = insets.bottom + (hasAddButton ? FLOATING_BUTTON_CLEARANCE : SPACING.lg);

  function openStop(stop) {
    const source = tripId ? { tripId } : { tripCopy: { ...trip, stops } };
    navigation.navigate('Stop', { ...source, stopId: stop?.id });
  }

  return (
    <View style={styles.screen}>
      <Timeline
        trip={trip}
        stops={stops}
        editor={editor}
        onOpenStop={openStop}
        onScrollOffsetChange={(offset) => setIsPastMap(offset > mapScrollDistance)}
        ListHeaderComponent={
          <View>
            {hasStops ? (
              <RoutePreview stops={stops} onPress={() => openStop()} />
            ) : (
              <View style={{ height: insets.top + TOP_BAR_HEIGHT }} />
            )}
            <ItinerarySummary
              trip={trip}
              stops={stops}
              isStored={Boolean(tripId)}
              {...summaryProps}
            />
          </View>
        }
        ListEmptyComponent={<EmptyItinerary editor={editor} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      <TopBar title={isPastMap ? trip.title : undefined}>{mapActions}</TopBar>
      {hasAddButton && (
        <FloatingAddButton
          label={t('trip.addStop')}
          bottomInset={insets.bottom}
          onPress={() => editor.addStop()}
        />
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{footer}</View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
