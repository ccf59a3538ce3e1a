import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRequireAccount } from '../../account/hooks/useRequireAccount.js';
import Card from '../../ui/Card.js';
import ListRow from '../../ui/ListRow.js';
import Section from '../../ui/Section.js';

/** `user` is null for a guest. */
export default function ContributionSection({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  return (
    <Section title={t('profile.contributions')}>
      <Card isList>
        <ListRow
          icon="add-circle-outline"
          title={t('suggestions.form.newTitle')}
          onPress={() => requireAccount(() => navigation.navigate('SuggestPlace', {}))}
        />
        {user && (
          <ListRow
            icon="chatbox-ellipses-outline"
            title={t('suggestions.mine.title')}
            onPress={() => navigation.navigate('MySuggestions')}
          />
        )}
        {user?.isModerator && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('suggestions.review.title')}
            onPress={() => navigation.navigate('ReviewQueue')}
          />
        )}
      </Card>
    </Section>
  );
}
