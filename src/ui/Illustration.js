import { StyleSheet, View } from 'react-native';
import CategoryDisc from './CategoryDisc.js';
import Icon from './Icon.js';
import { useTheme } from './theme/theme.js';
import { RADIUS, TONES } from './theme/tokens.js';

const SIZE = 168;
const DISC_LAYOUTS = [
  { size: 44, style: { top: 22, start: -6 } },
  { size: 38, style: { top: 42, end: -4 } },
  { size: 40, style: { bottom: -10, end: 36 } },
];

/** A large `icon` on a tinted circle, with the discs of up to three `categories` around it. */
export default function Illustration({ icon, categories = [], tone = 'primary' }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={64} color={tone === 'primary' ? 'link' : foreground} />
      {categories.map((category, index) => (
        <CategoryDisc
          key={category}
          category={category}
          hasRing
          size={DISC_LAYOUTS[index].size}
          style={[styles.disc, DISC_LAYOUTS[index].style]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disc: { position: 'absolute' },
});
