import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CategoryDisc from '../../ui/CategoryDisc.js';
import Text from '../../ui/Text.js';
import { SPACING } from '../../ui/theme/tokens.js';

const CATEGORIES = ['toilet', 'water', 'campsite', 'fuel'];

/** Tells a guest what an account is for. */
export default function AccountIntro() {
  const { t } = useTranslation();
  return (
    <View style={styles.intro}>
      <View aria-hidden style={styles.discs}>
        {CATEGORIES.map((category) => (
          <CategoryDisc key={category} category={category} hasRing size={44} style={styles.disc} />
        ))}
      </View>
      <Text variant="sheetTitle">{t('account.introTitle')}</Text>
      <Text color="textMuted">{t('account.introMessage')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs },
  discs: { flexDirection: 'row', marginBottom: SPACING.sm },
  disc: { marginEnd: -SPACING.sm },
});
