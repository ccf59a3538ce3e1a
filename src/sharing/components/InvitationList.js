import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import VerifyEmailBanner from '../../account/components/VerifyEmailBanner.js';
import { useSession } from '../../account/hooks/useSession.js';
import { useServices } from '../../core/ServicesContext.js';
import { useIsOffline } from '../../trips/sync/useIsOffline.js';
import Banner from '../../ui/Banner.js';
import Card from '../../ui/Card.js';
import ListRow from '../../ui/ListRow.js';
import Section from '../../ui/Section.js';
import { useFocusedRequest } from '../hooks/useFocusedRequest.js';
import Avatar from './Avatar.js';
import InvitationCard from './InvitationCard.js';

function OpenInvitations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharingService } = useServices();
  const isOffline = useIsOffline();
  const { data, error, reloadData } = useFocusedRequest(sharingService.listInvitations);
  const { invitations = [], joinRequests = [] } = data ?? {};

  return (
    <>
      {error && !isOffline && (
        <Banner
          message={t('sharing.invitations.loadFailed')}
          actionLabel={t('common.retry')}
          onAction={reloadData}
        />
      )}
      {invitations.length > 0 && (
        <Section title={t('sharing.invitations.title')}>
          {invitations.map((invitation) => (
            <InvitationCard key={invitation.tripId} invitation={invitation} onAnswer={reloadData} />
          ))}
        </Section>
      )}
      {joinRequests.length > 0 && (
        <Section title={t('sharing.requests.title')}>
          <Card isList>
            {joinRequests.map(({ tripId, title, userId, displayName }) => (
              <ListRow
                key={`${tripId}:${userId}`}
                leading={<Avatar name={displayName} />}
                title={t('sharing.requests.summary', { name: displayName })}
                subtitle={title}
                onPress={() => navigation.navigate('ShareTrip', { tripId })}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

/** The top of the Trips tab: invitations to the user, and requests to join the user's trips. */
export default function InvitationList() {
  const { user } = useSession();
  if (!user) return null;
  return (
    <>
      <VerifyEmailBanner />
      {/* The answer depends on the account and its verification, so a change starts afresh. */}
      <OpenInvitations key={`${user.uid}:${user.isEmailVerified}`} />
    </>
  );
}
