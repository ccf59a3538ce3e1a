import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '../../account/hooks/useRequireAccount.js';
import Button from '../../ui/Button.js';
import { useFavouriteActions } from '../hooks/useFavouriteActions.js';
import { useFavouriteIds } from '../hooks/useFavouriteIds.js';

/** Saves `place`, after sign-in for a guest, or removes it from the favourites. */
export default function FavouriteButton({ place, style }) {
  const { t } = useTranslation();
  const isSaved = useFavouriteIds().has(place.id);
  const requireAccount = useRequireAccount();
  const { savePlace, removePlace } = useFavouriteActions();
  return (
    <Button
      variant="tonal"
      icon={isSaved ? 'heart' : 'heart-outline'}
      label={isSaved ? t('favourites.saved') : t('common.save')}
      aria-selected={isSaved}
      onPress={() => (isSaved ? removePlace(place.id) : requireAccount(() => savePlace(place)))}
      style={style}
    />
  );
}
