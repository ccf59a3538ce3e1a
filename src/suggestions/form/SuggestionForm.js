import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_COMMENT_LENGTH } from '../../../functions/domain/suggestion.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import FormTextField from '../../ui/FormTextField.js';
import ModalSheet from '../../ui/ModalSheet.js';
import Screen from '../../ui/Screen.js';
import Section from '../../ui/Section.js';
import SwitchRow from '../../ui/SwitchRow.js';
import Text from '../../ui/Text.js';
import DuplicateList from '../components/DuplicateList.js';
import PlaceHeading from '../components/PlaceHeading.js';
import { usePossibleDuplicates } from '../hooks/usePossibleDuplicates.js';
import PlaceFields from './PlaceFields.js';
import SuggestionFooter from './SuggestionFooter.js';
import { useSuggestionForm } from './useSuggestionForm.js';

function CorrectionHeader({ control, place }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isRemoval' });
  return (
    <Card isList>
      <PlaceHeading place={place} subtitle={t('suggestions.form.correctionHint')} isPadded />
      <SwitchRow
        icon="material:map-marker-off-outline"
        title={t('suggestions.form.isRemoval')}
        isOn={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}

export default function SuggestionForm({ title, subject, requestedField }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSuggestionForm(subject);
  const { control, values } = form;
  const { category, point } = values;
  const nearbyPlaces = usePossibleDuplicates(subject.place ? null : { category, ...point });

  function correctPlace(place) {
    form.closeDuplicates();
    navigation.replace('SuggestPlace', { place, category });
  }

  const duplicateList = nearbyPlaces.length > 0 && (
    <Section title={t('suggestions.duplicates.title')} hint={t('suggestions.duplicates.hint')}>
      <DuplicateList duplicates={nearbyPlaces} category={category} onSelect={correctPlace} />
    </Section>
  );
  const footer = category && (
    <SuggestionFooter
      fieldErrors={form.fieldErrors}
      error={form.error}
      isPending={form.isPending}
      onSubmit={form.submitForm}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      {subject.place && <CorrectionHeader control={control} place={subject.place} />}
      {!values.isRemoval && (
        <PlaceFields {...{ control, subject, requestedField, duplicateList }} />
      )}
      {category && (
        <>
          <FormTextField
            control={control}
            name="comment"
            label={t('suggestions.form.comment')}
            placeholder={t('suggestions.form.commentPlaceholder')}
            isOptional
            multiline
            maxLength={MAX_COMMENT_LENGTH}
            getErrorText={() => t('suggestions.validation.tooLong')}
          />
          <Text variant="secondary" color="textMuted">
            {t('suggestions.form.licence')}
          </Text>
        </>
      )}
      <ModalSheet
        isVisible={form.duplicates.length > 0}
        title={t('suggestions.duplicates.title')}
        onClose={form.closeDuplicates}
        footer={
          <Button
            variant="tonal"
            label={t('suggestions.duplicates.submitAsNewPlace')}
            onPress={form.submitAsNewPlace}
          />
        }
      >
        <Text color="textMuted">{t('suggestions.duplicates.hint')}</Text>
        <DuplicateList duplicates={form.duplicates} category={category} onSelect={correctPlace} />
      </ModalSheet>
    </Screen>
  );
}
