import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useTripDates } from '../hooks/useTripDates.js';
import { groupTrips } from '../services/groupTrips.js';

/** Lists `trips` under the headings of `groupTrips`. Other props go to the SectionList. */
export default function TripSectionList({ trips, renderTrip, bottomPadding, ...listProps }) {
  const { t } = useTranslation();
  const { today } = useTripDates();
  return (
    <SectionList
      sections={groupTrips(trips, today)}
      renderItem={({ item }) => renderTrip(item)}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="secondaryStrong" color="textMuted" style={styles.heading}>
          {t(`tripList.groups.${section.key}`)}
        </Text>
      )}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  heading: { paddingVertical: SPACING.sm },
});
