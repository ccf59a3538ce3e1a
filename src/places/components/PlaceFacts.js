import Card from '../../ui/Card.js';
import ListRow from '../../ui/ListRow.js';
import Text from '../../ui/Text.js';
import { CATEGORY_STYLES } from '../../ui/theme/categoryStyles.js';
import { useTextContext } from '../hooks/useTextContext.js';
import { getHoursTable } from '../hours/getHoursTable.js';
import { getPlaceFacts } from '../placeFacts.js';
import FactRow from './FactRow.js';
import LabelledValue from './LabelledValue.js';

const SUMMARY_FACT_COUNT = 4;
const HOURS_ICON = 'material:clock-outline';

function HoursRow({ table }) {
  const { t } = useTextContext();
  const { todayHours, rows, notes } = table;
  return (
    <FactRow isStrong icon={HOURS_ICON} label={t('hours.today')} value={todayHours}>
      {rows.map(({ days, hours }) => (
        <LabelledValue
          key={days}
          label={days}
          value={hours}
          variant="secondary"
          color="textMuted"
        />
      ))}
      {notes.map((note) => (
        <Text key={note} variant="secondary" color="textMuted">
          {note}
        </Text>
      ))}
    </FactRow>
  );
}

/**
 * The hours and fields of a place under `category` at the Date `now`. `onAdd(field)` follows a
 * press on an unknown one. With `onShowAll`, only the first facts appear, above a link to the rest.
 */
export default function PlaceFacts({ place, category, now, onAdd, onShowAll }) {
  const context = useTextContext();
  const { t } = context;
  const hoursTable = getHoursTable(place, now, context);
  const facts = getPlaceFacts(place, category, context);

  function renderFact({ field, icon, category: factCategory, label, value, note, isEditable }) {
    const isAddable = value === null && isEditable;
    return (
      <FactRow
        key={field}
        icon={icon ?? CATEGORY_STYLES[factCategory].icon}
        label={label}
        value={isAddable ? t('place.unknownAdd') : (value ?? t('common.unknown'))}
        note={note}
        onPress={isAddable ? () => onAdd(field) : undefined}
      />
    );
  }

  // Hours that give no table are still worth reading as the mapper wrote them.
  const unknownHoursFact = {
    field: 'openingHours',
    icon: HOURS_ICON,
    label: t('place.fields.openingHours'),
    value: null,
    note: place.openingHours,
    isEditable: true,
  };

  return (
    <Card isList>
      {hoursTable ? <HoursRow table={hoursTable} /> : renderFact(unknownHoursFact)}
      {(onShowAll ? facts.slice(0, SUMMARY_FACT_COUNT) : facts).map(renderFact)}
      {onShowAll && (
        <ListRow
          icon="material:information-outline"
          title={t('place.allDetails')}
          onPress={onShowAll}
        />
      )}
    </Card>
  );
}
