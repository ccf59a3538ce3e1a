import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../ui/Text.js';
import { createStyles } from '../../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../../ui/theme/tokens.js';
import { useDescribeFields } from '../useDescribeFields.js';
import ChangeList from './ChangeList.js';
import FieldList from './FieldList.js';

/** Shows the traveler's `changes` and, when the conflict is about one row, the server's `row`. */
export default function ConflictVersions({ changes, row }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const describeFields = useDescribeFields();
  return (
    <View style={styles.versions}>
      <View style={styles.version}>
        <Text variant="secondaryStrong" color="link">
          {t('sync.yourVersion')}
        </Text>
        <ChangeList changes={changes} />
      </View>
      {row && (
        <View style={styles.version}>
          <Text variant="secondaryStrong" color="textMuted">
            {row.deletedAt ? t('sync.deletedVersion') : t('sync.currentVersion')}
          </Text>
          <FieldList entries={describeFields({ fields: row, currency: changes[0].currency })} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  versions: { gap: SPACING.sm },
  version: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
}));
