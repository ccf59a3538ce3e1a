import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useDevicePosition } from '../../places/position/useDevicePosition.js';
import IconButton from '../../ui/IconButton.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useFilters } from '../hooks/useFilters.js';
import { RESTING_LIST_INDEX } from '../hooks/useMapLayout.js';
import HiddenPlacesNote from './HiddenPlacesNote.js';
import ListMessage from './ListMessage.js';
import MapSheet from './MapSheet.js';
import MatchList from './MatchList.js';
import NearestEmptyState from './NearestEmptyState.js';

function NearestHeader({ categories, matchCount, isFromMapCenter }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.header}>
      <Row>
        <Text
          role="heading"
          variant="sheetTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {t(`nearest.title.${categories.length === 1 ? categories[0] : 'any'}`)}
        </Text>
        {matchCount > 0 && (
          <Text
            aria-live="polite"
            variant="secondary"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
          >
            {t('nearest.inView', { number: formatNumber(matchCount) })}
          </Text>
        )}
      </Row>
      {isFromMapCenter && (
        <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('nearest.fromMapCenter')}
        </Text>
      )}
    </View>
  );
}

function NearestResults({ nearest, load, onSelect, onSuggest }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { items, radiusMeters, searchStatus } = nearest;
  if (items.length === 0)
    return <NearestEmptyState nearest={nearest} load={load} onSuggest={onSuggest} />;
  return (
    <>
      <MatchList items={items} onSelect={onSelect} />
      <View style={styles.footer}>
        <Text variant="secondary" color="textMuted" isCentered>
          {t('nearest.radius', { distance: formatDistance(radiusMeters) })}
        </Text>
        {searchStatus !== 'idle' && (
          <Text variant="secondary" color="textMuted" isCentered>
            {searchStatus === 'loading'
              ? t('nearest.searchingFarther')
              : t('nearest.cannotSearchFarther')}
          </Text>
        )}
      </View>
    </>
  );
}

/** Lists `nearest`, from `useNearestPlaces`. For a screen reader it takes the place of the map. */
export default function NearestSheet({
  nearest,
  load,
  counts,
  hasNearMeButton,
  onSelect,
  onNearMe,
  onSuggest,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [filters] = useFilters();
  const { status } = useDevicePosition();
  const { hasList, isFromMapCenter } = nearest;

  return (
    <MapSheet
      restingIndex={RESTING_LIST_INDEX}
      accessory={
        hasNearMeButton && (
          <IconButton
            isFloating
            icon="locate"
            color="link"
            label={t('map.nearMe')}
            isLoading={status === 'locating'}
            onPress={onNearMe}
            style={styles.nearMe}
          />
        )
      }
      scrollKey={JSON.stringify(filters)}
      header={
        <NearestHeader
          categories={filters.categories}
          matchCount={counts?.matchCount}
          isFromMapCenter={hasList && isFromMapCenter}
        />
      }
      {...sheetProps}
    >
      <HiddenPlacesNote count={counts?.unknownCount} style={styles.note} />
      {hasList ? (
        <NearestResults nearest={nearest} load={load} onSelect={onSelect} onSuggest={onSuggest} />
      ) : (
        <ListMessage
          icon="navigate"
          title={t('nearest.start.title')}
          message={t('nearest.start.message')}
          actionLabel={t('nearest.start.action')}
          onAction={onNearMe}
        />
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 2, paddingBottom: 2, pointerEvents: 'none' },
  title: { flex: 1 },
  nearMe: { width: 48, height: 48 },
  note: { paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.sm },
});
