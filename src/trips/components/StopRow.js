import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import Icon from '../../ui/Icon.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { createStyles } from '../../ui/theme/theme.js';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/tokens.js';
import StopCardContent from './StopCardContent.js';
import StopNumber, { STOP_NUMBER_SIZE } from './StopNumber.js';

const DRAG_DELAY_MS = 120;
const ROW_OFFSETS = { moveUp: -1, moveDown: 1 };

function Leg({ distanceMeters, isHidden }) {
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  return (
    <Row gap={SPACING.md} style={[styles.leg, isHidden && styles.hidden]}>
      <View style={styles.dots}>
        <View style={styles.dot} />
        <View style={styles.dot} />
        <View style={styles.dot} />
      </View>
      <Text variant="tag" color="textMuted" style={styles.legText}>
        {formatDistance(distanceMeters)}
      </Text>
    </Row>
  );
}

/**
 * One stop of the timeline and the leg to the next. It is memoised, so every prop is a primitive or
 * keeps its identity. `onDrag` is absent when the user cannot reorder.
 */
function StopRow({
  stop,
  number,
  distanceToNextMeters,
  currency,
  amenities,
  isDragged,
  canMoveUp,
  canMoveDown,
  onOpen,
  onDrag,
  onMoveBy,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const moveActions = [
    canMoveUp && { name: 'moveUp', label: t('stop.moveUp') },
    canMoveDown && { name: 'moveDown', label: t('stop.moveDown') },
  ];

  return (
    <View style={styles.row}>
      <Row gap={SPACING.md}>
        <StopNumber number={number} />
        <View style={[styles.card, isDragged && styles.draggedCard]}>
          <StopCardContent
            {...{ stop, number, currency, amenities }}
            accessibilityActions={moveActions.filter(Boolean)}
            onAccessibilityAction={({ nativeEvent }) =>
              onMoveBy(stop, ROW_OFFSETS[nativeEvent.actionName])
            }
            onPress={() => onOpen(stop)}
            onLongPress={onDrag}
            style={[styles.content, !onDrag && styles.contentWithoutHandle]}
          />
          {onDrag && (
            <Pressable
              aria-hidden
              accessible={false}
              delayLongPress={DRAG_DELAY_MS}
              onLongPress={onDrag}
              style={styles.handle}
            >
              <Icon name="reorder-two" color="textMuted" />
            </Pressable>
          )}
        </View>
      </Row>
      {distanceToNextMeters !== null && (
        <Leg distanceMeters={distanceToNextMeters} isHidden={isDragged} />
      )}
    </View>
  );
}

export default memo(StopRow);

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg },
  card: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  draggedCard: { borderColor: colors.link, boxShadow: FLOATING_SHADOW },
  content: { flex: 1, paddingVertical: 10, paddingStart: SPACING.md },
  contentWithoutHandle: { paddingEnd: SPACING.md },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  leg: { paddingVertical: SPACING.xs },
  legText: { paddingStart: SPACING.md },
  dots: { width: STOP_NUMBER_SIZE, alignItems: 'center', gap: 3 },
  dot: { width: 3, height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.fieldBorder },
  hidden: { opacity: 0 },
}));
