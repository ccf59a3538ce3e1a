import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../ui/Button.js';
import Row from '../../../ui/Row.js';
import Tag from '../../../ui/Tag.js';
import Text from '../../../ui/Text.js';
import { SPACING } from '../../../ui/theme/tokens.js';
import { useDescribeFields } from '../useDescribeFields.js';
import FieldList from './FieldList.js';

// An import queues up to 500 changes.
const PAGE_SIZE = 20;
const KIND_ICONS = {
  added: 'add',
  edited: 'pencil',
  moved: 'swap-vertical',
  deleted: 'trash-outline',
  restored: 'arrow-undo',
};

/** Lists the `changes` of `summarizeChanges`. `numberOfLines` shortens long texts. */
export default function ChangeList({ changes, numberOfLines }) {
  const { t } = useTranslation();
  const describeFields = useDescribeFields();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <View style={styles.list}>
      {changes.slice(0, visibleCount).map((change) => (
        <View key={change.entityId} style={styles.change}>
          <Row isWrapping style={styles.heading}>
            <Text selectable variant="bodyStrong" style={styles.name}>
              {change.name}
            </Text>
            <Tag icon={KIND_ICONS[change.kind]} label={t(`sync.kinds.${change.kind}`)} />
          </Row>
          <FieldList
            entries={describeFields(change).filter(({ text }) => text !== change.name)}
            numberOfLines={numberOfLines}
          />
        </View>
      ))}
      {changes.length > visibleCount && (
        <Button
          variant="text"
          label={t('trip.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  change: { gap: SPACING.xs },
  heading: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
