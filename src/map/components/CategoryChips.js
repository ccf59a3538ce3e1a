import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CATEGORIES } from '../../../functions/domain/categories.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import Chip from '../../ui/Chip.js';
import { SPACING } from '../../ui/theme/tokens.js';
import { useFilters } from '../hooks/useFilters.js';
import { countFilters, toggleValue } from '../services/filterChoices.js';

/**
 * The Filters chip and one chip a category; a tap chooses that category alone, or clears it.
 * Categories chosen on another screen move to the front, so no filter is active out of sight.
 */
export default function CategoryChips({ onOpenFilters }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [filters, setFilters] = useFilters();
  const [leadingCategories, setLeadingCategories] = useState(filters.categories);
  const [tappedCategory, setTappedCategory] = useState(null);
  if (
    filters.categories.some(
      (category) => category !== tappedCategory && !leadingCategories.includes(category),
    )
  ) {
    setLeadingCategories(filters.categories);
  }
  const filterCount = countFilters(filters);

  function toggleCategory(category) {
    setTappedCategory(category);
    const isSelected = filters.categories.includes(category);
    setFilters({
      ...filters,
      categories: isSelected ? toggleValue(filters.categories, category) : [category],
    });
  }

  return (
    <ScrollView
      key={leadingCategories.join()}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        isFloating
        icon="options-outline"
        label={t('filters.title')}
        aria-label={
          filterCount > 0
            ? t('filters.chipLabel', { number: formatNumber(filterCount) })
            : t('filters.title')
        }
        count={filterCount}
        onPress={onOpenFilters}
      />
      {[...new Set([...leadingCategories, ...CATEGORIES])].map((category) => (
        <Chip
          key={category}
          isFloating
          category={category}
          label={t(`categories.${category}`)}
          isSelected={filters.categories.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0 },
  // The vertical padding keeps the scroll view from clipping the chips' shadows.
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
