import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import { useAsyncAction } from '../../core/useAsyncAction.js';
import Banner from '../../ui/Banner.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import ErrorBanner from '../../ui/ErrorBanner.js';
import Text from '../../ui/Text.js';
import NoteLinkRow from '../components/NoteLinkRow.js';

/** The export state of an approved suggestion, and the action that the state allows. */
export default function ExportFooter({
  suggestion: { id, osmExport, osmExportError, osmNoteUrl },
}) {
  const { t } = useTranslation();
  const { suggestionService } = useServices();
  const { runAction, isPending, error } = useAsyncAction(() =>
    suggestionService.queueOsmExport(id),
  );

  if (osmExport === 'sent') {
    return (
      <Card isList>
        <NoteLinkRow url={osmNoteUrl} />
      </Card>
    );
  }

  if (osmExport === 'queued') {
    return <Button isLoading variant="tonal" label={t('suggestions.export.status.queued')} />;
  }

  const hasFailed = osmExport === 'failed';
  return (
    <>
      {hasFailed ? (
        <Banner tone="danger" message={t(`suggestions.export.errors.${osmExportError}`)} />
      ) : (
        <Text variant="secondary" color="textMuted" isCentered>
          {t('suggestions.export.hint')}
        </Text>
      )}
      <ErrorBanner error={error} />
      <Button
        icon={hasFailed ? 'refresh' : 'earth'}
        label={hasFailed ? t('common.retry') : t('suggestions.export.action')}
        isLoading={isPending}
        onPress={runAction}
      />
    </>
  );
}
