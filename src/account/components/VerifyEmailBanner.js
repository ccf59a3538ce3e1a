import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../core/ServicesContext.js';
import { useAsyncAction } from '../../core/useAsyncAction.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import ErrorBanner from '../../ui/ErrorBanner.js';
import Icon from '../../ui/Icon.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useSnackbar } from '../../ui/useSnackbar.js';
import { useSession } from '../hooks/useSession.js';

/** Asks a signed-in traveler to verify their address. Renders nothing once they have. */
export default function VerifyEmailBanner({ style }) {
  const { t } = useTranslation();
  const { accountService, sessionStore } = useServices();
  const { user } = useSession();
  const showSnackbar = useSnackbar();

  const resend = useAsyncAction(async () => {
    await accountService.sendVerificationEmail();
    showSnackbar({ message: t('account.verification.sent') });
  });
  const check = useAsyncAction(async () => {
    await accountService.refreshClaims();
    const isVerified = sessionStore.getState().user?.isEmailVerified;
    showSnackbar({
      message: isVerified ? t('account.verification.done') : t('account.verification.notYet'),
    });
  });

  if (!user || user.isEmailVerified) return null;
  return (
    <Card style={style}>
      <Row gap={SPACING.md} style={styles.header}>
        <Icon name="mail-unread-outline" size={22} color="warning" />
        <View style={styles.texts}>
          <Text variant="rowTitle">{t('account.verification.title')}</Text>
          <Text variant="secondary" color="textMuted">
            {t('account.verification.message', { email: user.email })}
          </Text>
        </View>
      </Row>
      <ErrorBanner error={check.error ?? resend.error} />
      <Row isWrapping>
        <Button
          variant="tonal"
          label={t('account.verification.check')}
          isLoading={check.isPending}
          onPress={check.runAction}
          style={styles.button}
        />
        <Button
          variant="neutral"
          label={t('account.sendAgain')}
          isLoading={resend.isPending}
          onPress={resend.runAction}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2 },
  button: { flexGrow: 1 },
});
