import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../functions/domain/categories.js';
import { CONDITIONS, EMPTY_FILTERS } from '../../functions/domain/filters.js';
import { useFormatters } from '../i18n/useFormatters.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import Row from '../ui/Row.js';
import Screen from '../ui/Screen.js';
import Section from '../ui/Section.js';
import SwitchRow from '../ui/SwitchRow.js';
import Text from '../ui/Text.js';
import HiddenPlacesNote from './components/HiddenPlacesNote.js';
import { useFilters } from './hooks/useFilters.js';
import { usePlaceIndex } from './hooks/usePlaceIndex.js';
import { countFilters, toggleValue } from './services/filterChoices.js';

const CONDITION_ICONS = {
  open_now: 'time-outline',
  free: 'pricetag-outline',
  wheelchair: 'material:wheelchair-accessibility',
  toilet: 'material:human-male-female',
  public: 'earth-outline',
  changing_table: 'material:baby-face-outline',
  dump_station: 'material:rv-truck',
};

/** `counts` is null when the map is too far out to count. */
function FilterFooter({ counts, onApply }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = counts?.matchCount;
  return (
    <>
      {count === 0 && (
        <Text aria-live="polite" variant="secondaryStrong">
          {t('filters.noMatch')}
        </Text>
      )}
      <HiddenPlacesNote count={counts?.unknownCount} />
      <Button
        aria-live="polite"
        label={
          count > 0 ? t('filters.show', { count, number: formatNumber(count) }) : t('filters.apply')
        }
        onPress={onApply}
      />
    </>
  );
}

/** The route's `bounds` are the map's view, in which the results are counted. */
export default function FilterScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useFilters();
  const [draft, setDraft] = useState(filters);
  const placeIndex = usePlaceIndex(draft);
  const bounds = route.params?.bounds ?? null;
  const counts = useMemo(() => bounds && placeIndex.countPlaces(bounds), [placeIndex, bounds]);

  function toggleChoice(field, value) {
    setDraft((current) => ({ ...current, [field]: toggleValue(current[field], value) }));
  }

  function applyFilters() {
    setFilters(draft);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('filters.title')}
      actions={
        <Button
          variant="text"
          label={t('filters.reset')}
          isDisabled={countFilters(draft) === 0}
          onPress={() => setDraft(EMPTY_FILTERS)}
        />
      }
      footer={<FilterFooter counts={counts} onApply={applyFilters} />}
    >
      <Section title={t('filters.conditions')} hint={t('filters.conditionsHint')}>
        <Card isList>
          {CONDITIONS.map((condition) => (
            <SwitchRow
              key={condition}
              icon={CONDITION_ICONS[condition]}
              title={t(`filters.condition.${condition}`)}
              isOn={draft.conditions.includes(condition)}
              onChange={() => toggleChoice('conditions', condition)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('filters.categories')}>
        <Row isWrapping>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              category={category}
              label={t(`categories.${category}`)}
              isSelected={draft.categories.includes(category)}
              onPress={() => toggleChoice('categories', category)}
            />
          ))}
        </Row>
      </Section>
    </Screen>
  );
}
