import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../ui/Banner.js';
import Button from '../../ui/Button.js';
import { useSession } from '../hooks/useSession.js';

/** Renders a form's footer. After the session ends it offers sign-in, and the input stays. */
export default function SessionFooter({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSession().user) return children;
  return (
    <>
      <Banner title={t('account.revoked.title')} message={t('account.revoked.message')} />
      <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </>
  );
}
