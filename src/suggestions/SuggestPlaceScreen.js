import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../core/ServicesContext.js';
import AccountGate from './components/AccountGate.js';
import SuggestionForm from './form/SuggestionForm.js';

/**
 * Suggests a new place, or a correction to `params.place`. `params.point` and `params.category`
 * prefill a new place, and `params.field` names the fact that a correction starts with.
 */
export default function SuggestPlaceScreen({ route }) {
  const { t } = useTranslation();
  const { positionStore } = useServices();
  const { place = null, category = null, point, field } = route.params ?? {};
  const [subject] = useState(() => ({
    place,
    category,
    point: point ?? positionStore.getState().position,
  }));
  const title = place ? t('place.suggestCorrection') : t('suggestions.form.newTitle');

  return (
    <AccountGate title={title} isForm>
      <SuggestionForm title={title} subject={subject} requestedField={field} />
    </AccountGate>
  );
}
