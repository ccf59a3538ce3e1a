import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_GPX_MEGABYTES, MAX_WAYPOINT_COUNT } from '../../../functions/domain/gpx/parseGpx.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import Screen from '../../ui/Screen.js';
import Skeleton from '../../ui/Skeleton.js';
import Text from '../../ui/Text.js';
import GpxImportForm from './components/GpxImportForm.js';
import { useGpxFile } from './useGpxFile.js';

function getFileErrorMessage(t, { code, details }) {
  return t([`gpx.errors.${code}`, 'gpx.errors.unreadable'], { ...details });
}

/** Imports a GPX file into a new trip or an existing one, by default `route.params.tripId`. */
export default function ImportGpxScreen({ route }) {
  const { t } = useTranslation();
  const { fileName, isReading, preview, error, pickFile } = useGpxFile();
  const initialTripId = route.params?.tripId ?? null;
  const [draft, setDraft] = useState({ tripId: initialTripId, title: null });

  function pickAnotherFile(currentDraft) {
    setDraft(currentDraft);
    pickFile();
  }

  if (preview) {
    return (
      <GpxImportForm
        preview={preview}
        initialTripId={initialTripId}
        draft={draft}
        onPickFile={pickAnotherFile}
      />
    );
  }

  const limits = { maxCount: MAX_WAYPOINT_COUNT, maxMegabytes: MAX_GPX_MEGABYTES };
  return (
    <Screen title={t('gpx.title')}>
      {isReading && <Skeleton rowCount={5} />}
      {error && (
        <EmptyState
          icon="document-text"
          tone="danger"
          title={t('gpx.errorTitle')}
          message={getFileErrorMessage(t, error)}
        >
          <Text variant="secondary" color="textMuted" isCentered>
            {fileName}
          </Text>
          <Button label={t('gpx.chooseAnotherFile')} onPress={pickFile} />
        </EmptyState>
      )}
      {!isReading && !error && (
        <EmptyState
          icon="material:map-marker-path"
          categories={['campsite', 'water', 'fuel']}
          title={t('gpx.introTitle')}
          message={t('gpx.introMessage', limits)}
        >
          <Button icon="folder-open-outline" label={t('gpx.chooseFile')} onPress={pickFile} />
        </EmptyState>
      )}
    </Screen>
  );
}
