import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AccountIntro from '../../account/components/AccountIntro.js';
import { useSession } from '../../account/hooks/useSession.js';
import Banner from '../../ui/Banner.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import Row from '../../ui/Row.js';

export default function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { endReason } = useSession();
  return (
    <Card>
      {endReason === 'revoked' && (
        <Banner title={t('account.revoked.title')} message={t('account.revoked.message')} />
      )}
      <AccountIntro />
      <Row isWrapping>
        <Button
          label={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.button}
        />
        <Button
          variant="tonal"
          label={t('account.signUp')}
          onPress={() => navigation.navigate('SignIn', { isSignUp: true })}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
