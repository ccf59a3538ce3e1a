import { Text as NativeText } from 'react-native';
import { isOppositeDirection, preserveCoordinateOrder } from './textDirection.js';
import { useTheme } from './theme/theme.js';
import { MAX_FONT_SCALE, TYPOGRAPHY } from './theme/tokens.js';

function getDirectionStyle(content, isRtl) {
  if (!isOppositeDirection(content, isRtl)) return { writingDirection: isRtl ? 'rtl' : 'ltr' };
  // React Native mirrors `left` in a right-to-left layout, so the text stays at the start edge.
  return { writingDirection: isRtl ? 'ltr' : 'rtl', textAlign: 'left' };
}

/** `variant` is a key of TYPOGRAPHY and `color` a colour name of the theme. */
export default function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...textProps
}) {
  const { colors, isRtl } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, React Native's Text does not map this ARIA prop.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        getDirectionStyle(children, isRtl),
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {isRtl ? preserveCoordinateOrder(children) : children}
    </NativeText>
  );
}
