import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import Text from '../../ui/Text.js';
import { createStyles } from '../../ui/theme/theme.js';
import { RADIUS } from '../../ui/theme/tokens.js';

export const STOP_NUMBER_SIZE = 28;

function getFontScale(number) {
  if (number >= 1000) return 0.28;
  return number >= 100 ? 0.35 : 0.46;
}

/** The numbered disc of a stop. `hasRing` adds the white ring of a pin. */
export default function StopNumber({ number, size = STOP_NUMBER_SIZE, hasRing }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const fontSize = Math.round(size * getFontScale(number));
  return (
    <View aria-hidden style={[styles.disc, hasRing && styles.ring, { width: size, height: size }]}>
      <Text
        color="onPrimary"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.number, { fontSize }]}
      >
        {formatNumber(number)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  ring: { borderWidth: 2, borderColor: colors.onPrimary },
  number: { fontWeight: '700' },
}));
