import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '../../account/hooks/useRequireAccount.js';
import { useSession } from '../../account/hooks/useSession.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import Screen from '../../ui/Screen.js';

/**
 * Renders `children` for a signed-in traveler. A guest is sent to sign-in and then returns here.
 * With `isForm`, `children` stay mounted when the session ends, so that no input is lost.
 */
export default function AccountGate({ title, isForm, children }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const requireAccount = useRequireAccount();
  useEffect(() => {
    requireAccount(() => {});
  }, [requireAccount]);

  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (user && !wasSignedIn) setWasSignedIn(true);

  if (user || (isForm && wasSignedIn)) return children;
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
