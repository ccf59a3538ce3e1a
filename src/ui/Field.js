import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Text from './Text.js';
import { useIosAnnouncement } from './useIosAnnouncement.js';

/** Puts a `label` above a form control, and its `error`, `warning` or `hint` below. */
export default function Field({ label, isOptional, error, warning, hint, style, children }) {
  const { t } = useTranslation();
  const problem = error ?? warning;
  useIosAnnouncement(problem);
  return (
    <View style={[styles.field, style]}>
      {label && (
        <Text variant="secondaryStrong" color="textMuted">
          {isOptional ? t('common.optional', { label }) : label}
        </Text>
      )}
      {children}
      {problem && (
        <Text
          role="alert"
          aria-live="polite"
          variant="secondary"
          color={error ? 'danger' : 'warning'}
        >
          {problem}
        </Text>
      )}
      {hint && !problem && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
