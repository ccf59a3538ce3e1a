import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PAYMENT_METHODS } from '../../../functions/domain/place.js';
import { MAX_FEE_AMOUNT_LENGTH, MAX_NAME_LENGTH } from '../../../functions/domain/suggestion.js';
import { CHOICE_VALUES } from '../../../functions/domain/suggestionFields.js';
import { formatChoice } from '../../places/fieldValues.js';
import Chip from '../../ui/Chip.js';
import Field from '../../ui/Field.js';
import FormTextField from '../../ui/FormTextField.js';
import Row from '../../ui/Row.js';
import SegmentedControl from '../../ui/SegmentedControl.js';
import { getFieldLabel } from '../fieldText.js';
import HoursField from './HoursField.js';
import { toggleValue } from './toggleValue.js';

const MAX_SEGMENT_COUNT = 4;

function LineField({ control, name, label, ...textFieldProps }) {
  const { t } = useTranslation();
  const getErrorText = () => t('suggestions.validation.tooLong');
  return (
    <FormTextField
      {...{ control, name, label, getErrorText }}
      isOptional
      returnKeyType="done"
      {...textFieldProps}
    />
  );
}

function NameField({ control, name, label }) {
  return (
    <LineField {...{ control, name, label }} autoCapitalize="words" maxLength={MAX_NAME_LENGTH} />
  );
}

function FeeAmountField({ control, name, label, namePrefix }) {
  const fee = useWatch({ control, name: `${namePrefix}fee` });
  if (fee !== 'yes') return null;
  return (
    <LineField
      {...{ control, name, label }}
      placeholder="0.50 EUR"
      autoCorrect={false}
      maxLength={MAX_FEE_AMOUNT_LENGTH}
    />
  );
}

function PaymentField({ control, name, label }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Field label={label}>
      <Row isWrapping role="group" aria-label={label}>
        {PAYMENT_METHODS.map((method) => (
          <Chip
            key={method}
            label={t(`place.payment.${method}`)}
            isSelected={field.value.includes(method)}
            onPress={() => field.onChange(toggleValue(PAYMENT_METHODS, field.value, method))}
          />
        ))}
      </Row>
    </Field>
  );
}

function ChoiceField({ control, name, label, placeField }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const options = CHOICE_VALUES[placeField].map((value) => ({
    value,
    label: formatChoice(t, placeField, value),
  }));
  return (
    <Field label={label}>
      {options.length <= MAX_SEGMENT_COUNT ? (
        <SegmentedControl
          label={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      ) : (
        <Row isWrapping role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              aria-checked={option.value === field.value}
              label={option.label}
              isSelected={option.value === field.value}
              onPress={() => field.onChange(option.value)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

const COMPONENTS_BY_FIELD = {
  name: NameField,
  openingHours: HoursField,
  feeAmount: FeeAmountField,
  payment: PaymentField,
};

/** The input for one of `DETAIL_FIELDS`. `namePrefix` is `facility.` for a hosted facility. */
export default function DetailField({ placeField, namePrefix = '', ...inputProps }) {
  const { t } = useTranslation();
  const Input = COMPONENTS_BY_FIELD[placeField] ?? ChoiceField;
  return (
    <Input
      name={`${namePrefix}${placeField}`}
      label={getFieldLabel(t, placeField)}
      {...{ placeField, namePrefix }}
      {...inputProps}
    />
  );
}
