import { useTranslation } from 'react-i18next';
import FormTextField from '../../ui/FormTextField.js';

/** The `email` field of a form. */
export default function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('account.email')}
      getErrorText={() => t('account.validation.emailInvalid')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
