import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import Icon from '../../ui/Icon.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens.js';
import { useTripDates } from '../hooks/useTripDates.js';

/** The heading of a day in the timeline. A day without stops has `onAddStop(date)`. */
function DayHeading({ date, totalCost, currency, isOutOfRange, onAddStop }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatDay } = useTripDates();
  const title = date ? formatDay(date) : t('stop.noDate');
  return (
    <Row style={styles.heading}>
      <Row isWrapping style={styles.titles}>
        <Text role="heading" variant="bodyStrong" color={onAddStop ? 'textMuted' : 'text'}>
          {title}
        </Text>
        {isOutOfRange && (
          <Tag tone="warning" icon="alert-circle-outline" label={t('stop.outsideTripDates')} />
        )}
      </Row>
      {totalCost !== null && (
        <Text variant="secondary" color="textMuted">
          {formatMoney(totalCost, currency)}
        </Text>
      )}
      {onAddStop && (
        <Touchable
          aria-label={t('trip.addStopOn', { date: title })}
          onPress={() => onAddStop(date)}
          style={styles.addButton}
        >
          <Icon name="add" size={16} color="link" />
          <Text variant="secondaryStrong" color="link">
            {t('common.add')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export default memo(DayHeading);

const styles = StyleSheet.create({
  heading: { minHeight: 36, paddingHorizontal: SPACING.lg },
  titles: { flex: 1, paddingVertical: SPACING.xs, rowGap: 2 },
  addButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingStart: SPACING.md,
  },
});
