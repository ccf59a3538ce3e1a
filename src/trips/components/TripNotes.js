import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../ui/Text.js';
import Touchable from '../../ui/Touchable.js';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 160;
const HIT_SLOP = 13;

export default function TripNotes({ notes }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <Text selectable numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {notes}
      </Text>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          hitSlop={HIT_SLOP}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="secondaryStrong" color="link">
            {isExpanded ? t('trip.showLess') : t('trip.showMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
