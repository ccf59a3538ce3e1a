import { useTranslation } from 'react-i18next';
import VerifyEmailBanner from '../account/components/VerifyEmailBanner.js';
import { useSession } from '../account/hooks/useSession.js';
import Screen from '../ui/Screen.js';
import AccountSection from './components/AccountSection.js';
import ContributionSection from './components/ContributionSection.js';
import DataSection from './components/DataSection.js';
import GuestCard from './components/GuestCard.js';
import SettingsSection from './components/SettingsSection.js';
import UserCard from './components/UserCard.js';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  // The key resets the scroll position, so that a sign-out shows the guest's card.
  return (
    <Screen key={user?.uid} isTab title={t('tabs.Profile')}>
      {user ? <UserCard user={user} /> : <GuestCard />}
      <VerifyEmailBanner />
      <ContributionSection user={user} />
      <SettingsSection />
      <DataSection />
      {user && <AccountSection />}
    </Screen>
  );
}
