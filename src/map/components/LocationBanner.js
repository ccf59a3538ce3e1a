import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../core/ServicesContext.js';
import Banner from '../../ui/Banner.js';
import IconButton from '../../ui/IconButton.js';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE } from '../../ui/theme/tokens.js';

/** Says why the location `status` gives no position, and offers the way to get one. */
export default function LocationBanner({ status, onNearMe, onDismiss }) {
  const { t } = useTranslation();
  const { linking } = useServices().adapters;
  const action = {
    denied: { actionLabel: t('map.location.allow'), onAction: onNearMe },
    blocked: {
      actionLabel: t('map.location.openSettings'),
      onAction: () => linking.openSettings(),
    },
    // The app's page in Settings does not hold the system-wide switch.
    servicesOff: { actionLabel: t('common.retry'), onAction: onNearMe },
    timeout: { actionLabel: t('common.retry'), onAction: onNearMe },
  }[status];

  return (
    <View>
      <Banner
        tone="primary"
        icon="location-outline"
        message={t(`map.location.${status}`)}
        maxFontSizeMultiplier={1.4}
        {...action}
        style={styles.banner}
      />
      <View style={styles.dismissArea}>
        <IconButton
          icon="close"
          color="onPrimaryContainer"
          label={t('map.location.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingEnd: MIN_TOUCH_SIZE, boxShadow: FLOATING_SHADOW },
  dismissArea: { position: 'absolute', top: 0, bottom: 0, end: 0, justifyContent: 'center' },
});
