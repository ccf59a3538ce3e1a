import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../account/hooks/useSession.js';
import Button from '../../ui/Button.js';
import EmptyState from '../../ui/EmptyState.js';
import Screen from '../../ui/Screen.js';

/** Renders `children` for a moderator. The rules and the functions enforce the role themselves. */
export default function ModeratorGate({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSession().user?.isModerator) return children;
  return (
    <Screen title={t('suggestions.review.title')}>
      <EmptyState icon="lock-closed" title={t('errors.moderator-required')}>
        <Button label={t('common.close')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
