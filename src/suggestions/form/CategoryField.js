import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { CATEGORIES } from '../../../functions/domain/categories.js';
import Card from '../../ui/Card.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import Field from '../../ui/Field.js';
import Icon from '../../ui/Icon.js';
import ListRow from '../../ui/ListRow.js';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';

const MIN_TILE_WIDTH = 104;

/** A grid of all categories that collapses to one row once a category is chosen. */
export default function CategoryField({ control }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { field } = useController({ control, name: 'category' });
  const [isExpanded, setIsExpanded] = useState(!field.value);

  function selectCategory(category) {
    field.onChange(category);
    setIsExpanded(false);
  }

  if (!isExpanded) {
    return (
      <Field label={t('suggestions.fields.category')}>
        <Card isList>
          <ListRow
            aria-label={t('suggestions.fields.category')}
            aria-valuetext={t(`category.${field.value}`)}
            leading={<CategoryDisc category={field.value} size={32} />}
            title={t(`category.${field.value}`)}
            trailing={<Icon name="chevron-down" size={16} color="textMuted" />}
            aria-expanded={false}
            onPress={() => setIsExpanded(true)}
          />
        </Card>
      </Field>
    );
  }

  return (
    <Field label={t('suggestions.form.categoryQuestion')}>
      <View
        role="radiogroup"
        aria-label={t('suggestions.form.categoryQuestion')}
        style={styles.grid}
      >
        {CATEGORIES.map((category) => (
          <Touchable
            key={category}
            role="radio"
            aria-checked={category === field.value}
            onPress={() => selectCategory(category)}
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * fontScale },
              category === field.value && styles.selectedTile,
            ]}
          >
            <CategoryDisc category={category} />
            <Text variant="secondaryStrong" isCentered>
              {t(`category.${category}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.link, backgroundColor: colors.primaryContainer },
}));
