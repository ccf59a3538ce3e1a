import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../ui/Card.js';
import IconButton from '../../ui/IconButton.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';
import Text from '../../ui/Text.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';

const AVATAR_SIZE = 56;

export default function UserCard({ user: { displayName, email, isModerator } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initial] = displayName || email;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="screenTitle" color="onPrimary" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <View accessible style={styles.texts}>
        <Text variant="sheetTitle" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
        {isModerator && (
          <Row style={styles.role}>
            <Tag tone="primary" icon="shield-checkmark" label={t('profile.moderator')} />
          </Row>
        )}
      </View>
      <IconButton
        icon="create-outline"
        color="link"
        label={t('profile.editName')}
        onPress={() => navigation.navigate('EditName')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
  role: { marginTop: SPACING.xs },
}));
