import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import Card from '../../ui/Card.js';
import Section from '../../ui/Section.js';
import { useConfirmation } from '../../ui/useConfirmation.js';
import ActionButton from './ActionButton.js';
import NeedsConnectionBanner from './NeedsConnectionBanner.js';
import PersonRow from './PersonRow.js';

/** A viewer's or editor's view: who is on the trip, and Leave. */
export default function MemberSharing({ trip, userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharingService, tripService } = useServices();
  const requestConfirmation = useConfirmation();

  async function leaveTrip() {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.leave.title'),
      message: t('sharing.leave.message'),
      confirmLabel: t('sharing.leave.action'),
    });
    if (!isConfirmed) return;
    await tripService.flushTrip(trip.id);
    await sharingService.leaveTrip(trip.id);
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Trips' });
  }

  return (
    <>
      <NeedsConnectionBanner />
      <Section hint={t('sharing.people.ownerOnly')}>
        <Card isList>
          {trip.memberIds.map((memberId) => {
            const name = trip.memberNames[memberId];
            const title = memberId === userId ? t('sharing.people.you', { name }) : name;
            return <PersonRow key={memberId} title={title} role={trip.memberRoles[memberId]} />;
          })}
        </Card>
      </Section>
      <ActionButton
        variant="danger"
        icon="exit-outline"
        label={t('sharing.leave.action')}
        action={leaveTrip}
      />
    </>
  );
}
