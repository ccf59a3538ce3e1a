import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/Card.js';
import Icon from '../../../ui/Icon.js';
import ListRow from '../../../ui/ListRow.js';
import Section from '../../../ui/Section.js';

const PAGE_SIZE = 10;

export default function SkippedWaypointList({ skippedWaypoints }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('gpx.skippedTitle')}>
      <Card isList>
        {skippedWaypoints.slice(0, visibleCount).map(({ name, reason, value }, index) => (
          <ListRow
            key={index}
            leading={<Icon name="alert-circle-outline" color="warning" />}
            title={name}
            subtitle={t(`gpx.skipReasons.${reason}`, { value })}
          />
        ))}
        {skippedWaypoints.length > visibleCount && (
          <Button
            variant="text"
            label={t('trip.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </Section>
  );
}
