import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/ServicesContext.js';
import { getErrorMessage } from '../../core/errors.js';
import { useSnackbar } from '../../ui/useSnackbar.js';

/** Returns `savePlace(place)` and `removePlace(placeId)`, which report their result in a snackbar. */
export function useFavouriteActions() {
  const { t } = useTranslation();
  const { adapters, favouriteService, favouriteStore } = useServices();
  const showSnackbar = useSnackbar();

  return useMemo(() => {
    const showError = (error) => showSnackbar({ message: getErrorMessage(t, error) });

    async function savePlace(place) {
      await favouriteService.saveFavourite({ place });
      adapters.haptics.playSuccess();
      showSnackbar({ message: t('favourites.savedMessage') });
    }

    async function removePlace(placeId) {
      const favourite = favouriteStore
        .getState()
        .favourites.find(({ place }) => place.id === placeId);
      if (!favourite) return;
      await favouriteService.removeFavourite(placeId);
      showSnackbar({
        message: t('favourites.removedMessage'),
        onUndo: () => favouriteService.saveFavourite(favourite).catch(showError),
      });
    }

    return {
      savePlace: (place) => savePlace(place).catch(showError),
      removePlace: (placeId) => removePlace(placeId).catch(showError),
    };
  }, [t, adapters, favouriteService, favouriteStore, showSnackbar]);
}
