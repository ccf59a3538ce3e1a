import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from './theme/theme.js';
import { RADIUS, SPACING } from './theme/tokens.js';

/** Stands in for `rowCount` rows while they load. `thumbnailSize` makes the disc a square. */
export default function Skeleton({ rowCount = 3, thumbnailSize }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const thumbnailStyle = thumbnailSize && {
    width: thumbnailSize,
    height: thumbnailSize,
    borderRadius: RADIUS.field,
  };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={[styles.disc, thumbnailStyle]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  disc: { width: 40, height: 40, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '40%', height: 11, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  titleLine: { width: '70%', height: 14 },
}));
