import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import Icon from '../../ui/Icon.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';

/** Says how many places the filters hide only because their data is unknown. */
export default function HiddenPlacesNote({ count, style }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (!count) return null;
  return (
    <Row gap={6} style={style}>
      <Icon name="help-circle-outline" size={16} color="textMuted" />
      <Text variant="secondary" color="textMuted" style={styles.text}>
        {t('filters.hiddenUnknown', { count, number: formatNumber(count) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
