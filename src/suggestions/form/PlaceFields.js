import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FACILITY_FIELDS } from '../../../functions/domain/suggestionFields.js';
import PointPicker from '../../map/components/PointPicker.js';
import Card from '../../ui/Card.js';
import CategoryDisc from '../../ui/CategoryDisc.js';
import Field from '../../ui/Field.js';
import Row from '../../ui/Row.js';
import Text from '../../ui/Text.js';
import CategoryField from './CategoryField.js';
import DetailField from './DetailField.js';
import { getFacilityCategory, getVisibleFields, isFacilityVisible } from './formValues.js';

function PositionField({ control, category }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'point' });
  return (
    <Field
      label={t('suggestions.fields.position')}
      error={fieldState.error && t(fieldState.error.message)}
    >
      <PointPicker point={field.value} category={category} onChange={field.onChange} height={200} />
    </Field>
  );
}

function FacilityFields({ control, category }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <CategoryDisc category={category} size={28} />
        <Text role="heading" variant="rowTitle">
          {t(`category.${category}`)}
        </Text>
      </Row>
      {FACILITY_FIELDS.map((field) => (
        <DetailField key={field} control={control} placeField={field} namePrefix="facility." />
      ))}
    </Card>
  );
}

/** Returns `fields` with `firstField` in front. A fee's amount stays next to the fee. */
function moveFieldFirst(fields, firstField) {
  const isFirst = (field) =>
    field === firstField || (field === 'feeAmount' && firstField === 'fee');
  return [...fields.filter(isFirst), ...fields.filter((field) => !isFirst(field))];
}

/** Returns true when the traveler came from a hosted facility and not from one of its host's facts. */
function isAboutFacility(subject, requestedField) {
  const isFacilityField = !requestedField || FACILITY_FIELDS.includes(requestedField);
  return (
    Boolean(subject.place) && getFacilityCategory(subject) === subject.category && isFacilityField
  );
}

/**
 * The inputs that describe the place. A new place starts with its category and position, followed
 * by `duplicateList`. A correction starts with `requestedField`, the fact that the traveler tapped.
 */
export default function PlaceFields({ control, subject, requestedField, duplicateList }) {
  const [category, hasToilet] = useWatch({ control, name: ['category', 'hasToilet'] });
  const { place } = subject;
  if (!category) return <CategoryField control={control} />;

  const facilityCategory = getFacilityCategory(subject);
  const facilityFields = isFacilityVisible(subject, { category, hasToilet }) && (
    <FacilityFields control={control} category={facilityCategory} />
  );
  const isFacilityFirst = Boolean(facilityFields) && isAboutFacility(subject, requestedField);
  const fields = moveFieldFirst(
    getVisibleFields(subject, category),
    isFacilityFirst ? null : requestedField,
  );
  const locationFields = (
    <>
      <CategoryField control={control} />
      <PositionField control={control} category={category} />
    </>
  );

  return (
    <>
      {!place && locationFields}
      {duplicateList}
      {isFacilityFirst && facilityFields}
      {fields.map((field) => (
        <DetailField
          key={field}
          control={control}
          placeField={field}
          storedHours={place?.openingHours}
        />
      ))}
      {!isFacilityFirst && facilityFields}
      {place && locationFields}
    </>
  );
}
