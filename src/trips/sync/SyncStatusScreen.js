import { useTranslation } from 'react-i18next';
import SignedOutState from '../../account/components/SignedOutState.js';
import { useSession } from '../../account/hooks/useSession.js';
import { useServices } from '../../core/ServicesContext.js';
import { useAsyncAction } from '../../core/useAsyncAction.js';
import { useIsConnected } from '../../core/useIsConnected.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import EmptyState from '../../ui/EmptyState.js';
import ListRow from '../../ui/ListRow.js';
import Screen from '../../ui/Screen.js';
import Section from '../../ui/Section.js';
import Text from '../../ui/Text.js';
import OfflineBanner from '../components/OfflineBanner.js';
import ChangeList from './components/ChangeList.js';
import ConflictCard from './components/ConflictCard.js';
import { listConflicts, listPendingChanges } from './conflicts.js';
import { useIsOffline } from './useIsOffline.js';
import { useQueuedOperations } from './useQueuedOperations.js';

const PENDING_TEXT_LINE_COUNT = 3;

function PendingSection({ operations }) {
  const { t } = useTranslation();
  const accountChangeCount = operations.filter(({ tripId }) => !tripId).length;
  return (
    <Section title={t('sync.pendingTitle')} hint={t('sync.pendingHint')}>
      {listPendingChanges(operations).map(({ tripId, title, changes }) => (
        <Card key={tripId}>
          <Text role="heading" variant="secondaryStrong" color="link">
            {title}
          </Text>
          <ChangeList changes={changes} numberOfLines={PENDING_TEXT_LINE_COUNT} />
        </Card>
      ))}
      {accountChangeCount > 0 && (
        <Card isList>
          <ListRow
            icon="heart-outline"
            title={t('sync.accountChanges')}
            value={t('sync.badge.pending', { count: accountChangeCount })}
          />
        </Card>
      )}
    </Section>
  );
}

/** The conflicts and pending changes of the trip `route.params.tripId`, or of the whole account. */
export default function SyncStatusScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tripService } = useServices();
  const { user } = useSession();
  const operations = useQueuedOperations(route.params?.tripId);
  const isConnected = useIsConnected();
  const isOffline = useIsOffline();
  const flushAction = useAsyncAction(tripService.flushTrips);
  const conflicts = listConflicts(operations);
  const hasPending = operations.some(({ conflictReason }) => !conflictReason);

  if (!user) {
    return (
      <Screen title={t('sync.title')}>
        <SignedOutState />
      </Screen>
    );
  }

  const retryButton = hasPending && isConnected && isOffline && (
    <Button
      label={t('common.retry')}
      isLoading={flushAction.isPending}
      onPress={() => flushAction.runAction()}
    />
  );

  return (
    <Screen title={t('sync.title')} footer={retryButton}>
      {isOffline && <OfflineBanner />}
      {conflicts.length > 0 && (
        <Section title={t('sync.conflictsTitle')}>
          {conflicts.map((conflict) => (
            <ConflictCard key={conflict.key} conflict={conflict} />
          ))}
        </Section>
      )}
      {hasPending && <PendingSection operations={operations} />}
      {operations.length === 0 && (
        <EmptyState
          icon="cloud-done"
          tone="success"
          title={t('sync.syncedTitle')}
          message={t('sync.syncedMessage')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
