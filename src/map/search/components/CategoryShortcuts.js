import { useTranslation } from 'react-i18next';
import Chip from '../../../ui/Chip.js';
import Row from '../../../ui/Row.js';
import Section from '../../../ui/Section.js';

export default function CategoryShortcuts({ categories, onSelect }) {
  const { t } = useTranslation();
  if (categories.length === 0) return null;
  return (
    <Section title={t('place.showOnMap')}>
      <Row isWrapping>
        {categories.map((category) => (
          <Chip
            key={category}
            category={category}
            label={t(`categories.${category}`)}
            onPress={() => onSelect(category)}
          />
        ))}
      </Row>
    </Section>
  );
}
