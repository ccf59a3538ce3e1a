import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditStops } from '../../../../functions/domain/trip.js';
import Card from '../../../ui/Card.js';
import ModalSheet from '../../../ui/ModalSheet.js';
import RadioRow from '../../../ui/RadioRow.js';
import SelectField from '../../../ui/SelectField.js';
import { useRetainedTrip } from '../../hooks/useRetainedTrip.js';
import { useTrips } from '../../sync/useTrips.js';

/** Chooses between a new trip (`tripId` null) and the trips whose stops the user can edit. */
export default function DestinationField({ tripId, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const editableTrips = useTrips()
    .trips.filter(({ role }) => canEditStops(role))
    .sort((first, second) => second.updatedAt - first.updatedAt);
  const { trip } = useRetainedTrip(tripId);
  if (editableTrips.length === 0 && !tripId) return null;

  const options = [{ id: null, title: t('gpx.newTrip') }, ...editableTrips];

  function selectOption(id) {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('gpx.destination')}
        value={tripId ? trip?.title : t('gpx.newTrip')}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet isVisible={isOpen} title={t('gpx.destination')} onClose={() => setIsOpen(false)}>
        <Card isList role="radiogroup" aria-label={t('gpx.destination')}>
          {options.map(({ id, title }) => (
            <RadioRow
              key={id ?? 'new'}
              icon={id ? 'calendar-outline' : 'add'}
              title={title}
              isSelected={id === tripId}
              onPress={() => selectOption(id)}
            />
          ))}
        </Card>
      </ModalSheet>
    </>
  );
}
