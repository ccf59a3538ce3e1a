import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Banner from '../../ui/Banner.js';
import { FLOATING_SHADOW, SPACING } from '../../ui/theme/tokens.js';
import CategoryChips from './CategoryChips.js';
import SearchField from './SearchField.js';
import TopScrim from './TopScrim.js';

const SCRIM_HEIGHT = 140;

/**
 * What floats at the top of the map: search, chips, the offline banner and the notices in
 * `children`. `isCompact` leaves only the offline banner.
 */
export default function MapHeader({ isCompact, isOffline, onOpenSearch, onOpenFilters, children }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      <TopScrim height={top + (isCompact ? SPACING.lg : SCRIM_HEIGHT)} />
      <View style={[styles.controls, isCompact && styles.hidden]}>
        <SearchField onPress={onOpenSearch} />
        <CategoryChips onOpenFilters={onOpenFilters} />
      </View>
      <View style={styles.notices}>
        {isOffline && (
          <Banner
            icon="cloud-offline-outline"
            title={t('common.offline')}
            message={isCompact ? undefined : t('map.offlineMessage')}
            maxFontSizeMultiplier={1.4}
            style={styles.banner}
          />
        )}
        {!isCompact && children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  controls: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  banner: { boxShadow: FLOATING_SHADOW },
});
