import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../core/ServicesContext.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import ListRow from '../../ui/ListRow.js';
import SwitchRow from '../../ui/SwitchRow.js';
import Text from '../../ui/Text.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS, SPACING } from '../../ui/theme/tokens.js';
import { useConfirmation } from '../../ui/useConfirmation.js';
import { useSnackbar } from '../../ui/useSnackbar.js';
import { useSharingAction } from '../hooks/useSharingAction.js';
import ActionButton from './ActionButton.js';
import ButtonRow from './ButtonRow.js';
import Summary from './Summary.js';

function ActiveLink({ title, url }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clipboard, share } = useServices().adapters;
  const showSnackbar = useSnackbar();

  async function copyLink() {
    await clipboard.copyText(url);
    showSnackbar({ message: t('sharing.link.copied') });
  }

  return (
    <>
      <View style={styles.urlFrame}>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {url}
        </Text>
      </View>
      <ButtonRow>
        <Button
          icon="share-outline"
          label={t('sharing.link.share')}
          onPress={() => share.shareText(`${title}\n${url}`)}
        />
        <Button
          variant="tonal"
          icon="copy-outline"
          label={t('sharing.link.copy')}
          onPress={copyLink}
        />
      </ButtonRow>
    </>
  );
}

export default function ShareLinkCard({ trip, link }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sharingService } = useServices();
  const requestConfirmation = useConfirmation();
  const costAction = useSharingAction();
  const revokeAction = useSharingAction();
  const updateLink = (changes) => sharingService.updateShareLink(trip.id, changes);

  async function revokeLink() {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.link.revokeTitle'),
      message: t('sharing.link.revokeMessage'),
      confirmLabel: t('sharing.link.revoke'),
    });
    if (isConfirmed) await updateLink({ isEnabled: false });
  }

  return (
    <Card isList>
      <View style={styles.content}>
        <Summary
          icon={link.url ? 'globe-outline' : 'link-outline'}
          title={link.url ? t('sharing.link.activeTitle') : t('sharing.link.inactiveTitle')}
          subtitle={t('sharing.link.description')}
        />
        {link.url ? (
          <ActiveLink title={trip.title} url={link.url} />
        ) : (
          <ActionButton
            label={t('sharing.link.create')}
            action={() => updateLink({ isEnabled: true })}
          />
        )}
      </View>
      <SwitchRow
        icon="cash-outline"
        title={t('sharing.link.includeCosts')}
        isOn={link.includesCosts}
        isDisabled={costAction.isPending}
        onChange={(includesCosts) => costAction.runAction(() => updateLink({ includesCosts }))}
      />
      {link.url && (
        <ListRow
          icon="unlink-outline"
          title={t('sharing.link.revoke')}
          isDanger
          aria-busy={revokeAction.isPending}
          isDisabled={revokeAction.isPending}
          trailing={null}
          onPress={() => revokeAction.runAction(revokeLink)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: SPACING.md, padding: 14 },
  urlFrame: { padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.background },
}));
