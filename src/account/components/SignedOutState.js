import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';

/** Replaces an account's data on a screen that was open when the session ended. */
export default function SignedOutState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="log-out"
      tone="warning"
      title={t('account.revoked.title')}
      message={t('account.revoked.message')}
    >
      <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
