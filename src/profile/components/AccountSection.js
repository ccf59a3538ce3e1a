import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../core/ServicesContext.js';
import { useAsyncAction } from '../../core/useAsyncAction.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Card from '../../ui/Card.js';
import ErrorBanner from '../../ui/ErrorBanner.js';
import ListRow from '../../ui/ListRow.js';
import Section from '../../ui/Section.js';
import { useTheme } from '../../ui/theme/theme.js';
import { useConfirmation } from '../../ui/useConfirmation.js';

export default function AccountSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { accountService, operationQueue } = useServices();
  const requestConfirmation = useConfirmation();
  const unsyncedCount = useStore(operationQueue.store, ({ operations }) => operations.length);
  const signOut = useAsyncAction(accountService.signOut);

  async function confirmAndSignOut() {
    const canSignOut =
      unsyncedCount === 0 ||
      (await requestConfirmation({
        title: t('account.signOut.title'),
        message: t('account.signOut.message', { count: unsyncedCount }),
        confirmLabel: t('account.signOut.action'),
      }));
    if (canSignOut) await signOut.runAction();
  }

  return (
    <Section title={t('account.title')}>
      <ErrorBanner error={signOut.error} />
      <Card isList>
        {unsyncedCount > 0 && (
          <ListRow
            icon="time-outline"
            title={t('profile.unsyncedChanges')}
            value={formatNumber(unsyncedCount)}
            onPress={() => navigation.navigate('SyncStatus', {})}
          />
        )}
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          trailing={signOut.isPending && <ActivityIndicator color={colors.textMuted} />}
          aria-busy={signOut.isPending}
          onPress={confirmAndSignOut}
        />
        <ListRow
          isDanger
          icon="trash-outline"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Section>
  );
}
