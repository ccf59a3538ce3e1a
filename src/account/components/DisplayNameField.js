import { useTranslation } from 'react-i18next';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../functions/domain/account.js';
import FormTextField from '../../ui/FormTextField.js';

/** The `displayName` field of a form. */
export default function DisplayNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('account.name')}
      hint={t('account.nameHint')}
      getErrorText={() => t('account.validation.nameRequired')}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
