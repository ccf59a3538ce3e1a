import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import { getErrorMessage } from '../../core/errors.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Button from '../../ui/Button.js';
import ListRow from '../../ui/ListRow.js';
import { useConfirmation } from '../../ui/useConfirmation.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_DISPLAYED_MEGABYTES = 0.1;

export default function PlaceCacheRow() {
  const { t } = useTranslation();
  const { placeRepository } = useServices();
  const { formatNumber } = useFormatters();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const [{ placeCount, byteCount }, setCacheSize] = useState({ placeCount: 0, byteCount: 0 });

  const loadCacheSize = useCallback(() => {
    placeRepository.getCacheSize().then(setCacheSize, console.warn);
  }, [placeRepository]);
  useFocusEffect(loadCacheSize);

  async function clearCache() {
    const isConfirmed = await requestConfirmation({
      title: t('profile.cache.confirmTitle'),
      message: t('profile.cache.confirmMessage'),
      confirmLabel: t('profile.cache.clear'),
    });
    if (!isConfirmed) return;
    try {
      await placeRepository.clearCache();
    } catch (error) {
      showSnackbar({ message: getErrorMessage(t, error) });
    }
    loadCacheSize();
  }

  const size = t('profile.cache.size', {
    count: placeCount,
    formattedCount: formatNumber(placeCount),
    megabytes: formatNumber(Math.max(byteCount / BYTES_PER_MEGABYTE, MIN_DISPLAYED_MEGABYTES), 1),
  });
  const hasPlaces = placeCount > 0;
  return (
    <ListRow
      icon="cloud-download-outline"
      title={t('profile.cache.title')}
      subtitle={hasPlaces ? size : t('profile.cache.empty')}
      trailing={
        hasPlaces && (
          <Button variant="tonal" label={t('profile.cache.clear')} onPress={clearCache} />
        )
      }
    />
  );
}
