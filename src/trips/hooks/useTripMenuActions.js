import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canEditStops, canManageTrip, MAX_TITLE_LENGTH } from '../../../functions/domain/trip.js';
import { useServices } from '../../core/ServicesContext.js';
import { useConfirmation } from '../../ui/useConfirmation.js';
import { useSnackbar } from '../../ui/useSnackbar.js';
import { useExportGpx } from '../gpx/useExportGpx.js';
import { useErrorSnackbar } from './useErrorSnackbar.js';
import { truncateText } from '../services/truncateText.js';

/** Returns the ActionMenu actions that the user's role allows on `trip`. */
export function useTripMenuActions(trip) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripService } = useServices();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const exportGpx = useExportGpx();
  const isOwner = canManageTrip(trip.role);

  async function duplicateTrip() {
    const suffixLength = t('trip.copyTitle', { title: '' }).length;
    const title = t('trip.copyTitle', {
      title: truncateText(trip.title, MAX_TITLE_LENGTH - suffixLength, ''),
    });
    const copyId = await tripService.duplicateTrip(trip.id, { title });
    if (navigation.isFocused()) navigation.replace('Trip', { tripId: copyId });
    showSnackbar({ message: t('trip.duplicated') });
  }

  async function deleteTrip() {
    const isConfirmed = await requestConfirmation({
      title: t('trip.deleteTitle', { title: trip.title }),
      message: t('trip.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await tripService.deleteTrip(trip.id);
    showSnackbar({ message: t('trip.deleted', { name: trip.title }) });
  }

  return [
    {
      label: isOwner ? t('tripForm.editTitle') : t('tripForm.detailsTitle'),
      icon: isOwner ? 'create-outline' : 'information-circle-outline',
      onPress: () => navigation.navigate('EditTrip', { tripId: trip.id }),
    },
    {
      label: t('trip.duplicate'),
      icon: 'copy-outline',
      onPress: () => duplicateTrip().catch(showError),
    },
    canEditStops(trip.role) && {
      label: t('gpx.title'),
      icon: 'download-outline',
      onPress: () => navigation.navigate('ImportGpx', { tripId: trip.id }),
    },
    trip.stops.length > 0 && {
      label: t('trip.exportGpx'),
      icon: 'document-outline',
      onPress: () => exportGpx(trip),
    },
    isOwner && {
      label: t('trip.delete'),
      icon: 'trash-outline',
      isDanger: true,
      onPress: () => deleteTrip().catch(showError),
    },
  ].filter(Boolean);
}
