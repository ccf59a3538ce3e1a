import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useServices } from '../../core/ServicesContext.js';
import { getErrorMessage } from '../../core/errors.js';
import { useAsyncAction } from '../../core/useAsyncAction.js';
import { useIsConnected } from '../../core/useIsConnected.js';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import Banner from '../../ui/Banner.js';
import Text from '../../ui/Text.js';
import { useTheme } from '../../ui/theme/theme.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useSnackbar } from '../../ui/useSnackbar.js';
import { useFavouriteActions } from '../hooks/useFavouriteActions.js';
import { sortByDistance } from '../services/listFavourites.js';
import FavouriteRow from './FavouriteRow.js';

function ListHeader({ isSortedByDistance }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  return (
    <>
      {!isConnected && (
        <Banner
          icon="cloud-offline-outline"
          title={t('common.offline')}
          message={t('sync.offlineMessage')}
          style={styles.banner}
        />
      )}
      <Text role="heading" variant="secondaryStrong" color="textMuted">
        {isSortedByDistance ? t('favourites.nearestFirst') : t('favourites.newestFirst')}
      </Text>
    </>
  );
}

export default function FavouriteList({ favourites }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { favouriteService } = useServices();
  const { position } = useDevicePosition();
  const { removePlace } = useFavouriteActions();
  const showSnackbar = useSnackbar();

  const sortedFavourites = useMemo(
    () => (position ? sortByDistance(favourites, position) : favourites),
    [favourites, position],
  );
  const openPlace = useCallback(
    (place) => navigation.navigate('PlaceDetail', { place }),
    [navigation],
  );
  const refresh = useAsyncAction(() =>
    favouriteService
      .refreshFavourites()
      .catch((error) => showSnackbar({ message: getErrorMessage(t, error) })),
  );

  return (
    <FlatList
      data={sortedFavourites}
      // Every mounted row renders again on a position fix, also while another tab is shown.
      windowSize={5}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place, isPlaceRemoved } }) => (
        <FavouriteRow
          place={place}
          isPlaceRemoved={isPlaceRemoved}
          onOpen={openPlace}
          onRemove={removePlace}
        />
      )}
      ListHeaderComponent={<ListHeader isSortedByDistance={position !== null} />}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          tintColor={colors.textMuted}
          onRefresh={refresh.runAction}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
  banner: { marginBottom: SPACING.lg },
});
