import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import RoleTag from '../../trips/components/RoleTag.js';
import ActionMenu from '../../ui/ActionMenu.js';
import Icon from '../../ui/Icon.js';
import { useTheme } from '../../ui/theme/theme.js';
import { SPACING } from '../../ui/theme/tokens.js';
import Touchable from '../../ui/Touchable.js';
import { useSharingAction } from '../hooks/useSharingAction.js';
import Summary from './Summary.js';

/**
 * A person and their `role`. With `menuItems`, each `{ label, icon, isDanger, action }`, the row
 * opens a menu and shows progress while the chosen action runs.
 */
export default function PersonRow({ icon, title, subtitle, role, statusTag, menuItems }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPending, runAction } = useSharingAction();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const summary = (
    <Summary icon={icon} title={title} subtitle={subtitle}>
      <RoleTag role={role} />
      {statusTag}
    </Summary>
  );
  if (!menuItems) {
    return (
      <View accessible style={styles.row}>
        {summary}
      </View>
    );
  }

  return (
    <>
      <Touchable
        accessibilityHint={t('common.more')}
        aria-busy={isPending}
        isDisabled={isPending}
        onPress={() => setIsMenuVisible(true)}
        style={styles.row}
      >
        {summary}
        {isPending ? (
          <ActivityIndicator color={colors.textMuted} />
        ) : (
          <Icon name="ellipsis-horizontal" color="textMuted" />
        )}
      </Touchable>
      <ActionMenu
        title={title}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={menuItems.map(({ action, ...item }) => ({
          ...item,
          onPress: () => runAction(action),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
});
