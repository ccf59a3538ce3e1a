import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import Icon from '../../ui/Icon.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { createStyles } from '../../ui/theme/theme.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens.js';
import { useIosAnnouncement } from '../../ui/useIosAnnouncement.js';
import { useOfflinePlaces } from '../hooks/useOfflinePlaces.js';

/** "Save for offline", with its progress and outcome. Pressing it on a saved trip renews it. */
export default function OfflinePlacesRow({ stops }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatInstantDate, formatNumber } = useFormatters();
  const { expiresAt, progress, failure, savePlaces } = useOfflinePlaces(stops);
  const isSaving = progress !== null;
  const isSaved = !isSaving && expiresAt !== null;
  const color = isSaved ? 'success' : 'link';

  const failureText = failure && t(`offlinePlaces.failures.${failure}`);
  useIosAnnouncement(failureText);

  function getLabel() {
    if (isSaving) return t('offlinePlaces.saving', { percent: formatNumber(progress * 100) });
    if (isSaved)
      return t('offlinePlaces.saved', { date: formatInstantDate(expiresAt, 'dayMonth') });
    return t('offlinePlaces.save');
  }

  return (
    <View>
      <Touchable
        aria-label={getLabel()}
        aria-busy={isSaving}
        onPress={isSaving ? undefined : savePlaces}
        style={styles.button}
      >
        <Icon
          name={isSaved ? 'checkmark-circle' : 'cloud-download-outline'}
          size={18}
          color={color}
        />
        <Text variant="secondaryStrong" color={color} style={styles.label}>
          {getLabel()}
        </Text>
      </Touchable>
      {failure && (
        <Text
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="warning"
          isCentered
          style={styles.failure}
        >
          {failureText}
        </Text>
      )}
      {isSaving && <View style={[styles.progress, { width: `${progress * 100}%` }]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
  failure: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  progress: { position: 'absolute', start: 0, bottom: 0, height: 3, backgroundColor: colors.link },
}));
