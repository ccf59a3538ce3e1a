import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../account/hooks/useSession.js';
import { logUnlessOffline } from '../account/services/accountErrors.js';
import { useServices } from '../core/ServicesContext.js';
import QueueGate from '../offline/QueueGate.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import ErrorState from '../ui/ErrorState.js';
import Screen from '../ui/Screen.js';
import Skeleton from '../ui/Skeleton.js';
import FavouriteList from './components/FavouriteList.js';

const ILLUSTRATION_CATEGORIES = ['campsite', 'water', 'toilet'];

export default function FavouriteListScreen({ navigation }) {
  const { t } = useTranslation();
  const { favouriteStore, favouriteService } = useServices();
  const { favourites, isComplete, loadError } = useStore(favouriteStore);
  const { user } = useSession();
  const hasFavourites = favourites.length > 0;

  function renderContent() {
    if (hasFavourites) return <FavouriteList favourites={favourites} />;
    if (user && !isComplete) {
      const reloadFavourites = () => favouriteService.refreshFavourites().catch(logUnlessOffline);
      return loadError ? (
        <ErrorState error={loadError} onRetry={reloadFavourites} />
      ) : (
        <Skeleton rowCount={5} />
      );
    }
    return (
      <EmptyState
        icon="heart"
        categories={ILLUSTRATION_CATEGORIES}
        title={t('favourites.emptyTitle')}
        message={t('favourites.emptyMessage')}
      >
        <Button label={t('favourites.openMap')} onPress={() => navigation.navigate('Map')} />
        {!user && (
          <Button
            variant="text"
            label={t('account.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <Screen isTab title={t('tabs.Favourites')} isScrollable={!hasFavourites}>
      <QueueGate>{renderContent()}</QueueGate>
    </Screen>
  );
}
