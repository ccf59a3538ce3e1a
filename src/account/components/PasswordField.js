import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_PASSWORD_LENGTH } from '../../../functions/domain/account.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import FormTextField from '../../ui/FormTextField.js';
import IconButton from '../../ui/IconButton.js';
import { SPACING } from '../../ui/theme/tokens.js';

/** The `password` field of a form. `isNew` asks the password manager to generate one. */
export default function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isVisible, setIsVisible] = useState(false);
  const lengthHint = t('account.validation.passwordTooShort', {
    minLength: formatNumber(MIN_PASSWORD_LENGTH),
  });
  const invalidText = isNew ? lengthHint : t('account.validation.passwordRequired');
  return (
    <FormTextField
      name="password"
      label={t('account.password')}
      hint={isNew ? lengthHint : undefined}
      getErrorText={({ type, message }) => (type === 'server' ? message : invalidText)}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('account.hidePassword') : t('account.showPassword')}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginEnd: -SPACING.sm } });
