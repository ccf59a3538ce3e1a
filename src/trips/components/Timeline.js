import { useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { isStopDateOutOfRange } from '../../../functions/domain/itinerary.js';
import { useServices } from '../../core/ServicesContext.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useNearestAmenities } from '../hooks/useNearestAmenities.js';
import { useStableCallback } from '../hooks/useStableCallback.js';
import { useVisibleStops } from '../hooks/useVisibleStops.js';
import { buildTimelineRows, getDropTarget, listTripDates } from '../services/timeline.js';
import DayHeading from './DayHeading.js';
import StopRow from './StopRow.js';
import { TOP_BAR_HEIGHT } from './TopBar.js';

// The list's pan gesture yields to scrolling and the iOS back swipe until a row is lifted.
const PAN_ACTIVATION_DISTANCE = { idle: 20, lifted: 1 };
const AUTOSCROLL_THRESHOLD = 2 * TOP_BAR_HEIGHT;

/**
 * The stops of a trip by day. Other props go to the list.
 *
 * @param {object} [props.editor] Makes it editable: `moveStop(stop, { index, date })`, which
 *   resolves when the move is saved or has failed, and `addStop(date)`.
 */
export default function Timeline({ trip, stops, editor, onOpenStop, ...listProps }) {
  const { haptics } = useServices().adapters;
  const { formatDate, formatNumber } = useFormatters();
  const { startDate, endDate, currency } = trip;
  const isEditable = Boolean(editor);
  const rows = useMemo(
    () => buildTimelineRows(stops, isEditable ? listTripDates({ startDate, endDate }) : []),
    [stops, isEditable, startDate, endDate],
  );
  // The list abandons a drag without an event when its rows change.
  const [rowsAtDragBegin, setRowsAtDragBegin] = useState(null);
  // The order of a drop shows until the move is saved.
  const [droppedRows, setDroppedRows] = useState(null);
  const { visibleStops, handleViewableItemsChanged } = useVisibleStops(rows);
  const getAmenities = useNearestAmenities(visibleStops);

  function moveRow(fromIndex, toIndex) {
    return editor.moveStop(rows[fromIndex].stop, getDropTarget(rows, fromIndex, toIndex));
  }

  function handleDragBegin() {
    haptics.playImpact();
    setRowsAtDragBegin(rows);
  }

  async function handleDragEnd({ from, to, data }) {
    setRowsAtDragBegin(null);
    if (from === to || droppedRows || !editor) return;
    setDroppedRows(data);
    await moveRow(from, to);
    setDroppedRows(null);
  }

  function announceMove(stop, { index, date }) {
    const parts = [formatNumber(index + 1), stop.name, date && formatDate(date, 'full')];
    AccessibilityInfo.announceForAccessibility(parts.filter(Boolean).join(', '));
  }

  const openStop = useStableCallback(onOpenStop);
  const addStop = useStableCallback((date) => editor.addStop(date));
  const moveStopBy = useStableCallback((stop, rowOffset) => {
    const index = rows.findIndex((row) => row.key === stop.id);
    announceMove(stop, getDropTarget(rows, index, index + rowOffset));
    moveRow(index, index + rowOffset);
  });

  function renderRow({ item: row, drag, isActive }) {
    if (row.type === 'day') {
      return (
        <DayHeading
          date={row.date}
          totalCost={row.totalCost}
          currency={currency}
          isOutOfRange={isStopDateOutOfRange(row.date, trip)}
          onAddStop={row.isEmpty ? addStop : undefined}
        />
      );
    }
    const topRow = rows[0]?.type === 'day' ? rows[1] : rows[0];
    return (
      <StopRow
        stop={row.stop}
        number={row.number}
        distanceToNextMeters={row.distanceToNextMeters}
        currency={currency}
        amenities={getAmenities(row.stop)}
        isDragged={isActive}
        canMoveUp={isEditable && row !== topRow}
        canMoveDown={isEditable && row !== rows.at(-1)}
        onOpen={openStop}
        onDrag={isEditable ? drag : undefined}
        onMoveBy={moveStopBy}
      />
    );
  }

  return (
    <DraggableFlatList
      data={droppedRows ?? rows}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      windowSize={7}
      activationDistance={PAN_ACTIVATION_DISTANCE[rowsAtDragBegin === rows ? 'lifted' : 'idle']}
      autoscrollThreshold={AUTOSCROLL_THRESHOLD}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => haptics.playImpact()}
      onDragEnd={handleDragEnd}
      onViewableItemsChanged={handleViewableItemsChanged}
      containerStyle={styles.fill}
      style={styles.fill}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
