import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '../../account/hooks/useRequireAccount.js';
import { useSession } from '../../account/hooks/useSession.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import Screen from '../../ui/Screen.js';

/** Renders `children` for a signed-in traveler. A guest is sent to sign-in and then returns here. */
export default function AccountGate({ title, children }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const requireAccount = useRequireAccount();
  useEffect(() => {
    requireAccount(() => {});
  }, [requireAccount]);

  if (user) return children;
  return (
    <Screen title={title}>
      <EmptyState
        icon="material:map-marker-plus"
        categories={['toilet', 'water', 'campsite']}
        title={t('suggestions.mine.emptyTitle')}
        message={t('errors.sign-in-required')}
      >
        <Button label={t('account.signIn')} onPress={() => requireAccount(() => {})} />
      </EmptyState>
    </Screen>
  );
}
