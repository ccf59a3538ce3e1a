import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../core/useIsConnected.js';
import Card from '../../ui/Card.js';
import ErrorState from '../../ui/ErrorState.js';
import ListRow from '../../ui/ListRow.js';
import Section from '../../ui/Section.js';
import Skeleton from '../../ui/Skeleton.js';
import { useSharingSettings } from '../hooks/useSharingSettings.js';
import Avatar from './Avatar.js';
import InviteeRow from './InviteeRow.js';
import JoinRequestCard from './JoinRequestCard.js';
import MemberRow from './MemberRow.js';
import NeedsConnectionBanner from './NeedsConnectionBanner.js';
import NeedsConnectionState from './NeedsConnectionState.js';
import PersonRow from './PersonRow.js';
import ShareLinkCard from './ShareLinkCard.js';

/** The owner's view: the link, the join requests, the members and the invitations. */
export default function OwnerSharing({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const { link, members, error, retryLoad } = useSharingSettings(trip.id);

  if (!link || !members) {
    if (!isConnected) return <NeedsConnectionState />;
    return error ? <ErrorState error={error} onRetry={retryLoad} /> : <Skeleton rowCount={5} />;
  }

  const renderMembers = (status, Component) =>
    members
      .filter((member) => member.status === status)
      .sort((first, second) => first.createdAt - second.createdAt)
      .map((member) => <Component key={member.id} tripId={trip.id} member={member} />);
  const joinRequestCards = renderMembers('requested', JoinRequestCard);

  return (
    <>
      <NeedsConnectionBanner />
      {joinRequestCards.length > 0 && (
        <Section title={t('sharing.requests.title')}>{joinRequestCards}</Section>
      )}
      <Section title={t('sharing.link.title')}>
        <ShareLinkCard trip={trip} link={link} />
      </Section>
      <Section title={t('sharing.people.title')}>
        <Card isList>
          <ListRow
            leading={<Avatar icon="person-add-outline" />}
            title={t('sharing.invite.title')}
            onPress={() => navigation.navigate('InviteMember', { tripId: trip.id })}
          />
          <PersonRow
            title={t('sharing.people.you', { name: trip.memberNames[trip.ownerId] })}
            role="owner"
          />
          {renderMembers('accepted', MemberRow)}
          {renderMembers('invited', InviteeRow)}
        </Card>
      </Section>
    </>
  );
}
