import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canEditStops } from '../../../../functions/domain/trip.js';
import { CONFLICT_REASONS } from '../../../../functions/domain/tripOperations.js';
import { useServices } from '../../../core/ServicesContext.js';
import { useAsyncAction } from '../../../core/useAsyncAction.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/Card.js';
import ErrorBanner from '../../../ui/ErrorBanner.js';
import Icon from '../../../ui/Icon.js';
import Row from '../../../ui/Row.js';
import Text from '../../../ui/Text.js';
import { useConfirmation } from '../../../ui/useConfirmation.js';
import { useSnackbar } from '../../../ui/useSnackbar.js';
import { getTargetRow, isRowConflict, summarizeChanges } from '../conflicts.js';
import { useDescribeFields } from '../useDescribeFields.js';
import { useTrip } from '../useTrip.js';
import ConflictVersions from './ConflictVersions.js';

function getChoices(t, reason) {
  if (reason === CONFLICT_REASONS.editedElsewhere) {
    return {
      discard: { label: t('sync.keep'), variant: 'primary' },
      reapply: { label: t('sync.deleteAnyway'), variant: 'danger' },
    };
  }
  const label = reason === CONFLICT_REASONS.stopDeleted ? t('sync.restore') : t('common.retry');
  return { discard: { label: t('sync.discard'), variant: 'danger' }, reapply: { label } };
}

/** One conflict of `listConflicts`: what happened, both versions, and the choices. */
export default function ConflictCard({ conflict }) {
  const { t } = useTranslation();
  const { adapters, tripService } = useServices();
  const { trip } = useTrip(conflict.tripId);
  const describeFields = useDescribeFields();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { runAction, isPending, error } = useAsyncAction((action) => action());

  const { reason, operations } = conflict;
  const changes = summarizeChanges(operations);
  const hasText = changes.some((change) => describeFields(change).length > 0);
  const choices = getChoices(t, reason);
  const row = trip && isRowConflict(reason) && getTargetRow(trip, operations[0]);

  async function copyText() {
    const paragraphs = changes.map((change) => {
      const lines = describeFields(change).map((entry) => t('sync.fieldLine', entry));
      return [change.name, ...lines].join('\n');
    });
    await adapters.clipboard.copyText(paragraphs.join('\n\n'));
    showSnackbar({ message: t('sync.copied') });
  }

  async function discardChanges() {
    const dialog = {
      title: t('unsavedInput.title'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
    };
    if (!hasText || (await requestConfirmation(dialog)))
      await tripService.discardConflict(conflict);
  }

  return (
    <Card>
      <Row gap={10} style={styles.header}>
        <Icon name="alert-circle" size={22} color="danger" />
        <View style={styles.headerTexts}>
          <Text role="heading" variant="rowTitle">
            {trip?.title ?? operations.at(-1).tripTitle}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t(`errors.${reason}`)}
          </Text>
        </View>
      </Row>
      <ConflictVersions changes={changes} row={row} />
      <ErrorBanner error={error} />
      <Row isWrapping>
        {hasText && (
          <Button
            variant="tonal"
            icon="copy-outline"
            label={t('sync.copyText')}
            style={styles.button}
            onPress={() => runAction(copyText)}
          />
        )}
        <Button
          {...choices.discard}
          isDisabled={isPending}
          style={styles.button}
          onPress={() => runAction(discardChanges)}
        />
        {canEditStops(trip?.role) && (
          <Button
            {...choices.reapply}
            isDisabled={isPending}
            style={styles.button}
            onPress={() => runAction(() => tripService.reapplyConflict(conflict))}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  headerTexts: { flex: 1, gap: 2 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
