import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../core/ServicesContext.js';
import Card from '../ui/Card.js';
import EmptyState from '../ui/EmptyState.js';
import Icon from '../ui/Icon.js';
import IconButton from '../ui/IconButton.js';
import Screen from '../ui/Screen.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import Touchable from '../ui/Touchable.js';
import { SPACING } from '../ui/theme/tokens.js';
import ModeratorGate from './components/ModeratorGate.js';
import SuggestionHeading from './components/SuggestionHeading.js';
import SuggestionList from './components/SuggestionList.js';
import AddModeratorSheet from './review/AddModeratorSheet.js';
import { REVIEW_LISTS, createReviewQuery } from './services/suggestionQueries.js';

const LABEL_KEYS = {
  pending: 'suggestions.status.pending',
  approved: 'suggestions.status.approved',
  failed: 'suggestions.export.status.failed',
};

function QueueCard({ suggestion }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ReviewSuggestion', { suggestionId: suggestion.id })}
    >
      <Card isList>
        <SuggestionHeading
          suggestion={suggestion}
          isForModerator
          trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        />
      </Card>
    </Touchable>
  );
}

function ReviewQueue() {
  const { t } = useTranslation();
  const { firestore } = useServices().adapters.backend;
  const [reviewList, setReviewList] = useState('pending');
  const [isAddingModerator, setIsAddingModerator] = useState(false);
  const query = useMemo(() => createReviewQuery(firestore, reviewList), [firestore, reviewList]);
  const options = REVIEW_LISTS.map((value) => ({ value, label: t(LABEL_KEYS[value]) }));

  return (
    <Screen
      title={t('suggestions.review.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="person-add-outline"
          color="link"
          label={t('suggestions.moderators.add')}
          onPress={() => setIsAddingModerator(true)}
        />
      }
    >
      <View style={styles.filter}>
        <SegmentedControl
          label={t('suggestions.review.title')}
          options={options}
          value={reviewList}
          onChange={setReviewList}
        />
      </View>
      <SuggestionList
        key={reviewList}
        query={query}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            categories={['water', 'fuel', 'toilet']}
            title={t('suggestions.review.emptyTitle')}
            message={t(`suggestions.review.empty.${reviewList}`)}
          />
        }
        renderSuggestion={(suggestion) => <QueueCard suggestion={suggestion} />}
      />
      {isAddingModerator && <AddModeratorSheet onClose={() => setIsAddingModerator(false)} />}
    </Screen>
  );
}

export default function ReviewQueueScreen() {
  return (
    <ModeratorGate>
      <ReviewQueue />
    </ModeratorGate>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
